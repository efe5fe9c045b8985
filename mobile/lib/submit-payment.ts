import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import type { QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { postOrder } from '@/api/checkout'
import { toApiProblem } from '@/api/problem'
import { savePaymentAttempt, useCheckoutStore } from '@/stores/checkout.store'

import { settlePayment } from './settle-payment'

/**
 * Sends `request` once, and rejects if the server refuses it. After an unknown
 * outcome it resolves with the attempt still stored, for usePaymentRecovery.
 */
export async function submitPayment(
  queryClient: QueryClient,
  userId: string,
  request: OrderRequest,
): Promise<void> {
  // An earlier request may still arrive, and one key yields at most one order.
  const earlierAttempt = useCheckoutStore.getState().attempts[userId]
  const idempotencyKey = earlierAttempt?.idempotencyKey ?? randomUUID()
  await savePaymentAttempt(userId, {
    idempotencyKey,
    submittedAtMs: Date.now(),
  })

  try {
    const order = await postOrder(request, idempotencyKey)
    await settlePayment(queryClient, userId, order)
  } catch (error) {
    const problem = toApiProblem(error)
    if (problem.kind !== 'refused') return
    // The earlier request did arrive, and the lookup by key finds its order.
    if (problem.code === 'idempotencyKeyReused') return

    // Only a decline consumes the key.
    const isDeclined = problem.code === 'paymentDeclined'
    await savePaymentAttempt(userId, isDeclined ? undefined : earlierAttempt)
    throw error
  }
}
