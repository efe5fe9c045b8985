import type { Report } from '@second-steep/domain/contracts/staff/report'
import type { LedgerReason } from '@second-steep/domain/ledger-reasons'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { type DayRange, isInDayRange } from '../database/day-range'

// Gifts move existing coins, and a deleted account forfeits its own.
const REASON_GROUPS: Record<LedgerReason, 'issued' | 'redeemed' | null> = {
  orderEarned: 'issued',
  counterPurchase: 'issued',
  referralBonus: 'issued',
  earningsReversed: 'issued',
  staffAdjustment: 'issued',
  rewardRedeemed: 'redeemed',
  rewardReturned: 'redeemed',
  giftSent: null,
  giftReceived: null,
  giftExpired: null,
  accountDeleted: null,
}

/** A negative balance cannot be spent, so it does not reduce the liability. */
async function countOutstandingCoins(database: Database): Promise<number> {
  const { coins } = await database
    .selectNoFrom(
      sql<string>`
        (select coalesce(sum(coin_balance), 0) from users where coin_balance > 0)
        + (select coalesce(sum(amount), 0) from gifts where status = 'held')
      `.as('coins'),
    )
    .executeTakeFirstOrThrow()
  return Number(coins)
}

export async function summarizeCoins(
  database: Database,
  range: DayRange,
): Promise<Report['coins']> {
  const sums = await database
    .selectFrom('ledgerEntries')
    .select((eb) => ['reason', eb.fn.sum('delta').as('delta')])
    .where(isInDayRange('createdAt', range))
    .groupBy('reason')
    .execute()
  const sumGroup = (group: 'issued' | 'redeemed') =>
    sums
      .filter(({ reason }) => REASON_GROUPS[reason] === group)
      .reduce((sum, { delta }) => sum + Number(delta), 0)

  return {
    issued: sumGroup('issued'),
    redeemed: -sumGroup('redeemed'),
    outstanding: await countOutstandingCoins(database),
  }
}
