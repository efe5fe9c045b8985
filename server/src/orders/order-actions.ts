import type { PrepTime } from '@second-steep/domain/contracts/order'
import { isFulfilledStatus } from '@second-steep/domain/order-status'

import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import { enqueueJob } from '../database/enqueue-job'
import type { OrderRow } from '../database/tables/orders'
import { type LedgerPosting, postLedgerEntries } from '../ledger/post-entries'
import { qualifyReferral } from '../referrals/qualify-referral'
import { addMilliseconds, MINUTE_MS } from '../time'
import {
  changeOrderStatus,
  createStatusConflict,
  publishOrderEvent,
} from './change-status'
import { createOrderNotFound } from './order-queries'
import { requestRefund, retryFailedRefund } from './request-refund'

export interface LockedOrder {
  transaction: Transaction
  order: OrderRow
  now: Date
}

/** Runs `action` in a transaction. An order is always locked before its users. */
export function withLockedOrder<Result>(
  { database, clock }: ServerContext,
  orderId: string,
  action: (locked: LockedOrder) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const order = await transaction
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', orderId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createOrderNotFound)
    return action({ transaction, order, now: clock.now() })
  })
}

/** Does nothing for an order whose member has deleted their account. */
async function postOrderCoins(
  { transaction, order: { id: orderId, userId }, now }: LockedOrder,
  { delta, reason }: Pick<LedgerPosting, 'delta' | 'reason'>,
) {
  if (!userId) return
  await postLedgerEntries(
    transaction,
    [{ userId, orderId, delta, reason }],
    now,
  )
}

export async function prepareOrder(
  { transaction, order, now }: LockedOrder,
  { prepMinutes, expectedStatus }: PrepTime,
): Promise<void> {
  if (expectedStatus && expectedStatus !== order.status)
    throw createStatusConflict(order)
  await changeOrderStatus(
    transaction,
    order,
    {
      status: 'preparing',
      prepMinutes,
      readyAt: addMilliseconds(now, prepMinutes * MINUTE_MS),
      acceptedAt: order.acceptedAt ?? now,
    },
    now,
  )
}

export async function markOrderReady(locked: LockedOrder): Promise<void> {
  const { transaction, order, now } = locked
  await changeOrderStatus(
    transaction,
    order,
    { status: 'ready', markedReadyAt: now },
    now,
  )

  // Precedes the earnings, because it locks two accounts in id order.
  const hasPaidLine = order.lines.some(
    (line) => !line.isReward && line.unitCents > 0,
  )
  if (order.userId && hasPaidLine) {
    await qualifyReferral(transaction, { refereeId: order.userId, now })
  }
  await postOrderCoins(locked, {
    delta: order.coinsEarned,
    reason: 'orderEarned',
  })
  await enqueueJob(transaction, 'sendOrderPush', {
    orderId: order.id,
    kind: 'ready',
  })
}

export async function completeOrder({
  transaction,
  order,
  now,
}: LockedOrder): Promise<void> {
  await changeOrderStatus(
    transaction,
    order,
    { status: 'completed', completedAt: now },
    now,
  )
}

async function cancelAndReturnCoins(
  locked: LockedOrder,
  changes: { cancelReason: string; paymentStatus?: 'declined' },
): Promise<OrderRow> {
  const { transaction, order, now } = locked
  const cancelledOrder = await changeOrderStatus(
    transaction,
    order,
    { ...changes, status: 'cancelled', cancelledAt: now, coinsEarned: 0 },
    now,
  )
  await postOrderCoins(locked, {
    delta: order.coinsSpent,
    reason: 'rewardReturned',
  })
  return cancelledOrder
}

/** Sends no push; History and the coin activity leave the order out. */
export function declineOrder(
  locked: LockedOrder,
  message: string,
): Promise<OrderRow> {
  return cancelAndReturnCoins(locked, {
    cancelReason: message,
    paymentStatus: 'declined',
  })
}

export async function cancelOrder(
  locked: LockedOrder,
  reason: string,
): Promise<void> {
  const { transaction, order, now } = locked
  await cancelAndReturnCoins(locked, { cancelReason: reason })
  if (order.paymentStatus === 'approved')
    await requestRefund(transaction, order, reason, now)
  await enqueueJob(transaction, 'sendOrderPush', {
    orderId: order.id,
    kind: 'cancelled',
  })
}

/** Refunds a fulfilled order, or retries the failed refund of any order. */
export async function refundOrder(
  locked: LockedOrder,
  reason: string,
): Promise<void> {
  const { transaction, order, now } = locked
  await publishOrderEvent(transaction, order)
  const isRetry = await retryFailedRefund(transaction, order, now)
  if (isRetry) return

  if (!isFulfilledStatus(order.status)) throw createStatusConflict(order)
  await requestRefund(transaction, order, reason, now)
  await postOrderCoins(locked, {
    delta: order.coinsSpent,
    reason: 'rewardReturned',
  })
  await postOrderCoins(locked, {
    delta: -order.coinsEarned,
    reason: 'earningsReversed',
  })
}
