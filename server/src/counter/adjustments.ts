import type { Adjustment } from '@second-steep/domain/contracts/staff/counter'
import { formatInteger } from '@second-steep/domain/money'

import { recordAuditEntry } from '../audit/record-entry'
import type { Transaction } from '../database/database'
import { postLedgerEntries } from '../ledger/post-entries'
import { lockCounterMember } from './member-queries'

export async function adjustCoins(
  transaction: Transaction,
  adjustment: Adjustment & { userId: string; staffId: string },
  now: Date,
): Promise<void> {
  const { userId, staffId, delta, reason } = adjustment
  const { coinBalance } = await lockCounterMember(transaction, userId)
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
}
