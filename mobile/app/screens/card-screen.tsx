import { useTranslation } from 'react-i18next'

import { MembershipCard } from '@/components/card/membership-card'
import { WalletButton } from '@/components/card/wallet-button'
import { StackScreen } from '@/components/layout/stack-screen'
import { MemberFallback } from '@/components/ui/member-fallback'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useMember } from '@/hooks/member/use-member'

export function CardScreen() {
  const { t } = useTranslation('card')
  const memberQuery = useMember()

  if (!memberQuery.data) {
    return (
      <StackScreen title={t('title')}>
        <MemberFallback
          query={memberQuery}
          scene="card"
          title={t('guestTitle')}
          message={t('guestMessage')}
        />
      </StackScreen>
    )
  }
  return (
    <StackScreen title={t('title')} footer={<WalletButton />}>
      <MembershipCard member={memberQuery.data} />
      <StaleNotice query={memberQuery} />
    </StackScreen>
  )
}
