import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import { randomUUID } from 'expo-crypto'

import { sendGift } from '@/api/gifts'
import { toApiProblem } from '@/api/problem'
import { type GiftAttempt, useGiftStore } from '@/stores/gift.store'

/** Does nothing once a sign-out, which a 401 causes too, has removed `attempt`. */
function replaceAttempt(attempt: GiftAttempt, replacement: GiftAttempt | null) {
  const store = useGiftStore.getState()
  if (store.attempt === attempt) store.setAttempt(replacement)
}

/**
 * Reuses the key of an attempt with an unknown outcome, even for an edited
 * `request`: if that attempt succeeded, the server refuses the edited one.
 */
export async function submitGift(request: GiftRequest) {
  const { attempt: earlierAttempt, setAttempt } = useGiftStore.getState()
  const idempotencyKey = earlierAttempt?.idempotencyKey ?? randomUUID()
  const attempt = { idempotencyKey, request }
  setAttempt(attempt)
  try {
    const gift = await sendGift(request, idempotencyKey)
    replaceAttempt(attempt, null)
    return gift
  } catch (error) {
    const problem = toApiProblem(error)
    if (problem.kind === 'refused') {
      const isKeyConsumed = problem.code === 'idempotencyKeyReused'
      replaceAttempt(attempt, isKeyConsumed ? null : earlierAttempt)
    }
    throw error
  }
}
