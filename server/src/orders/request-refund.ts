import { randomUUID } from 'node:crypto'

import type { Transaction } from '../database/database'
import { enqueueJob } from '../database/enqueue-job'
import type { OrderRow } from '../database/tables/orders'
import { Refusal } from '../http/refusal'

/** Refunds the whole total. A total of 0 is done without the processor. */
export async function requestRefund(
  transaction: Transaction,
  { id: orderId, totalCents }: OrderRow,
  reason: string,
  now: Date,
): Promise<void> {
  const refund = { orderId, amountCents: totalCents, reason, requestedAt: now }
  await transaction
    .insertInto('refunds')
    .values(
      totalCents > 0
        ? { ...refund, status: 'pending', nextAttemptAt: now }
        : { ...refund, status: 'done', settledAt: now },
    )
    .execute()
  if (totalCents > 0)
    await enqueueJob(transaction, 'attemptRefund', { orderId })
}

/** Returns false for an order with no refund; throws unless its refund failed. */
export async function retryFailedRefund(
  transaction: Transaction,
  { id: orderId, number }: OrderRow,
  now: Date,
): Promise<boolean> {
  const refund = await transaction
    .selectFrom('refunds')
    .select('status')
    .where('orderId', '=', orderId)
    .executeTakeFirst()
  if (!refund) return false
  if (refund.status !== 'failed') {
    throw new Refusal(
      'alreadyRefunded',
      `Order ${number} already has a refund.`,
    )
  }

  // The processor would answer the old key with the same failure.
  await transaction
    .updateTable('refunds')
    .set({
      status: 'pending',
      idempotencyKey: randomUUID(),
      attemptCount: 0,
      nextAttemptAt: now,
      failureMessage: null,
    })
    .where('orderId', '=', orderId)
    .execute()
  await enqueueJob(transaction, 'attemptRefund', { orderId })
  return true
}
