import { calculateCoinsEarned, getTier } from '@second-steep/domain/coins'
import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import { foldText } from '@second-steep/domain/text'
import { sql } from 'kysely'

import { lockMember } from '../accounts/locks'
import type { ServerContext } from '../context'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import { ORDER_COLUMNS, type OrderRow } from '../database/tables/orders'
import { postLedgerEntries } from '../ledger/post-entries'
import { getStatusColumns, publishOrderEvent } from '../orders/change-status'
import {
  assertUnderDeclineLimit,
  selectUnapprovedPaymentTimes,
} from '../payments/decline-limit'
import { getLeaseExpiry } from '../payments/retry-schedule'
import { allocateOrderNumber } from './order-number'
import { createLocationClosed, type PricedOrder } from './price-order'
import type { PaymentSource } from './resolve-payment'

export interface OrderSubmission {
  userId: string
  idempotencyKey: string
  requestHash: string
  request: OrderRequest
}

type OrderDraft = OrderSubmission &
  PricedOrder & { payment: PaymentSource | null }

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
    tableNumber:
      request.mode === 'dineIn' ? (request.tableNumber ?? null) : null,
    lines: JSON.stringify(lines),
    searchText: lines.map(({ name }) => foldText(name)).join('\n'),
    taxRate: location.taxRate,
    ...draft.totals,
    coinsSpent: draft.coinsSpent,
    ...getStatusColumns(payment ? 'pendingPayment' : 'paid', now),
    paymentStatus: payment ? 'pending' : 'notRequired',
    paymentMethod: payment?.method ?? null,
    cardBrand: payment?.card?.brand ?? null,
    cardLast4: payment?.card?.last4 ?? null,
    createdAt: now,
    paidAt: payment ? null : now,
  } as const
}

type OrderValues = ReturnType<typeof getOrderColumns> &
  Pick<OrderRow, 'number' | 'coinsEarned'> & {
    token: string | null
    shouldSaveCard: boolean
    nextAttemptAt: Date
  }

/** Also reads what may refuse the order, which saves two round trips. */
const insertOrderAndCharge = prepareQuery(
  'insertOrderAndCharge',
  (
    database,
    {
      token,
      shouldSaveCard,
      nextAttemptAt,
      ...columns
    }: Placeholders<OrderValues>,
  ) =>
    database
      .with('newOrder', (query) =>
        query
          .insertInto('orders')
          .values(columns)
          .onConflict((conflict) => conflict.doNothing())
          .returning(ORDER_COLUMNS),
      )
      .with('newCharge', (query) =>
        query
          .insertInto('pendingCharges')
          .columns(['orderId', 'token', 'shouldSaveCard', 'nextAttemptAt'])
          .expression(sql`
            select id, ${token}, ${shouldSaveCard}, ${nextAttemptAt}
            from new_order where payment_status = 'pending'
          `),
      )
      .selectFrom('newOrder')
      .selectAll()
      .select((eb) => [
        selectUnapprovedPaymentTimes(columns.userId, columns.createdAt).as(
          'unapprovedPaymentTimes',
        ),
        // The lock waits for a transaction that is archiving the location.
        eb
          .selectFrom('locations')
          .select('isArchived')
          .where('locations.id', '=', columns.locationId)
          .forKeyShare()
          .as('isLocationArchived'),
      ]),
)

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
  const number = await allocateOrderNumber(context.database, draft, now)
  if (!number) return undefined

  return context.database.transaction().execute(async (transaction) => {
    const member = await lockMember(transaction, userId)
    const coinsEarned = calculateCoinsEarned(
      totals.subtotalCents,
      getTier(member.lifetimeCoins),
    )
    const [order] = await insertOrderAndCharge(transaction, {
      ...getOrderColumns(draft, now),
      number,
      coinsEarned,
      token: payment?.token ?? null,
      shouldSaveCard: payment?.shouldSaveCard ?? false,
      nextAttemptAt: getLeaseExpiry(context),
    })
    if (!order) return undefined
    if (order.isLocationArchived) throw createLocationClosed()
    if (payment)
      assertUnderDeclineLimit(
        order.unapprovedPaymentTimes,
        context.settings,
        now,
      )

    const orderId = order.id
    await postLedgerEntries(
      transaction,
      [{ userId, orderId, delta: -order.coinsSpent, reason: 'rewardRedeemed' }],
      now,
    )
    if (!payment) await publishOrderEvent(transaction, order)
    return order
  })
}
