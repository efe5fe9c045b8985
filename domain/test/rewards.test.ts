import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  calculateCoinsSpent,
  getNextRewardProgress,
  getRewardAvailability,
} from '../src/rewards'

const drink = { id: 'drink', rewardClass: 'drink', costCoins: 100 }
const treat = { id: 'treat', rewardClass: 'treat', costCoins: 150 }
const rewards = [treat, drink]
const drinkLine = { rewardId: drink.id }
const paidLine = { rewardId: null }

function getAvailability(reward, coinBalance, lines = []) {
  return getRewardAvailability(reward, { coinBalance, lines, rewards })
}

describe('getRewardAvailability', () => {
  it('allows a drink at a balance of 120', () => {
    expect(getAvailability(drink, 120)).toEqual({
      status: 'available',
      remainingCoins: 20,
    })
  })

  it('reports the coins missing for a treat at a balance of 120', () => {
    expect(getAvailability(treat, 120)).toEqual({
      status: 'insufficientCoins',
      missingCoins: 30,
    })
  })

  it('allows a reward that costs the whole balance', () => {
    expect(getAvailability(drink, 100).status).toBe('available')
  })

  it('subtracts the rewards already in the bag', () => {
    expect(getAvailability(drink, 120, [drinkLine]).missingCoins).toBe(80)
  })

  it('ignores paid lines', () => {
    expect(getAvailability(drink, 100, [paidLine, paidLine]).status).toBe(
      'available',
    )
  })

  it('refuses a third reward that the balance would cover', () => {
    expect(getAvailability(drink, 300, [drinkLine, drinkLine])).toEqual({
      status: 'limitReached',
    })
  })

  it('never lets a sequence of rewards exceed the balance or two lines', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -200, max: 600 }),
        fc.array(fc.constantFrom(drink, treat)),
        (coinBalance, attempts) => {
          const lines = []
          for (const reward of attempts) {
            const { status } = getAvailability(reward, coinBalance, lines)
            if (status === 'available') lines.push({ rewardId: reward.id })
          }
          expect(lines.length).toBeLessThanOrEqual(2)
          expect(calculateCoinsSpent(lines, rewards)).toBeLessThanOrEqual(
            Math.max(0, coinBalance),
          )
        },
      ),
      { seed: 4 },
    )
  })
})

describe('calculateCoinsSpent', () => {
  it('charges 200 for two drinks beside a paid line', () => {
    expect(calculateCoinsSpent([drinkLine, paidLine, drinkLine], rewards)).toBe(
      200,
    )
  })
})

describe('getNextRewardProgress', () => {
  it.each([
    [60, 40],
    [100, 0],
    [500, 0],
    [-24, 124],
  ])(
    'at a balance of %i is %i coins from the cheapest reward',
    (coinBalance, missingCoins) => {
      expect(getNextRewardProgress(coinBalance, rewards)).toEqual({
        reward: drink,
        missingCoins,
      })
    },
  )

  it('targets the treat when it costs less than the drink', () => {
    const cheapTreat = { ...treat, costCoins: 80 }
    expect(getNextRewardProgress(0, [drink, cheapTreat]).reward).toBe(
      cheapTreat,
    )
  })

  it('returns null without rewards', () => {
    expect(getNextRewardProgress(100, [])).toBeNull()
  })
})
