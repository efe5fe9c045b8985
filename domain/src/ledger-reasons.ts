export const LEDGER_KINDS = [
  'earn',
  'redeem',
  'giftOut',
  'giftIn',
  'referral',
  'refund',
  'adjustment',
] as const
export type LedgerKind = (typeof LEDGER_KINDS)[number]

export const LEDGER_REASONS = [
  'orderEarned',
  'counterPurchase',
  'rewardRedeemed',
  'giftSent',
  'giftReceived',
  'referralBonus',
  'rewardReturned',
  'earningsReversed',
  'giftExpired',
  'staffAdjustment',
  'accountDeleted',
] as const
export type LedgerReason = (typeof LEDGER_REASONS)[number]

/**
 * Gifts, returned coins and adjustments leave lifetimeCoins unchanged, or two
 * accounts could reach a tier by transferring the same coins back and forth.
 */
export const LEDGER_RULES: Record<
  LedgerReason,
  { kind: LedgerKind; affectsLifetime: boolean }
> = {
  orderEarned: { kind: 'earn', affectsLifetime: true },
  counterPurchase: { kind: 'earn', affectsLifetime: true },
  rewardRedeemed: { kind: 'redeem', affectsLifetime: false },
  giftSent: { kind: 'giftOut', affectsLifetime: false },
  giftReceived: { kind: 'giftIn', affectsLifetime: false },
  referralBonus: { kind: 'referral', affectsLifetime: true },
  rewardReturned: { kind: 'refund', affectsLifetime: false },
  earningsReversed: { kind: 'refund', affectsLifetime: true },
  giftExpired: { kind: 'refund', affectsLifetime: false },
  staffAdjustment: { kind: 'adjustment', affectsLifetime: false },
  accountDeleted: { kind: 'adjustment', affectsLifetime: false },
}
