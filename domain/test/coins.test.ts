import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  calculateCoinsEarned,
  getNextTierProgress,
  getTier,
  isHigherTier,
  TIERS,
} from '../src/coins'
import { calculateSubtotalCents } from '../src/pricing'

const PROPERTY_OPTIONS = { seed: 4 }
const subtotalArbitrary = fc.nat(100_000_000)

describe('calculateCoinsEarned', () => {
  it.each([
    [1240, 'sprout', 124],
    [1240, 'whisk', 124],
    [1000, 'goldSpoon', 150],
    [9, 'sprout', 0],
    [0, 'goldSpoon', 0],
  ])('converts %i cents at %s to %i coins', (subtotalCents, tier, expected) => {
    expect(calculateCoinsEarned(subtotalCents, tier)).toBe(expected)
  })

  it('earns 84 for lines of $3.30 and $5.10', () => {
    const subtotalCents = calculateSubtotalCents([
      { qty: 1, unitCents: 330 },
      { qty: 1, unitCents: 510 },
    ])
    expect(calculateCoinsEarned(subtotalCents, 'sprout')).toBe(84)
  })

  it('rounds down before the multiplier, so $4.59 at Gold Spoon earns 67', () => {
    expect(calculateCoinsEarned(459, 'goldSpoon')).toBe(67)
  })

  it('matches exact integer arithmetic for any subtotal and tier', () => {
    fc.assert(
      fc.property(
        subtotalArbitrary,
        fc.constantFrom(...TIERS),
        (subtotalCents, tier) => {
          const baseCoins = BigInt(subtotalCents) / 10n
          const expected =
            tier === 'goldSpoon' ? (baseCoins * 3n) / 2n : baseCoins
          expect(calculateCoinsEarned(subtotalCents, tier)).toBe(
            Number(expected),
          )
        },
      ),
      PROPERTY_OPTIONS,
    )
  })

  it('never earns more for an order that is split in two', () => {
    fc.assert(
      fc.property(
        subtotalArbitrary,
        subtotalArbitrary,
        fc.constantFrom(...TIERS),
        (first, second, tier) => {
          expect(
            calculateCoinsEarned(first, tier) +
              calculateCoinsEarned(second, tier),
          ).toBeLessThanOrEqual(calculateCoinsEarned(first + second, tier))
        },
      ),
      PROPERTY_OPTIONS,
    )
  })
})

describe('getTier', () => {
  it.each([
    [0, 'sprout'],
    [999, 'sprout'],
    [1000, 'whisk'],
    [2999, 'whisk'],
    [3000, 'goldSpoon'],
  ])('maps %i lifetime coins to %s', (lifetimeCoins, expected) => {
    expect(getTier(lifetimeCoins)).toBe(expected)
  })
})

describe('isHigherTier', () => {
  it.each([
    ['whisk', 'sprout', true],
    ['whisk', 'whisk', false],
    ['whisk', 'goldSpoon', false],
  ])('compares %s with %s as %s', (tier, otherTier, expected) => {
    expect(isHigherTier(tier, otherTier)).toBe(expected)
  })
})

describe('getNextTierProgress', () => {
  it('measures the fraction from the current tier', () => {
    expect(getNextTierProgress(1640)).toEqual({
      tier: 'goldSpoon',
      missingCoins: 1360,
      fraction: 0.32,
    })
  })

  it('returns null at Gold Spoon', () => {
    expect(getNextTierProgress(3000)).toBeNull()
  })

  it('reports the smallest number of coins that reaches the next tier', () => {
    fc.assert(
      fc.property(fc.nat(2999), (lifetimeCoins) => {
        const { tier, missingCoins } = getNextTierProgress(lifetimeCoins)
        expect(getTier(lifetimeCoins + missingCoins)).toBe(tier)
        expect(getTier(lifetimeCoins + missingCoins - 1)).toBe(
          getTier(lifetimeCoins),
        )
      }),
      PROPERTY_OPTIONS,
    )
  })
})
