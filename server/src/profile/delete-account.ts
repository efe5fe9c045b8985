import { ACTIVE_STATUSES } from '@second-steep/domain/order-status'
import { sql } from 'kysely'

import { lockMember } from '../accounts/locks'
import { toNameColumns } from '../accounts/users'
import { deleteSavedCards } from '../cards/saved-cards'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Transaction } from '../database/database'
import { publishLiveEvent } from '../database/live-events'
import type { MemberRow } from '../database/tables/accounts'
import { Refusal } from '../http/refusal'
import { forfeitDeletedBalances } from '../ledger/forfeit-balances'
import { redactStaffText } from './redact-staff-text'

async function lockOrders(transaction: Transaction, userId: string) {
  await transaction
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forUpdate()
    .execute()
}

async function assertNoActiveOrder(transaction: Transaction, userId: string) {
  const activeOrder = await transaction
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', ACTIVE_STATUSES)
    .executeTakeFirst()
  if (activeOrder) {
    throw new Refusal(
      'orderInProgress',
      "You have an order in progress. You can delete your account once it's finished.",
      { orderId: activeOrder.id },
    )
  }
}

async function anonymizeOrders(transaction: Transaction, userId: string) {
  const linesWithoutRequests = sql<string>`(
    select jsonb_agg(line || '{"request": null}' order by line_index)
    from jsonb_array_elements(lines) with ordinality as element (line, line_index)
  )`
  await transaction
    .updateTable('orders')
    .set({
      userId: null,
      cardBrand: null,
      cardLast4: null,
      lines: linesWithoutRequests,
    })
    .where('userId', '=', userId)
    .execute()
}

async function anonymizeGifts(
  transaction: Transaction,
  { id, phone }: MemberRow,
) {
  // Locked in id order: both parties may delete their accounts concurrently.
  const giftIds = transaction
    .selectFrom('gifts')
    .select('id')
    .where((eb) => eb.or({ fromUserId: id, toPhone: phone }))
    .orderBy('id')
    .forNoKeyUpdate()
  await transaction
    .updateTable('gifts')
    .set({ message: null, toPhone: sql`nullif(to_phone, ${phone})` })
    .where('id', 'in', giftIds)
    .execute()
}

async function anonymizeUser(
  transaction: Transaction,
  userId: string,
  deletedAt: Date,
) {
  await transaction
    .updateTable('users')
    .set({
      ...toNameColumns(null),
      phone: null,
      pushToken: null,
      pushPlatform: null,
      deletedAt,
    })
    .where('id', '=', userId)
    .execute()
  await transaction
    .updateTable('ledgerEntries')
    .set({ note: null })
    .where('userId', '=', userId)
    .where('note', 'is not', null)
    .execute()
  await transaction
    .deleteFrom('memberSessions')
    .where('userId', '=', userId)
    .execute()
}

/**
 * Erases the member's identity and keeps the financial records. Special requests,
 * gift messages and ledger notes are erased too, since they often hold a name.
 */
export async function deleteAccount(
  transaction: Transaction,
  member: MemberRow,
  now: Date,
): Promise<void> {
  await acquireAdvisoryLock(transaction, 'phone', member.phone)
  await lockOrders(transaction, member.id)
  await lockMember(transaction, member.id)
  await assertNoActiveOrder(transaction, member.id)

  await redactStaffText(transaction, member)
  await anonymizeOrders(transaction, member.id)
  await anonymizeGifts(transaction, member)
  await anonymizeUser(transaction, member.id, now)
  await deleteSavedCards(transaction, { userId: member.id })
  await forfeitDeletedBalances(transaction, [member.id], now)
  await publishLiveEvent(transaction, { type: 'account', userId: member.id })
}
