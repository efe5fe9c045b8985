import type { Gift } from '@second-steep/domain/contracts/gift'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'

import { fetchGiftPage, fetchUnseenGifts, markGiftSeen } from '@/api/gifts'
import { queryKeys } from '@/api/query-keys'
import { usePagedQuery } from '@/hooks/use-paged-query'
import { useIsSignedIn } from '@/stores/session.store'

const GIFT_LIST_KEY = [...queryKeys.gifts, 'list']
const UNSEEN_GIFTS_KEY = [...queryKeys.gifts, 'unseen']

export function useGiftList() {
  return usePagedQuery(GIFT_LIST_KEY, fetchGiftPage)
}

/** The newest received gift that the member has not dismissed. */
export function useUnseenGift() {
  const queryClient = useQueryClient()
  const { data: gifts } = useQuery({
    queryKey: UNSEEN_GIFTS_KEY,
    queryFn: fetchUnseenGifts,
    enabled: useIsSignedIn(),
  })
  // Optimistic: after a failed request the gift returns with the next refetch.
  const { mutate: dismissGift } = useMutation({
    mutationFn: markGiftSeen,
    async onMutate(giftId) {
      await queryClient.cancelQueries({ queryKey: UNSEEN_GIFTS_KEY })
      queryClient.setQueryData<Gift[]>(UNSEEN_GIFTS_KEY, (cachedGifts) =>
        cachedGifts?.filter(({ id }) => id !== giftId),
      )
    },
  })
  return { gift: gifts?.[0], dismissGift }
}
