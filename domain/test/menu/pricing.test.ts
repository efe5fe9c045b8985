import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  calculateTaxCents,
  calculateTipCents,
  formatCents,
  isTipAllowed,
} from '../../src/money'
import { calculateOrderTotals, priceLine } from '../../src/pricing'
import { createMenuIndex, LATTE, REWARDS } from './menu-fixtures'

function priceLatte(selection) {
  return priceLine(
    { itemId: LATTE.id, qty: 1, optionIds: ['oat', 'espresso'], ...selection },
    createMenuIndex(LATTE),
    REWARDS,
  )
}

describe('priceLine', () => {
  test('adds option deltas to the price', () => {
    expect(priceLatte({}).line.unitCents).toBe(610)
  })

  test('charges only the options of a reward', () => {
    expect(priceLatte({ rewardId: 'drink' }).line.unitCents).toBe(160)
  })

  test.each(['treat', 'unknown'])(
    'refuses the reward %j for a drink',
    (rewardId) => {
      expect(priceLatte({ rewardId }).problem).toEqual({
        reason: 'rewardIneligible',
      })
    },
  )

  test('stores a blank request as null', () => {
    expect(priceLatte({ request: ' \n' }).line.request).toBeNull()
  })
})

describe('tax', () => {
  test.each([
    [200, '0.0725', 15],
    [3000, '0.0725', 218],
    [400, '0.08875', 36],
    [450, '0', 0],
  ])(
    'on %i cents at %s is %i cents',
    (subtotalCents, taxRate, expectedCents) => {
      expect(calculateTaxCents(subtotalCents, taxRate)).toBe(expectedCents)
    },
  )

  test('equals exact arithmetic rounded half up', () => {
    fc.assert(
      fc.property(
        fc.nat(2_000_000_000),
        fc.nat(999_999),
        (subtotalCents, millionths) => {
          const taxRate = `0.${String(millionths).padStart(6, '0')}`
          const expectedCents =
            (BigInt(subtotalCents) * BigInt(millionths) + 500_000n) / 1_000_000n
          expect(calculateTaxCents(subtotalCents, taxRate)).toBe(
            Number(expectedCents),
          )
        },
      ),
      { seed: 61 },
    )
  })

  test('is taken once on the subtotal, and not on the tip', () => {
    const line = { qty: 1, unitCents: 200 }
    expect(calculateOrderTotals([line, line], '0.0725', 100)).toEqual({
      subtotalCents: 400,
      taxCents: 29,
      tipCents: 100,
      totalCents: 529,
    })
  })
})

describe('tips', () => {
  test('a percentage rounds half up', () => {
    expect(calculateTipCents(450, 15)).toBe(68)
  })

  test.each([
    [5000, true],
    [5001, false],
    [6000, true],
  ])('%i cents on $300 is allowed: %s', (tipCents, isAllowed) => {
    expect(isTipAllowed(30_000, tipCents)).toBe(isAllowed)
  })
})

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123_456, '$1,234.56'],
  [-450, '-$4.50'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText)
})
