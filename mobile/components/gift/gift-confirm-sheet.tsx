import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import { useTranslation } from 'react-i18next'

import { IllustratedBanner } from '@/components/illustrations/illustrated-banner'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { ValueRow } from '@/components/ui/value-row'
import { usePhoneFormatter } from '@/hooks/use-phone-formatter'

interface Props {
  request: GiftRequest
  isOpen: boolean
  isBusy: boolean
  error: unknown
  onConfirm(): void
  onClose(): void
}

export function GiftConfirmSheet({ request, ...sheetProps }: Props) {
  const { t } = useTranslation(['gift', 'common'])
  const formatPhone = usePhoneFormatter()
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('confirm.title')}
      message={t('confirm.message')}
      confirmLabel={t('confirm.send', { count: request.amount })}
      cancelLabel={t('confirm.edit')}
    >
      <IllustratedBanner
        scene="gift"
        title={t('common:coins', { count: request.amount })}
        message={
          request.message
            ? t('common:quoted', { text: request.message })
            : t('confirm.noMessage')
        }
      />
      <ValueRow
        isTotal
        label={t('result.to')}
        value={formatPhone(request.toPhone)}
      />
    </ConfirmSheet>
  )
}
