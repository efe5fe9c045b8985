export const TIERS = ['sprout', 'whisk', 'goldSpoon'] as const
export type Tier = (typeof TIERS)[number]

/** The lowest lifetimeCoins value of each tier. */
export const TIER_THRESHOLDS: Record<Tier, number> = {
  sprout: 0,
  whisk: 1000,
  goldSpoon: 3000,
}

export const TIER_NAMES: Record<Tier, string> = {
  sprout: 'Sprout',
  whisk: 'Whisk',
  goldSpoon: 'Gold Spoon',
}

export const COINS_PER_DOLLAR = 10
export const GOLD_SPOON_MULTIPLIER = 1.5

export function getTier(lifetimeCoins: number): Tier {
  if (lifetimeCoins >= TIER_THRESHOLDS.goldSpoon) return 'goldSpoon'
  if (lifetimeCoins >= TIER_THRESHOLDS.whisk) return 'whisk'
  return 'sprout'
}

export function calculateCoinsEarned(
  subtotalCents: number,
  tier: Tier,
): number {
  const baseCoins = Math.floor((subtotalCents * COINS_PER_DOLLAR) / 100)
  return tier === 'goldSpoon'
    ? Math.floor(baseCoins * GOLD_SPOON_MULTIPLIER)
    : baseCoins
}

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIER_THRESHOLDS[tier] > TIER_THRESHOLDS[otherTier]
}

/** `fraction` is measured from the current tier. Null at the highest tier. */
export function getNextTierProgress(
  lifetimeCoins: number,
): { tier: Tier; missingCoins: number; fraction: number } | null {
  const currentTier = getTier(lifetimeCoins)
  const tier = TIERS.find((candidate) => isHigherTier(candidate, currentTier))
  if (!tier) return null

  const startCoins = TIER_THRESHOLDS[currentTier]
  const endCoins = TIER_THRESHOLDS[tier]
  return {
    tier,
    missingCoins: endCoins - lifetimeCoins,
    fraction: (lifetimeCoins - startCoins) / (endCoins - startCoins),
  }
}
