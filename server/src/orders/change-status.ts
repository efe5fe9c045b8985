import {
  canTransition,
  type OrderStatus,
} from '@second-steep/domain/order-status'
import type { Updateable } from 'kysely'

import type { Database, Transaction } from '../database/database'
import {
  buildNotification,
  type LiveEvent,
  publishLiveEvent,
} from '../database/live-events'
import type { Placeholders } from '../database/prepared-query'
import {
  ORDER_COLUMNS,
  type OrderRow,
  type OrdersTable,
} from '../database/tables/orders'
import { Refusal } from '../http/refusal'
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time'

type StatusChanges = Updateable<OrdersTable> & { status: OrderStatus }

type StatusUpdate = StatusChanges & {
  orderId: string
  previousStatus: OrderStatus
  event: LiveEvent
}

const STATUS_TIMEOUTS_MS: Partial<Record<OrderStatus, number>> = {
  pendingPayment: 5 * MINUTE_MS,
  paid: HOUR_MS,
  ready: HOUR_MS,
}

const STATUS_DESCRIPTIONS: Record<OrderStatus, string> = {
  pendingPayment: 'is still waiting for its payment',
  paid: "hasn't been accepted yet",
  preparing: 'is being prepared',
  ready: 'is already ready',
  completed: 'is already completed',
  cancelled: 'was already cancelled',
}

export function getStatusColumns(status: OrderStatus, now: Date) {
  const timeoutMs = STATUS_TIMEOUTS_MS[status]
  return {
    status,
    statusExpiresAt: timeoutMs ? addMilliseconds(now, timeoutMs) : null,
  }
}

/** Tells the loser of two conflicting actions what happened to the order. */
export function createStatusConflict({ number, status }: OrderRow): Refusal {
  return new Refusal(
    'orderStatusConflict',
    `Order ${number} ${STATUS_DESCRIPTIONS[status]}.`,
    { status },
  )
}

function toOrderEvent({
  id,
  userId,
}: Pick<OrderRow, 'id' | 'userId'>): LiveEvent {
  return { type: 'order', orderId: id, userId }
}

export function publishOrderEvent(
  transaction: Transaction,
  order: Pick<OrderRow, 'id' | 'userId'>,
): Promise<void> {
  return publishLiveEvent(transaction, toOrderEvent(order))
}

/** The values for `buildStatusUpdate`. Throws for an illegal transition. */
export function getStatusUpdateValues<Changes extends StatusChanges>(
  order: OrderRow,
  changes: Changes,
  now: Date,
) {
  if (!canTransition(order.status, changes.status))
    throw createStatusConflict(order)
  return {
    ...changes,
    ...getStatusColumns(changes.status, now),
    orderId: order.id,
    previousStatus: order.status,
    event: toOrderEvent(order),
  }
}

/**
 * Builds the update that changes the status and publishes the event. It matches
 * no row once the order has left `previousStatus`.
 */
export function buildStatusUpdate(
  database: Database,
  {
    orderId,
    previousStatus,
    event,
    ...columns
  }: StatusUpdate | Placeholders<StatusUpdate>,
) {
  return database
    .updateTable('orders')
    .set(columns)
    .where('id', '=', orderId)
    .where('status', '=', previousStatus)
    .returning(ORDER_COLUMNS)
    .returning(buildNotification(event).as('notification'))
}

/** `order` must be locked by `transaction`. Throws for an illegal transition. */
export async function changeOrderStatus(
  transaction: Transaction,
  order: OrderRow,
  changes: StatusChanges,
  now: Date,
): Promise<OrderRow> {
  const values = getStatusUpdateValues(order, changes, now)
  return buildStatusUpdate(transaction, values).executeTakeFirstOrThrow()
}
