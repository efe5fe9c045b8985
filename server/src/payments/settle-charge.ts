import { deleteSavedCards } from '../cards/saved-cards'
import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import { enqueueJob } from '../database/enqueue-job'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import type { OrderRow } from '../database/tables/orders'
import {
  buildStatusUpdate,
  getStatusUpdateValues,
  publishOrderEvent,
} from '../orders/change-status'
import { PAYMENT_TIMEOUT_REASON } from '../orders/expire-orders'
import {
  declineOrder,
  type LockedOrder,
  withLockedOrder,
} from '../orders/order-actions'
import { requestRefund } from '../orders/request-refund'
import type {
  Approval,
  Decline,
  ProcessorCard,
} from '../services/payment-provider'

type DefiniteOutcome = Approval | Decline | { status: 'notFound' }

function getPaymentColumns(order: OrderRow, approval: Approval) {
  // The order of a deleted account keeps no card details.
  const card = order.userId ? approval.card : undefined
  return {
    paymentStatus: 'approved',
    paymentRef: approval.paymentRef,
    cardBrand: order.cardBrand ?? card?.brand ?? null,
    cardLast4: order.cardLast4 ?? card?.last4 ?? null,
  } as const
}

function getPaidOrderValues(order: OrderRow, approval: Approval, now: Date) {
  return getStatusUpdateValues(
    order,
    { ...getPaymentColumns(order, approval), status: 'paid', paidAt: now },
    now,
  )
}

const updatePaidOrder = prepareQuery(
  'updatePaidOrder',
  (database, values: Placeholders<ReturnType<typeof getPaidOrderValues>>) =>
    database
      .with('paidOrder', () => buildStatusUpdate(database, values))
      .with('settledCharge', (query) =>
        query
          .deleteFrom('pendingCharges')
          .using('paidOrder')
          .whereRef('orderId', '=', 'paidOrder.id'),
      )
      .selectFrom('paidOrder')
      .selectAll(),
)

/**
 * Marks the order paid and deletes its pending charge, in one atomic statement.
 * Returns undefined, and changes nothing, unless the order is `pendingPayment`.
 */
export async function markOrderPaid(
  database: Database,
  order: OrderRow,
  approval: Approval,
  now: Date,
): Promise<OrderRow | undefined> {
  if (order.status !== 'pendingPayment') return undefined
  const [paidOrder] = await updatePaidOrder(
    database,
    getPaidOrderValues(order, approval, now),
  )
  return paidOrder
}

async function recordApproval(
  { transaction, order, now }: LockedOrder,
  approval: Approval,
) {
  const paidOrder = await markOrderPaid(transaction, order, approval, now)
  if (paidOrder) return paidOrder

  // The order was cancelled before its approval arrived.
  await transaction
    .updateTable('orders')
    .set(getPaymentColumns(order, approval))
    .where('id', '=', order.id)
    .execute()
  await requestRefund(
    transaction,
    order,
    order.cancelReason ?? PAYMENT_TIMEOUT_REASON,
    now,
  )
  await publishOrderEvent(transaction, order)
  return order
}

function recordOutcome(
  locked: LockedOrder,
  outcome: DefiniteOutcome,
): Promise<OrderRow> {
  if (outcome.status === 'approved') return recordApproval(locked, outcome)
  if (
    outcome.status === 'declined' &&
    locked.order.status === 'pendingPayment'
  ) {
    return declineOrder(locked, outcome.message)
  }
  return locked.transaction
    .updateTable('orders')
    .set({ paymentStatus: 'notCharged' })
    .where('id', '=', locked.order.id)
    .returningAll()
    .executeTakeFirstOrThrow()
}

/** Replaces an earlier copy of the same card, so the member sees it once. */
async function storeSavedCard(
  { transaction, now }: LockedOrder,
  userId: string,
  card: ProcessorCard,
) {
  const { processorToken, brand, last4, expMonth, expYear } = card
  const cardColumns = { userId, brand, last4, expMonth, expYear }
  await deleteSavedCards(transaction, cardColumns)
  await transaction
    .insertInto('savedCards')
    .values({ ...cardColumns, processorToken, createdAt: now })
    .execute()
}

/** Records `outcome` once, however many attempts report it. */
export function settleCharge(
  context: ServerContext,
  orderId: string,
  outcome: DefiniteOutcome,
): Promise<OrderRow> {
  return withLockedOrder(context, orderId, async (locked) => {
    const charge = await locked.transaction
      .deleteFrom('pendingCharges')
      .where('orderId', '=', orderId)
      .returning('savedCard')
      .executeTakeFirst()
    if (!charge) return locked.order

    const order = await recordOutcome(locked, outcome)
    if (!charge.savedCard) return order
    if (order.status === 'paid' && order.userId) {
      await storeSavedCard(locked, order.userId, charge.savedCard)
    } else {
      const { processorToken } = charge.savedCard
      await enqueueJob(locked.transaction, 'removeCard', { processorToken })
    }
    return order
  })
}
