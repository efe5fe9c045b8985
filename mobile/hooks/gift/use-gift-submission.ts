import { useMutation, useQueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import { playSuccessHaptic } from '@/lib/feedback'
import { submitGift } from '@/lib/submit-gift'

const AFFECTED_KEYS = [queryKeys.user, queryKeys.ledger, queryKeys.gifts]

export function useGiftSubmission() {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: submitGift,
    onSuccess: playSuccessHaptic,
    onSettled() {
      for (const queryKey of AFFECTED_KEYS)
        void queryClient.invalidateQueries({ queryKey })
    },
  })
}
