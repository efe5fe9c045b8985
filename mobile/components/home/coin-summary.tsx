import { SectionFallback } from '@/components/ui/section-fallback'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useMember } from '@/hooks/member/use-member'
import { useIsSignedIn } from '@/stores/session.store'

import { CoinProgressCard } from './coin-progress-card'
import { SignInBanner } from './sign-in-banner'
import { TierCelebration } from './tier-celebration'

export function CoinSummary() {
  const isSignedIn = useIsSignedIn()
  const memberQuery = useMember()
  const member = memberQuery.data
  if (!isSignedIn) return <SignInBanner />
  if (!member) return <SectionFallback query={memberQuery} />
  return (
    <>
      <StaleNotice query={memberQuery} />
      <CoinProgressCard member={member} />
      <TierCelebration member={member} />
    </>
  )
}
