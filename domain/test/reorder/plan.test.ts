import { describe, expect, test } from 'vitest'

import { getAdoptedFulfilment } from '../../src/reorder'
import {
  createItem,
  createOption,
  createOrderLine,
  createPlan,
} from './fixtures'

const PLAIN_MENU = { items: [createItem('latte'), createItem('cookie')] }
const OAT_LATTE = createOrderLine('latte', { optionIds: ['oat', 'shot'] })

function createLatteMenu(milkOptions) {
  return {
    items: [createItem('latte', { modifierGroupIds: ['milk', 'extras'] })],
    modifierGroups: [
      {
        id: 'milk',
        name: 'Milk',
        required: true,
        maxSelect: 1,
        options: milkOptions,
      },
      {
        id: 'extras',
        name: 'Extras',
        required: false,
        maxSelect: 1,
        options: [createOption('shot')],
      },
    ],
  }
}

describe('added lines', () => {
  test('keep their options, request and quantity', () => {
    const line = { ...OAT_LATTE, qty: 3, request: 'no nuts 🥜' }
    const plan = createPlan(
      [line],
      createLatteMenu([createOption('whole'), createOption('oat')]),
    )
    expect(plan.bagLines).toMatchObject([
      { optionIds: ['oat', 'shot'], qty: 3, request: 'no nuts 🥜' },
    ])
  })

  test("take today's price and report the previous one", () => {
    const plan = createPlan([createOrderLine('latte')], {
      items: [createItem('latte', { priceCents: 500 })],
    })
    expect(plan.added).toMatchObject([
      { previousUnitCents: 450, unitCents: 500 },
    ])
  })

  test('turn a reward into a paid line', () => {
    const rewardLine = createOrderLine('latte', {
      isReward: true,
      rewardId: 'drink',
      unitCents: 0,
    })
    expect(createPlan([rewardLine], PLAIN_MENU).bagLines).toMatchObject([
      { isReward: false, rewardId: null, unitCents: 450 },
    ])
  })

  test('join the lines already in the bag', () => {
    const { bagLines } = createPlan(
      [createOrderLine('cookie'), createOrderLine('latte')],
      PLAIN_MENU,
    )
    expect(
      createPlan([createOrderLine('latte')], PLAIN_MENU, bagLines).bagLines,
    ).toMatchObject([
      { itemId: 'cookie', qty: 1 },
      { itemId: 'latte', qty: 2 },
    ])
  })
})

describe('skipped lines', () => {
  test('a sold-out brownie is named while the latte is added', () => {
    const plan = createPlan(
      [createOrderLine('latte'), createOrderLine('brownie')],
      {
        items: [
          createItem('latte'),
          createItem('brownie', { available: false }),
        ],
      },
    )
    expect(plan).toMatchObject({
      bagLines: [{ itemId: 'latte' }],
      skipped: [
        {
          line: { name: 'brownie' },
          problem: { reason: 'itemSoldOut' },
          keptOptionIds: null,
        },
      ],
    })
  })

  test.each([
    ['itemRemoved', []],
    ['notServedHere', ['latte']],
  ])(
    'an absent item is reported as %s',
    (expectedReason, otherLocationItemIds) => {
      const plan = createPlan([createOrderLine('latte')], {
        items: [],
        otherLocationItemIds,
      })
      expect(plan.skipped[0].problem.reason).toBe(expectedReason)
    },
  )

  test('removed oat milk never turns into dairy', () => {
    expect(
      createPlan([OAT_LATTE], createLatteMenu([createOption('whole')])),
    ).toMatchObject({
      bagLines: [],
      skipped: [{ problem: { reason: 'optionRemoved', optionId: 'oat' } }],
    })
  })

  test('a sold-out option keeps the other choices for "Choose again"', () => {
    const menu = createLatteMenu([
      createOption('whole'),
      createOption('oat', { available: false }),
    ])
    expect(createPlan([OAT_LATTE], menu).skipped[0].keptOptionIds).toEqual([
      'shot',
    ])
  })

  test('a newly required group is not filled with its default', () => {
    const plan = createPlan(
      [createOrderLine('latte')],
      createLatteMenu([createOption('whole')]),
    )
    expect(plan.skipped[0].problem.reason).toBe('choiceRequired')
  })

  test('a line that does not fit a bag of 50 lines is named', () => {
    const orderLines = Array.from({ length: 51 }, (_, index) =>
      createOrderLine('latte', { request: `cup ${index}` }),
    )
    expect(createPlan(orderLines, PLAIN_MENU).skipped).toMatchObject([
      { line: { request: 'cup 50' }, problem: { reason: 'bagFull' } },
    ])
  })
})

describe('getAdoptedFulfilment', () => {
  const locations = [{ id: 'canal', modes: ['pickup', 'dineIn'] }]
  const emptyBag = {
    locationId: 'alder',
    mode: 'dineIn',
    tableNumber: 3,
    lines: [],
  }

  test("an empty bag takes the order's location and mode, without its table", () => {
    const order = { locationId: 'canal', mode: 'dineIn', tableNumber: 7 }
    expect(getAdoptedFulfilment(order, emptyBag, locations)).toEqual({
      locationId: 'canal',
      mode: 'dineIn',
      tableNumber: null,
    })
  })

  test('an empty bag keeps its table when the location and mode match', () => {
    const order = { locationId: 'canal', mode: 'dineIn', tableNumber: 7 }
    const bag = { ...emptyBag, locationId: 'canal' }
    expect(getAdoptedFulfilment(order, bag, locations).tableNumber).toBe(3)
  })

  test("a mode that is no longer offered becomes the location's first", () => {
    const order = { locationId: 'canal', mode: 'downstairs' }
    expect(getAdoptedFulfilment(order, emptyBag, locations).mode).toBe('pickup')
  })

  test('a bag with lines keeps its own location', () => {
    const order = { locationId: 'canal', mode: 'pickup' }
    const bag = { ...emptyBag, lines: [{ id: 'line' }] }
    expect(getAdoptedFulfilment(order, bag, locations)).toBeNull()
  })
})
