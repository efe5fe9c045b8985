import type { Report } from '@second-steep/domain/contracts/staff/report'
import type { LedgerReason } from '@second-steep/domain/ledger-reasons'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { type DayRange, isInDayRange } from '../database/day-range'

type ReasonGroup = 'issued' | 'redeemed'

// Gifts move existing coins, and a deleted account forfeits its own.
const REASON_GROUPS: Record<LedgerReason, ReasonGroup | null> = {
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

// A negative balance cannot be spent, so it does not reduce the liability.
const OUTSTANDING_COINS = sql<string>`
  (select coalesce(sum(coin_balance), 0) from users where coin_balance > 0)
  + (select coalesce(sum(amount), 0) from gifts where status = 'held')`

function selectDeltaSum(group: ReasonGroup, range: DayRange) {
  const reasons = Object.entries(REASON_GROUPS)
    .filter(([, reasonGroup]) => reasonGroup === group)
    .map(([reason]) => reason)
  return sql<string>`(
    select coalesce(sum(delta), 0) from ledger_entries
    where reason = any(${reasons}) and ${isInDayRange('createdAt', range)}
  )`
}

export async function summarizeCoins(
  database: Database,
  range: DayRange,
): Promise<Report['coins']> {
  const sums = await database
    .selectNoFrom([
      selectDeltaSum('issued', range).as('issued'),
      selectDeltaSum('redeemed', range).as('redeemed'),
      OUTSTANDING_COINS.as('outstanding'),
    ])
    .executeTakeFirstOrThrow()
  return {
    issued: Number(sums.issued),
    redeemed: -Number(sums.redeemed),
    outstanding: Number(sums.outstanding),
  }
}
