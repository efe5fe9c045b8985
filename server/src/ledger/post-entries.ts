import {
  LEDGER_RULES,
  type LedgerReason,
} from '@second-steep/domain/ledger-reasons'
import { formatInteger } from '@second-steep/domain/money'

import { lockAccounts } from '../accounts/locks'
import type { Transaction } from '../database/database'
import { publishLiveEvent } from '../database/live-events'
import type { UserRow } from '../database/tables/accounts'
import { Refusal } from '../http/refusal'

export interface LedgerPosting {
  userId: string
  delta: number
  reason: LedgerReason
  note?: string | null
  orderId?: string
  giftId?: string
  /** For an entry that has a location but no order. */
  locationId?: string
}

function sumDeltas(postings: LedgerPosting[]): number {
  return postings.reduce((sum, { delta }) => sum + delta, 0)
}

/** Only `earningsReversed` may take a balance below zero. */
function assertBalanceCovers(
  { coinBalance }: UserRow,
  postings: LedgerPosting[],
) {
  const requiredCoins = -sumDeltas(
    postings.filter(
      ({ delta, reason }) => delta < 0 && reason !== 'earningsReversed',
    ),
  )
  if (requiredCoins > 0 && requiredCoins > coinBalance) {
    throw new Refusal(
      'insufficientCoins',
      `There aren't enough coins: that takes ${formatInteger(requiredCoins)}, and the balance is ${formatInteger(coinBalance)}.`,
      { coinBalance, requiredCoins },
    )
  }
}

async function updateTotals(
  transaction: Transaction,
  userId: string,
  postings: LedgerPosting[],
) {
  const lifetimeDelta = sumDeltas(
    postings.filter(({ reason }) => LEDGER_RULES[reason].affectsLifetime),
  )
  await transaction
    .updateTable('users')
    .set((eb) => ({
      coinBalance: eb('coinBalance', '+', sumDeltas(postings)),
      lifetimeCoins: eb('lifetimeCoins', '+', lifetimeDelta),
    }))
    .where('id', '=', userId)
    .execute()
  await publishLiveEvent(transaction, { type: 'account', userId })
}

/**
 * The only function that moves coins. Skips postings whose delta is 0, and
 * throws `insufficientCoins` when a balance does not cover its debits.
 */
export async function postLedgerEntries(
  transaction: Transaction,
  postings: LedgerPosting[],
  createdAt: Date,
): Promise<void> {
  const entries = postings
    .filter(({ delta }) => delta !== 0)
    .map((posting) => ({
      ...posting,
      kind: LEDGER_RULES[posting.reason].kind,
      createdAt,
    }))
  if (entries.length === 0) return

  const userIds = entries.map(({ userId }) => userId)
  for (const account of await lockAccounts(transaction, userIds)) {
    const accountEntries = entries.filter(({ userId }) => userId === account.id)
    assertBalanceCovers(account, accountEntries)
    await updateTotals(transaction, account.id, accountEntries)
  }
  await transaction.insertInto('ledgerEntries').values(entries).execute()
}
