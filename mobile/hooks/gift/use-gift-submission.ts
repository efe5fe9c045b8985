import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { sendGift } from '@/api/gifts'
import { toApiProblem } from '@/api/problem'
import { queryKeys } from '@/api/query-keys'
import { playSuccessHaptic } from '@/lib/feedback'
import { useGiftStore } from '@/stores/gift.store'

const AFFECTED_KEYS = [queryKeys.user, queryKeys.ledger, queryKeys.gifts]

/**
 * Reuses the key of an attempt with an unknown outcome, even for an edited
 * `request`: if that attempt succeeded, the server refuses the edited one.
 */
async function submitGift(request: GiftRequest) {
  const { attempt: earlierAttempt, setAttempt } = useGiftStore.getState()
  const idempotencyKey = earlierAttempt?.idempotencyKey ?? randomUUID()
  setAttempt({ idempotencyKey, request })
  try {
    const gift = await sendGift(request, idempotencyKey)
    setAttempt(null)
    return gift
  } catch (error) {
    const problem = toApiProblem(error)
    if (problem.kind === 'refused') {
      setAttempt(
        problem.code === 'idempotencyKeyReused' ? null : earlierAttempt,
      )
    }
    throw error
  }
}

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
