import { useTranslation } from 'react-i18next'

import { CheckoutFallback } from '@/components/checkout/checkout-fallback'
import { MemberCheckout } from '@/components/checkout/member-checkout'
import { StackScreen } from '@/components/layout/stack-screen'
import { useMember } from '@/hooks/member/use-member'

export function CheckoutScreen() {
  const { t } = useTranslation('checkout')
  const { data: user } = useMember()
  if (user) return <MemberCheckout user={user} />
  return (
    <StackScreen title={t('title')}>
      <CheckoutFallback />
    </StackScreen>
  )
}
