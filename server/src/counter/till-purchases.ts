import { calculateCoinsEarned, getTier } from '@second-steep/domain/coins'
import {
  MAX_DAILY_TILL_CENTS,
  type TillCredit,
  type TillPurchase,
} from '@second-steep/domain/contracts/staff/counter'
import { formatCents, formatInteger } from '@second-steep/domain/money'
import type { Insertable } from 'kysely'

import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import type { StaffTables } from '../database/tables/staff'
import { createNotFoundRefusal, Refusal } from '../http/refusal'
import { postLedgerEntries } from '../ledger/post-entries'
import { getRemainingTillCents, lockCounterMember } from './member-queries'

async function getLocationName(
  transaction: Transaction,
  locationId: string,
): Promise<string> {
  const { name } = await transaction
    .selectFrom('locations')
    .select('name')
    .where('id', '=', locationId)
    .where('isArchived', '=', false)
    .executeTakeFirstOrThrow(() => createNotFoundRefusal('location'))
  return name
}

/** Refuses a repeated receipt, then a purchase over the daily limit. */
async function insertPurchase(
  transaction: Transaction,
  purchase: Insertable<StaffTables['counterPurchases']>,
  timeZone: string,
): Promise<void> {
  const { userId, receiptNumber, amountCents, createdAt } = purchase
  await transaction
    .insertInto('counterPurchases')
    .values(purchase)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new Refusal(
          'receiptAlreadyCredited',
          `Receipt ${receiptNumber} has already earned coins at this location.`,
        ),
    )

  const remainingCents = await getRemainingTillCents(
    transaction,
    userId,
    createdAt,
    timeZone,
  )
  if (remainingCents < 0) {
    throw new Refusal(
      'tillLimitReached',
      `Till purchases earn coins on up to ${formatCents(MAX_DAILY_TILL_CENTS)} a day. This member has ${formatCents(remainingCents + amountCents)} left today.`,
    )
  }
}

export function creditTillPurchase(
  { database, settings, clock }: ServerContext,
  purchase: TillPurchase & { userId: string; staffId: string },
): Promise<TillCredit> {
  const { userId, staffId, locationId, receiptNumber, amountCents } = purchase
  return database.transaction().execute(async (transaction) => {
    const { lifetimeCoins } = await lockCounterMember(transaction, userId)
    const locationName = await getLocationName(transaction, locationId)
    const coinsEarned = calculateCoinsEarned(
      amountCents,
      getTier(lifetimeCoins),
    )
    const createdAt = clock.now()

    await insertPurchase(
      transaction,
      { ...purchase, coinsEarned, createdAt },
      settings.CAFE_TIME_ZONE,
    )
    await postLedgerEntries(
      transaction,
      [{ userId, delta: coinsEarned, reason: 'counterPurchase', locationId }],
      createdAt,
    )
    const summary = `Credited ${formatInteger(coinsEarned)} coins for a ${formatCents(amountCents)} till purchase at ${locationName}, receipt ${receiptNumber}`
    await recordAuditEntry(
      transaction,
      { staffId, action: 'coins.credit', subjectId: userId, summary },
      createdAt,
    )
    return { coinsEarned }
  })
}
