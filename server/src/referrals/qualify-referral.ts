import { REFERRAL_BONUS_COINS } from '@second-steep/domain/limits'

import { lockAccounts } from '../accounts/locks'
import type { Transaction } from '../database/database'
import { type LedgerPosting, postLedgerEntries } from '../ledger/post-entries'

/**
 * Credits both bonuses once, if `refereeId` was referred. It locks both accounts
 * in id order, so call it before the transaction locks any user.
 */
export async function qualifyReferral(
  transaction: Transaction,
  { refereeId, now }: { refereeId: string; now: Date },
): Promise<void> {
  const referral = await transaction
    .updateTable('referrals')
    .set({ status: 'qualified', rewardedAt: now })
    .where('refereeId', '=', refereeId)
    .where('status', '=', 'joined')
    .returning('referrerId')
    .executeTakeFirst()
  if (!referral) return

  const accounts = await lockAccounts(transaction, [
    refereeId,
    referral.referrerId,
  ])
  const postings = accounts
    .filter(({ deletedAt }) => deletedAt === null)
    .map(({ id }): LedgerPosting => ({
      userId: id,
      delta: REFERRAL_BONUS_COINS,
      reason: 'referralBonus',
    }))
  await postLedgerEntries(transaction, postings, now)
}
