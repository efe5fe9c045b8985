import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/ui/notice'
import { usePaymentAttempt } from '@/hooks/checkout/use-payment-recovery'
import { useCheckoutStore } from '@/stores/checkout.store'

/** Says why the last press on Pay placed no order; otherwise renders nothing. */
export function PaymentOutcomeNotice({ children }: PropsWithChildren) {
  const { t } = useTranslation('checkout')
  const failure = useCheckoutStore((state) => state.failure)
  const { status } = usePaymentAttempt()

  if (failure) {
    return (
      <Notice
        variant="danger"
        title={failure.message}
        message={t(`failure.${failure.kind}`)}
      >
        {children}
      </Notice>
    )
  }
  if (status !== 'notReceived') return null
  return (
    <Notice title={t('notReceived.title')} message={t('notReceived.message')}>
      {children}
    </Notice>
  )
}
