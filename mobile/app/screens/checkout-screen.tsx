import { useTranslation } from 'react-i18next'

import { MemberCheckout } from '@/components/checkout/member-checkout'
import { StackScreen } from '@/components/layout/stack-screen'
import { MemberFallback } from '@/components/ui/member-fallback'
import { SkeletonBlock } from '@/components/ui/skeleton'
import { useMember } from '@/hooks/member/use-member'

export function CheckoutScreen() {
  const { t } = useTranslation('checkout')
  const memberQuery = useMember()
  if (memberQuery.data) return <MemberCheckout user={memberQuery.data} />
  return (
    <StackScreen title={t('title')}>
      <MemberFallback
        query={memberQuery}
        scene="bag"
        title={t('guest.title')}
        message={t('guest.message')}
      >
        <SkeletonBlock className="h-20 rounded-card" />
        <SkeletonBlock className="h-28 rounded-card" />
        <SkeletonBlock className="h-52 rounded-card" />
        <SkeletonBlock className="h-40 rounded-card" />
      </MemberFallback>
    </StackScreen>
  )
}
