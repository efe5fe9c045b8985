import type { Adjustment } from '@second-steep/domain/contracts/staff/counter'
import { formatInteger } from '@second-steep/domain/money'

import { recordAuditEntry } from '../audit/record-entry'
import type { ServerContext } from '../context'
import { Refusal } from '../http/refusal'
import { postLedgerEntries } from '../ledger/post-entries'
import { lockCounterMember } from './member-queries'

export function adjustCoins(
  { database, clock }: ServerContext,
  adjustment: Adjustment & { userId: string; staffId: string },
): Promise<void> {
  const { userId, staffId, delta, reason, expectedBalance } = adjustment
  return database.transaction().execute(async (transaction) => {
    const { coinBalance } = await lockCounterMember(transaction, userId)
    if (expectedBalance !== undefined && expectedBalance !== coinBalance) {
      throw new Refusal(
        'balanceChanged',
        `The balance has changed to ${formatInteger(coinBalance)} coins. Check the recent coins, then start a new adjustment.`,
      )
    }

    const now = clock.now()
    await postLedgerEntries(
      transaction,
      [{ userId, delta, reason: 'staffAdjustment', note: reason }],
      now,
    )
    const summary = `Adjusted a coin balance from ${formatInteger(coinBalance)} to ${formatInteger(coinBalance + delta)}: ${reason}`
    await recordAuditEntry(
      transaction,
      { staffId, action: 'coins.adjust', subjectId: userId, summary },
      now,
    )
  })
}
