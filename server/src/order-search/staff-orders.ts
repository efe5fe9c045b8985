import type { StaffOrder } from '@second-steep/domain/contracts/staff/order-search'
import { type CountryCode, formatPhone } from '@second-steep/domain/phone'
import type { InferResult } from 'kysely'

import { getMemberLabel } from '../accounts/users'
import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import {
  createOrderNotFound,
  selectOrders,
  toOrder,
} from '../orders/order-queries'
import { addMilliseconds, MINUTE_MS } from '../time'

const OPEN_STATUSES = ['paid', 'preparing', 'ready'] as const
const CANCELLATION_DISPLAY_MS = 5 * MINUTE_MS

export function selectStaffOrders(database: Database) {
  return selectOrders(database)
    .leftJoin('users', 'users.id', 'orders.userId')
    .select(['users.name', 'users.phone', 'refunds.failureMessage'])
}

export type StaffOrderQuery = ReturnType<typeof selectStaffOrders>

export function toStaffOrder(
  row: InferResult<StaffOrderQuery>[number],
  country: CountryCode,
): StaffOrder {
  return {
    ...toOrder(row),
    memberName: getMemberLabel(row),
    memberPhone: row.phone && formatPhone(row.phone, country),
    refundFailure: row.refundStatus === 'failed' ? row.failureMessage : null,
  }
}

export async function getStaffOrder(
  { database, settings }: ServerContext,
  orderId: string,
): Promise<StaffOrder> {
  const row = await selectStaffOrders(database)
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(createOrderNotFound)
  return toStaffOrder(row, settings.CAFE_COUNTRY)
}

/** Includes recent cancellations, so the kitchen stops making those orders. */
export async function listBoardOrders(
  { database, settings, clock }: ServerContext,
  locationId: string,
): Promise<StaffOrder[]> {
  const cancelledAfter = addMilliseconds(clock.now(), -CANCELLATION_DISPLAY_MS)
  const rows = await selectStaffOrders(database)
    .where('locationId', '=', locationId)
    .where('paidAt', 'is not', null)
    .where((eb) =>
      eb('orders.status', 'in', OPEN_STATUSES).or(
        'cancelledAt',
        '>',
        cancelledAfter,
      ),
    )
    .orderBy('paidAt')
    .orderBy('number')
    .execute()
  return rows.map((row) => toStaffOrder(row, settings.CAFE_COUNTRY))
}

export async function listOpenOrders(
  { database, settings }: ServerContext,
  userId: string,
): Promise<StaffOrder[]> {
  const rows = await selectStaffOrders(database)
    .where('userId', '=', userId)
    .where('orders.status', 'in', OPEN_STATUSES)
    .orderBy('paidAt')
    .execute()
  return rows.map((row) => toStaffOrder(row, settings.CAFE_COUNTRY))
}
