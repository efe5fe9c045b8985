import type { NotNull } from 'kysely'

import { lockAccounts } from '../accounts/locks'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Transaction } from '../database/database'
import type { MemberRow } from '../database/tables/accounts'
import { forfeitDeletedBalances } from '../ledger/forfeit-balances'
import { type LedgerPosting, postLedgerEntries } from '../ledger/post-entries'

/** Lock order: the recipient's phone, every sender, then the gift rows. */
async function lockSenders(transaction: Transaction, toPhone: string) {
  await acquireAdvisoryLock(transaction, 'phone', toPhone)
  const gifts = await transaction
    .selectFrom('gifts')
    .select('fromUserId')
    .where('toPhone', '=', toPhone)
    .where('status', '=', 'held')
    .execute()
  const senderIds = gifts.map(({ fromUserId }) => fromUserId)
  if (senderIds.length > 0) await lockAccounts(transaction, senderIds)
}

async function returnExpiredGifts(
  transaction: Transaction,
  toPhone: string,
  now: Date,
) {
  const gifts = await transaction
    .updateTable('gifts')
    .set({ status: 'expired' })
    .where('toPhone', '=', toPhone)
    .where('status', '=', 'held')
    .where('expiresAt', '<=', now)
    .returning(['id', 'fromUserId', 'amount'])
    .execute()
  if (gifts.length === 0) return

  const postings = gifts.map((gift): LedgerPosting => ({
    userId: gift.fromUserId,
    delta: gift.amount,
    reason: 'giftExpired',
    giftId: gift.id,
  }))
  await postLedgerEntries(transaction, postings, now)
  const senderIds = gifts.map(({ fromUserId }) => fromUserId)
  await forfeitDeletedBalances(transaction, senderIds, now)
}

/** Credits a new member with the unexpired gifts held for their phone. */
export async function claimHeldGifts(
  transaction: Transaction,
  recipient: MemberRow,
  now: Date,
): Promise<void> {
  await lockSenders(transaction, recipient.phone)
  await returnExpiredGifts(transaction, recipient.phone, now)
  const gifts = await transaction
    .updateTable('gifts')
    .set({ status: 'claimed', toUserId: recipient.id, claimedAt: now })
    .where('toPhone', '=', recipient.phone)
    .where('status', '=', 'held')
    .returning(['id', 'amount'])
    .execute()
  const postings = gifts.map((gift): LedgerPosting => ({
    userId: recipient.id,
    delta: gift.amount,
    reason: 'giftReceived',
    giftId: gift.id,
  }))
  await postLedgerEntries(transaction, postings, now)
}

export async function expireHeldGifts({
  database,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now()
  const recipients = await database
    .selectFrom('gifts')
    .select('toPhone')
    .distinct()
    .where('status', '=', 'held')
    .where('expiresAt', '<=', now)
    .$narrowType<{ toPhone: NotNull }>()
    .execute()
  for (const { toPhone } of recipients) {
    await database.transaction().execute(async (transaction) => {
      await lockSenders(transaction, toPhone)
      await returnExpiredGifts(transaction, toPhone, now)
    })
  }
}
