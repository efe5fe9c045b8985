import { isDeepStrictEqual } from 'node:util'

import { sql } from 'kysely'
import { expect } from 'vitest'

/** Each query returns the rows that violate its invariant. */
const DATABASE_INVARIANTS = {
  'a balance equals its ledger': sql`
    select users.id from users
    left join ledger_entries on ledger_entries.user_id = users.id
    group by users.id
    having coin_balance <> coalesce(sum(delta), 0)`,
  'only reversed earnings take a balance below zero': sql`
    select user_id from ledger_entries
    where reason <> 'earningsReversed'
    group by user_id
    having sum(delta) < 0`,
  'gifts conserve coins': sql`
    select gifts.id from gifts
    left join ledger_entries on ledger_entries.gift_id = gifts.id
    group by gifts.id
    having sum(delta) is distinct from
      case when status = 'held' then -amount else 0 end`,
  'a cancelled or refunded order moves no coins in total': sql`
    select orders.id from orders
    join ledger_entries on ledger_entries.order_id = orders.id
    left join refunds on refunds.order_id = orders.id
    where orders.status = 'cancelled' or refunds.order_id is not null
    group by orders.id
    having sum(delta) <> 0`,
  'an idempotency key has one order': sql`
    select idempotency_key from orders
    where user_id is not null
    group by user_id, idempotency_key
    having count(*) > 1`,
  'nothing stays in pendingPayment': sql`
    select id from orders where status = 'pendingPayment'`,
}

const ORDERS_QUERY = sql`
  select orders.id, orders.status, total_cents, payment_status, paid_at,
    marked_ready_at, push_token, refunds.order_id is not null as has_refund
  from orders
  left join users on users.id = orders.user_id
  left join refunds on refunds.order_id = orders.id`

/** Returns a function that lists `field` of each record of an order. */
function indexByOrder(records, field) {
  const valuesByOrder = new Map()
  for (const { orderId, [field]: value } of records) {
    valuesByOrder.set(orderId, [...(valuesByOrder.get(orderId) ?? []), value])
  }
  return (order) => valuesByOrder.get(order.id) ?? []
}

function getExpectedPushKind({
  status,
  paymentStatus,
  markedReadyAt,
  pushToken,
}) {
  if (!pushToken || paymentStatus === 'declined') return undefined
  if (markedReadyAt) return 'ready'
  return status === 'cancelled' ? 'cancelled' : undefined
}

/** Compares the orders with what the processor and the push service recorded. */
function findExternalViolations(orders, { payments, push }) {
  const listCharges = indexByOrder(payments.charges, 'amountCents')
  const listRefunds = indexByOrder(payments.refunds, 'amountCents')
  const listPushKinds = indexByOrder(push.messages, 'kind')
  const orderIds = new Set(orders.map(({ id }) => id))
  const isLive = (order) =>
    order.paidAt && order.status !== 'cancelled' && !order.hasRefund

  return {
    'a paid order has exactly one charge of its total': orders.filter(
      (order) =>
        order.paidAt &&
        !isDeepStrictEqual(
          listCharges(order),
          order.totalCents > 0 ? [order.totalCents] : [],
        ),
    ),
    'a charge belongs to a live order or is refunded': orders.filter(
      (order) =>
        !isDeepStrictEqual(
          listRefunds(order),
          isLive(order) ? [] : listCharges(order),
        ),
    ),
    'a charge has an order': payments.charges.filter(
      ({ orderId }) => !orderIds.has(orderId),
    ),
    'a ready or cancelled order was notified': orders.filter(
      (order) => listPushKinds(order)[0] !== getExpectedPushKind(order),
    ),
  }
}

async function listViolations(system) {
  const { rows: orders } = await ORDERS_QUERY.execute(system.database)
  const violations = findExternalViolations(orders, system)
  for (const [name, query] of Object.entries(DATABASE_INVARIANTS)) {
    violations[name] = (await query.execute(system.database)).rows
  }
  return Object.entries(violations)
    .filter(([, rows]) => rows.length > 0)
    .map(([invariant, rows]) => ({
      invariant,
      rowCount: rows.length,
      firstRow: rows[0],
    }))
}

/** Passes once background work has brought `system` to a consistent state. */
export function expectInvariantsToHold(system) {
  return expect
    .poll(() => listViolations(system), { timeout: 90_000, interval: 200 })
    .toEqual([])
}

export async function countRecords({ database, payments, push }) {
  return {
    orders: (await ORDERS_QUERY.execute(database)).rows.length,
    charges: payments.charges.length,
    refunds: payments.refunds.length,
    pushes: push.messages.length,
  }
}
