import type { Order, OrderRefund } from '@second-steep/domain/contracts/order'

import type { Database } from '../database/database'
import { ORDER_COLUMNS, type OrderRow } from '../database/tables/orders'
import { createNotFoundRefusal, Refusal } from '../http/refusal'

interface RefundColumns {
  refundStatus?: OrderRefund['status'] | null
  refundReason?: string | null
  refundRequestedAt?: Date | null
}

/** Selects the rows that `toOrder` takes; `refunds` is left-joined. */
export function selectOrders(database: Database) {
  return database
    .selectFrom('orders')
    .leftJoin('refunds', 'refunds.orderId', 'orders.id')
    .select(ORDER_COLUMNS)
    .select([
      'refunds.status as refundStatus',
      'refunds.reason as refundReason',
      'refunds.requestedAt as refundRequestedAt',
    ])
}

function toRefund(row: OrderRow & RefundColumns): OrderRefund | null {
  if (!row.refundStatus || !row.refundReason || !row.refundRequestedAt)
    return null
  return {
    status: row.refundStatus,
    amountCents: row.totalCents,
    reason: row.refundReason,
    requestedAt: row.refundRequestedAt.toISOString(),
  }
}

export function toOrder(row: OrderRow & RefundColumns): Order {
  return {
    id: row.id,
    number: row.number,
    userId: row.userId,
    locationId: row.locationId,
    locationName: row.locationName,
    locationAddress: row.locationAddress,
    mode: row.mode,
    tableNumber: row.tableNumber,
    lines: row.lines,
    taxRate: row.taxRate,
    subtotalCents: row.subtotalCents,
    taxCents: row.taxCents,
    tipCents: row.tipCents,
    totalCents: row.totalCents,
    coinsEarned: row.coinsEarned,
    coinsSpent: row.coinsSpent,
    status: row.status,
    prepMinutes: row.prepMinutes,
    readyAt: row.readyAt?.toISOString() ?? null,
    cancelReason: row.cancelReason,
    paymentRef: row.paymentRef,
    payment: row.paymentMethod && {
      method: row.paymentMethod,
      brand: row.cardBrand,
      last4: row.cardLast4,
    },
    refund: toRefund(row),
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    acceptedAt: row.acceptedAt?.toISOString() ?? null,
    markedReadyAt: row.markedReadyAt?.toISOString() ?? null,
    completedAt: row.completedAt?.toISOString() ?? null,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
  }
}

export function createOrderNotFound(): Refusal {
  return createNotFoundRefusal('order')
}

export async function getOrder(
  database: Database,
  orderId: string,
): Promise<Order> {
  const row = await selectOrders(database)
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(createOrderNotFound)
  return toOrder(row)
}

export function findOrderByKey(
  database: Database,
  userId: string,
  idempotencyKey: string,
) {
  return selectOrders(database)
    .where('orders.userId', '=', userId)
    .where('orders.idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst()
}
