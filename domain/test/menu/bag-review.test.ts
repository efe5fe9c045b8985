import { describe, expect, test } from 'vitest'

import { findUnavailableLines, reviewBagLines } from '../../src/bag-review'
import { findCheckoutBlocker } from '../../src/checkout-blocker'
import { fulfilmentFormSchema } from '../../src/contracts/fulfilment-form'
import {
  COOKIE,
  createLine,
  createMenuIndex,
  LATTE,
  REWARDS,
} from './menu-fixtures'

const latte = createLine('latte', LATTE)
const cookie = createLine('cookie', COOKIE)
const freeLatte = createLine('free-latte', LATTE, { rewardId: 'drink' })
const freeCookie = createLine('free-cookie', COOKIE, { rewardId: 'treat' })
const soldOutCookie = { ...COOKIE, available: false }

function reviewLines(lines, { coinBalance = 0, entries = [LATTE, COOKIE] }) {
  return reviewBagLines(lines, {
    coinBalance,
    rewards: REWARDS,
    menuIndex: createMenuIndex(...entries),
  })
}

function listProblems(lines, context) {
  return reviewLines(lines, context).map(
    ({ problem }) => problem?.reason ?? null,
  )
}

describe('reviewBagLines', () => {
  test("uses today's price and reports the previous one", () => {
    const entries = [{ ...LATTE, priceCents: 500 }]
    expect(reviewLines([latte], { entries })).toMatchObject([
      {
        line: { id: 'latte', unitCents: 500 },
        previousUnitCents: 450,
        problem: null,
      },
    ])
  })

  test('keeps the saved copy of a removed item', () => {
    expect(reviewLines([latte], { entries: [] })).toMatchObject([
      { line: latte, problem: { reason: 'itemRemoved' } },
    ])
  })

  test('covers rewards in bag order', () => {
    expect(listProblems([freeCookie, freeLatte], { coinBalance: 200 })).toEqual(
      [null, 'rewardUncovered'],
    )
  })

  test('an uncovered reward leaves the coins for a later one', () => {
    expect(listProblems([freeCookie, freeLatte], { coinBalance: 120 })).toEqual(
      ['rewardUncovered', null],
    )
  })

  test('does not cover a third reward', () => {
    const lines = [freeLatte, freeLatte, freeLatte]
    expect(listProblems(lines, { coinBalance: 900 })).toEqual([
      null,
      null,
      'rewardLimitReached',
    ])
  })

  test('does not charge for a reward that became ineligible', () => {
    const entries = [{ ...LATTE, rewardClass: 'none' }]
    expect(
      reviewLines([freeLatte], { coinBalance: 100, entries }),
    ).toMatchObject([
      { line: { unitCents: 0 }, problem: { reason: 'rewardIneligible' } },
    ])
  })

  test('offers only what the balance covers after the rewards in the bag', () => {
    const lines = reviewLines([latte, cookie, freeLatte], { coinBalance: 220 })
    expect(lines.map(({ redeemableReward }) => redeemableReward)).toEqual([
      REWARDS[0],
      null,
      null,
    ])
  })
})

describe('findUnavailableLines', () => {
  test('finds items that are not served or are sold out', () => {
    expect(
      findUnavailableLines([latte, cookie], createMenuIndex(soldOutCookie)),
    ).toEqual([latte, cookie])
  })

  test('ignores a line that only lacks an option', () => {
    expect(
      findUnavailableLines([latte], createMenuIndex({ ...LATTE, groups: [] })),
    ).toEqual([])
  })
})

describe('findCheckoutBlocker', () => {
  const location = {
    isOpen: true,
    accepting: true,
    modes: ['pickup', 'dineIn'],
  }
  const state = {
    lines: [{ problem: null }],
    location,
    mode: 'pickup',
    tableNumber: null,
    isOnline: true,
    isChecked: true,
  }

  test.each([
    [null, { mode: 'dineIn', tableNumber: 7 }],
    ['empty', { lines: [] }],
    ['offline', { isOnline: false, isChecked: false }],
    ['unchecked', { isChecked: false }],
    ['closed', { location: { ...location, isOpen: false } }],
    ['closed', { location: { ...location, accepting: false } }],
    ['lineProblem', { lines: [{ problem: { reason: 'itemSoldOut' } }] }],
    ['modeUnavailable', { mode: 'downstairs' }],
    ['tableRequired', { mode: 'dineIn' }],
  ])('returns %s for %j', (expectedBlocker, changes) => {
    expect(findCheckoutBlocker({ ...state, ...changes })).toBe(expectedBlocker)
  })
})

describe('fulfilmentFormSchema', () => {
  function parseForm(mode, tableNumber) {
    return fulfilmentFormSchema.safeParse({
      locationId: 'alder',
      mode,
      tableNumber,
    })
  }

  test.each(['7', ' 07 ', '７'])('reads the table %j as 7', (text) => {
    expect(parseForm('dineIn', text).data.tableNumber).toBe(7)
  })

  test.each(['', '0', '100', '-1', '7.5', 'seven'])(
    'refuses the table %j',
    (text) => {
      expect(parseForm('dineIn', text).error.issues[0].message).toBe(
        'Enter a table number from 1 to 99.',
      )
    },
  )

  test('discards the table for another mode', () => {
    expect(parseForm('pickup', '7').data.tableNumber).toBeNull()
  })
})
