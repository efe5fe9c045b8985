import type { Page } from '@second-steep/domain/contracts/common'
import type {
  OrderSearch,
  RefundSummary,
  StaffOrder,
} from '@second-steep/domain/contracts/staff/order-search'
import type { CountryCode } from '@second-steep/domain/phone'
import { foldText } from '@second-steep/domain/text'
import { type Expression, expressionBuilder, type SqlBool } from 'kysely'

import { parseMemberIdentifier } from '../accounts/member-identifier'
import type { ServerContext } from '../context'
import { containsWord } from '../database/contains-word'
import type { Database, Tables } from '../database/database'
import { isInDayRange } from '../database/day-range'
import { selectPage } from '../database/paging'
import { selectStaffOrders, toStaffOrder } from './staff-orders'

const ORDER_NUMBER = /^(?:order)?[\s#]*(\d{1,6})$/

async function buildTextFilter(
  database: Database,
  text: string,
  country: CountryCode,
): Promise<Expression<SqlBool>> {
  const eb = expressionBuilder<Tables, 'orders' | 'users'>()
  const foldedText = foldText(text).trim()
  const orderNumber = ORDER_NUMBER.exec(foldedText)?.[1]
  if (orderNumber) return eb('number', '=', Number(orderNumber))

  const identifier = parseMemberIdentifier(text, country)
  if (identifier) {
    // With a constant id, PostgreSQL reads one page instead of sorting them all.
    const members = await database
      .selectFrom('users')
      .select('id')
      .where(eb.or(identifier))
      .execute()
    return eb.or(members.map(({ id }) => eb('orders.userId', '=', id)))
  }

  const words = foldedText.split(/\s+/)
  return eb.and(words.map((word) => containsWord('users.searchName', word)))
}

export async function summarizeRefunds(
  database: Database,
): Promise<RefundSummary> {
  const { count } = await database
    .selectFrom('refunds')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('status', '=', 'failed')
    .executeTakeFirstOrThrow()
  return { failedCount: Number(count) }
}

export async function searchOrders(
  { database, settings }: ServerContext,
  { text, day, locationId, memberId, filter, cursor }: OrderSearch,
): Promise<Page<StaffOrder>> {
  const { CAFE_COUNTRY: country, CAFE_TIME_ZONE: timeZone } = settings
  let query = selectStaffOrders(database).where(
    'paymentStatus',
    '<>',
    'declined',
  )
  if (text) query = query.where(await buildTextFilter(database, text, country))
  if (day)
    query = query.where(
      isInDayRange('orders.createdAt', { from: day, to: day, timeZone }),
    )
  if (locationId) query = query.where('locationId', '=', locationId)
  if (memberId) query = query.where('userId', '=', memberId)
  if (filter === 'refunds')
    query = query.where('refunds.orderId', 'is not', null)
  if (filter === 'failedRefunds')
    query = query.where('refunds.status', '=', 'failed')

  const page = await selectPage(query, 'orders', cursor)
  const items = page.items.map((row) => toStaffOrder(row, country))
  return { ...page, items }
}
