import { hash } from 'node:crypto'

import { getSelectionKey } from '@second-steep/domain/bag'
import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import type { Order } from '@second-steep/domain/contracts/order'

import type { ServerContext } from '../context'
import type { OrderRow } from '../database/tables/orders'
import { Refusal } from '../http/refusal'
import {
  createOrderNotFound,
  findOrderByKey,
  toOrder,
} from '../orders/order-queries'
import { attemptCharge } from '../payments/attempt-charge'
import { insertOrder, type OrderSubmission } from './insert-order'
import { priceOrder } from './price-order'
import { resolvePayment } from './resolve-payment'

/** Omits `payment`: a card token is single use, so a retry may carry a new one. */
function hashOrderRequest(request: OrderRequest): string {
  const fields = [
    request.locationId,
    request.mode,
    request.tableNumber,
    request.lines.map((line) => [
      getSelectionKey(line),
      line.qty,
      line.rewardId,
    ]),
    request.tipCents,
    request.expectedTotalCents,
    request.expectedCoinsSpent,
  ]
  return hash('sha256', JSON.stringify(fields), 'base64url')
}

/** Returns undefined when the submission's key already has an order. */
async function createOrder(
  context: ServerContext,
  submission: OrderSubmission,
): Promise<OrderRow | undefined> {
  const { userId, request } = submission
  const catalog = await context.catalog.getSnapshot()
  const pricedOrder = priceOrder(request, catalog, context.clock.now())
  const payment = await resolvePayment(
    context,
    userId,
    request.payment,
    pricedOrder.totals.totalCents,
  )

  const order = await insertOrder(context, {
    ...submission,
    ...pricedOrder,
    payment,
  })
  if (!order || !payment) return order
  return attemptCharge(context, order, {
    ...payment,
    savedCard: null,
    attemptCount: 0,
  })
}

/** Returns the key's order as it now stands, or throws its decline. */
async function findStoredOutcome(
  { database }: ServerContext,
  { userId, idempotencyKey, requestHash }: OrderSubmission,
): Promise<Order | undefined> {
  const row = await findOrderByKey(database, userId, idempotencyKey)
  if (!row) return undefined
  if (row.requestHash !== requestHash) {
    throw new Refusal(
      'idempotencyKeyReused',
      `This checkout was already sent with a different bag, as order ${row.number}.`,
      { orderId: row.id },
    )
  }
  if (row.paymentStatus === 'declined') {
    throw new Refusal(
      'paymentDeclined',
      row.cancelReason ?? 'Your payment was declined.',
    )
  }
  return toOrder(row)
}

export async function placeOrder(
  context: ServerContext,
  userId: string,
  idempotencyKey: string,
  request: OrderRequest,
): Promise<Order> {
  const submission = {
    userId,
    idempotencyKey,
    request,
    requestHash: hashOrderRequest(request),
  }
  let refusal: Refusal | undefined
  try {
    const order = await createOrder(context, submission)
    if (order?.status === 'paid') return toOrder(order)
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    refusal = error
  }

  // An order stored under this key takes precedence over any refusal, so a
  // retry still finds it after closing time or a price change.
  const storedOrder = await findStoredOutcome(context, submission)
  if (!storedOrder) throw refusal ?? createOrderNotFound()
  return storedOrder
}
