import { lockAccounts } from '../accounts/locks'
import type { Transaction } from '../database/database'
import { type LedgerPosting, postLedgerEntries } from './post-entries'

/** Brings the balance of each deleted account among `userIds` to 0. */
export async function forfeitDeletedBalances(
  transaction: Transaction,
  userIds: string[],
  now: Date,
): Promise<void> {
  const accounts = await lockAccounts(transaction, userIds)
  const postings = accounts
    .filter(({ deletedAt }) => deletedAt !== null)
    .map(({ id, coinBalance }): LedgerPosting => ({
      userId: id,
      delta: -coinBalance,
      reason: 'accountDeleted',
    }))
  await postLedgerEntries(transaction, postings, now)
}
