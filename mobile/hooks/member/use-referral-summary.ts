import { useQuery } from '@tanstack/react-query'

import { fetchReferralSummary } from '@/api/member'
import { queryKeys } from '@/api/query-keys'
import { useIsSignedIn } from '@/stores/session.store'

export function useReferralSummary() {
  return useQuery({
    queryKey: queryKeys.referrals,
    queryFn: fetchReferralSummary,
    enabled: useIsSignedIn(),
  })
}
