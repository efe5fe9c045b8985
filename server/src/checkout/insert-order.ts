import { calculateCoinsEarned, getTier } from '@second-steep/domain/coins'
import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { foldText } from '@second-steep/domain/text'

import { lockMember } from '../accounts/locks'
import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import type { OrderRow } from '../database/tables/orders'
import { postLedgerEntries } from '../ledger/post-entries'
import { getStatusColumns, publishOrderEvent } from '../orders/change-status'
import { getLeaseExpiry } from '../payments/retry-schedule'
import { getLocalDate } from '../time'
import type { PricedOrder } from './price-order'
import type { PaymentSource } from './resolve-payment'

export interface OrderSubmission {
  userId: string
  idempotencyKey: string
  requestHash: string
  request: OrderRequest
}

type OrderDraft = OrderSubmission &
  PricedOrder & { payment: PaymentSource | null }

/** Commits by itself, so checkouts at one location do not queue on its row. */
async function allocateOrderNumber(
  database: Database,
  location: CafeLocation,
  now: Date,
) {
  const { lastNumber } = await database
    .insertInto('orderCounters')
    .values({
      locationId: location.id,
      localDate: getLocalDate(now, location.timeZone).toString(),
      lastNumber: 1,
    })
    .onConflict((conflict) =>
      conflict.columns(['locationId', 'localDate']).doUpdateSet((eb) => ({
        lastNumber: eb('orderCounters.lastNumber', '+', 1),
      })),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow()
  return lastNumber
}

function getOrderColumns(draft: OrderDraft, now: Date) {
  const { request, location, lines, payment } = draft
  return {
    userId: draft.userId,
    idempotencyKey: draft.idempotencyKey,
    requestHash: draft.requestHash,
    locationId: location.id,
    locationName: location.name,
    locationAddress: location.address,
    mode: request.mode,
    tableNumber: request.mode === 'dineIn' ? request.tableNumber : null,
    lines: JSON.stringify(lines),
    searchText: lines.map(({ name }) => foldText(name)).join('\n'),
    taxRate: location.taxRate,
    ...draft.totals,
    coinsSpent: draft.coinsSpent,
    ...getStatusColumns(payment ? 'pendingPayment' : 'paid', now),
    paymentStatus: payment ? 'pending' : 'notRequired',
    paymentMethod: payment?.method,
    cardBrand: payment?.card?.brand,
    cardLast4: payment?.card?.last4,
    createdAt: now,
    paidAt: payment ? null : now,
  } as const
}

/**
 * Commits the order, its reserved coins and its pending charge together.
 * Returns undefined when the member already has an order with that key.
 */
export async function insertOrder(
  context: ServerContext,
  draft: OrderDraft,
): Promise<OrderRow | undefined> {
  const { userId, totals, payment } = draft
  const now = context.clock.now()
  const number = await allocateOrderNumber(
    context.database,
    draft.location,
    now,
  )

  return context.database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, userId)
    const coinsEarned = calculateCoinsEarned(
      totals.subtotalCents,
      getTier(member.lifetimeCoins),
    )
    const order = await transaction
      .insertInto('orders')
      .values({ ...getOrderColumns(draft, now), number, coinsEarned })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst()
    if (!order) return undefined

    const orderId = order.id
    await postLedgerEntries(
      transaction,
      [{ userId, orderId, delta: -order.coinsSpent, reason: 'rewardRedeemed' }],
      now,
    )
    if (payment) {
      const { token, shouldSaveCard } = payment
      await transaction
        .insertInto('pendingCharges')
        .values({
          orderId,
          token,
          shouldSaveCard,
          nextAttemptAt: getLeaseExpiry(context),
        })
        .execute()
    } else {
      await publishOrderEvent(transaction, order)
    }
    return order
  })
}
