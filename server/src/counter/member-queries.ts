import { getTier } from '@second-steep/domain/coins'
import {
  type CounterMember,
  MAX_DAILY_TILL_CENTS,
} from '@second-steep/domain/contracts/staff/counter'
import { formatPhone } from '@second-steep/domain/phone'

import { lockAccounts } from '../accounts/locks'
import { parseMemberIdentifier } from '../accounts/member-identifier'
import { selectMembers } from '../accounts/users'
import type { ServerContext } from '../context'
import type { Database, Transaction } from '../database/database'
import { isInDayRange } from '../database/day-range'
import type { UserRow } from '../database/tables/accounts'
import { Refusal } from '../http/refusal'
import { listOpenOrders } from '../order-search/staff-orders'
import { getLocalDate } from '../time'

const ACTIVITY_LENGTH = 6

function createMemberNotFound(): Refusal {
  return new Refusal('notFound', 'No member has that code or phone number.')
}

export async function lockCounterMember(
  transaction: Transaction,
  userId: string,
): Promise<UserRow> {
  const [member] = await lockAccounts(transaction, [userId])
  if (!member || member.deletedAt) throw createMemberNotFound()
  return member
}

export async function findMemberId(
  { database, settings }: ServerContext,
  text: string,
): Promise<string> {
  const identifier = parseMemberIdentifier(text, settings.CAFE_COUNTRY)
  if (!identifier) {
    throw new Refusal(
      'invalidMemberLookup',
      'Enter the 12-digit member code, or a phone number with its area code.',
    )
  }
  const { id } = await selectMembers(database)
    .where((eb) => eb.or(identifier))
    .executeTakeFirstOrThrow(createMemberNotFound)
  return id
}

export async function getRemainingTillCents(
  database: Database,
  userId: string,
  now: Date,
  timeZone: string,
): Promise<number> {
  const today = getLocalDate(now, timeZone).toString()
  const { creditedCents } = await database
    .selectFrom('counterPurchases')
    .select((eb) => eb.fn.sum('amountCents').as('creditedCents'))
    .where('userId', '=', userId)
    .where(isInDayRange('createdAt', { from: today, to: today, timeZone }))
    .executeTakeFirstOrThrow()
  return MAX_DAILY_TILL_CENTS - Number(creditedCents ?? 0)
}

async function listRecentActivity(
  database: Database,
  userId: string,
): Promise<CounterMember['activity']> {
  const entries = await database
    .selectFrom('ledgerEntries')
    .select(['id', 'delta', 'reason', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(ACTIVITY_LENGTH)
    .execute()
  return entries.map((entry) => ({
    ...entry,
    createdAt: entry.createdAt.toISOString(),
  }))
}

export async function getCounterMember(
  context: ServerContext,
  userId: string,
): Promise<CounterMember> {
  const { database, settings, clock } = context
  const { id, name, phone, coinBalance, lifetimeCoins } = await selectMembers(
    database,
  )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createMemberNotFound)

  const [remainingTillCents, openOrders, activity] = await Promise.all([
    getRemainingTillCents(
      database,
      userId,
      clock.now(),
      settings.CAFE_TIME_ZONE,
    ),
    listOpenOrders(context, userId),
    listRecentActivity(database, userId),
  ])
  return {
    id,
    name,
    coinBalance,
    lifetimeCoins,
    phone: formatPhone(phone, settings.CAFE_COUNTRY),
    tier: getTier(lifetimeCoins),
    remainingTillCents,
    openOrders,
    activity,
  }
}
