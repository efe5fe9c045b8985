import { getTier } from '@second-steep/domain/coins'
import type { LedgerReason } from '@second-steep/domain/ledger-reasons'

import { loadCatalog } from '../../server/src/catalog-cache/load-catalog'
import type { Transaction } from '../../server/src/database/database'
import type { OrderRow } from '../../server/src/database/tables/orders'
import { postLedgerEntries } from '../../server/src/ledger/post-entries'
import { getLocalDate } from '../../server/src/time'
import { buildOrderRow, type ScheduledOrder } from './build-order-row'
import { DEMO_TIME_ZONE } from './locations'
import type { SeededMember } from './seed-members'

/** The instant at which the cafe's wall clock showed `time`, `daysAgo` days ago. */
export function getPastTime(now: Date, daysAgo: number, time: string): Date {
  const { epochMilliseconds } = getLocalDate(now, DEMO_TIME_ZONE)
    .subtract({ days: daysAgo })
    .toZonedDateTime({ timeZone: DEMO_TIME_ZONE, plainTime: time })
  return new Date(epochMilliseconds)
}

function scheduleOrders(members: SeededMember[], now: Date): ScheduledOrder[] {
  return members
    .flatMap((member) =>
      member.orders.map((order) => ({
        ...order,
        member,
        createdAt: getPastTime(now, order.daysAgo, order.time),
      })),
    )
    .sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime())
}

async function settleOrder(
  transaction: Transaction,
  userId: string,
  order: OrderRow,
) {
  const { id: orderId, coinsSpent, cancelledAt, markedReadyAt } = order
  const postEntry = (delta: number, reason: LedgerReason, postedAt: Date) =>
    postLedgerEntries(
      transaction,
      [{ userId, orderId, delta, reason }],
      postedAt,
    )

  await postEntry(-coinsSpent, 'rewardRedeemed', order.createdAt)
  if (markedReadyAt) {
    await postEntry(order.coinsEarned, 'orderEarned', markedReadyAt)
  }
  if (cancelledAt && order.cancelReason) {
    await postEntry(coinsSpent, 'rewardReturned', cancelledAt)
    await transaction
      .insertInto('refunds')
      .values({
        orderId,
        status: 'done',
        amountCents: order.totalCents,
        reason: order.cancelReason,
        requestedAt: cancelledAt,
        settledAt: cancelledAt,
      })
      .execute()
  }
}

/** Inserts orders oldest first, so each earns at its member's tier of the time. */
export async function seedOrders(
  transaction: Transaction,
  members: SeededMember[],
  now: Date,
): Promise<void> {
  const catalog = await loadCatalog(transaction)
  const lastNumbersByDay = new Map<string, number>()

  for (const order of scheduleOrders(members, now)) {
    const { lifetimeCoins } = await transaction
      .selectFrom('users')
      .select('lifetimeCoins')
      .where('id', '=', order.member.id)
      .executeTakeFirstOrThrow()
    const columns = buildOrderRow(catalog, order, getTier(lifetimeCoins))
    const dayKey = `${columns.locationId}:${order.daysAgo}`
    const number = (lastNumbersByDay.get(dayKey) ?? 0) + 1
    lastNumbersByDay.set(dayKey, number)

    const row = await transaction
      .insertInto('orders')
      .values({ ...columns, number })
      .returningAll()
      .executeTakeFirstOrThrow()
    await settleOrder(transaction, order.member.id, row)
  }
}
