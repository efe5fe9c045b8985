import { randomUUID } from 'node:crypto'

import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  addBagLine,
  clampQuantity,
  countBagItems,
  insertBagLine,
  replaceBagLine,
} from '../../src/bag'
import { restoreSavedBag } from '../../src/saved-bag'
import { COOKIE, createLine, LATTE } from './menu-fixtures'

const latte = createLine('latte', LATTE)
const cookie = createLine('cookie', COOKIE)
const freeLatte = createLine('free', LATTE, { rewardId: 'drink' })
const fullBag = Array.from({ length: 50 }, (_, index) =>
  createLine(`line-${index}`, LATTE, { qty: 2, request: `Cup ${index}` }),
)

const listQuantities = (lines) => lines.map(({ qty }) => qty)

describe('addBagLine', () => {
  test('merges up to 20 and starts a new line with the rest', () => {
    const lines = addBagLine(
      [{ ...latte, qty: 18 }],
      { ...latte, qty: 5 },
      randomUUID,
    )
    expect(listQuantities(lines)).toEqual([20, 3])
  })

  test.each([
    { optionIds: ['oat'] },
    { request: 'Hot' },
    { rewardId: 'drink' },
  ])('keeps a line with %j separate', (selection) => {
    const draft = createLine('draft', LATTE, selection)
    expect(addBagLine([latte], draft, randomUUID)).toHaveLength(2)
  })

  test('never merges two rewards', () => {
    expect(addBagLine([freeLatte], freeLatte, randomUUID)).toHaveLength(2)
  })

  test('refuses a 51st line', () => {
    expect(addBagLine(fullBag, cookie, randomUUID)).toBeNull()
  })

  test('still merges into a full bag', () => {
    expect(addBagLine(fullBag, fullBag[0], randomUUID)[0].qty).toBe(4)
  })

  test('keeps every unit, in lines of at most 20', () => {
    const draft = fc
      .tuple(fc.constantFrom(latte, cookie), fc.integer({ min: 1, max: 20 }))
      .map(([line, qty]) => ({ ...line, qty }))
    fc.assert(
      fc.property(
        fc.array(draft, { minLength: 1, maxLength: 30 }),
        (drafts) => {
          const lines = drafts.reduce(
            (bagLines, next) => addBagLine(bagLines, next, randomUUID),
            [],
          )
          expect(countBagItems(lines)).toBe(countBagItems(drafts))
          expect(Math.max(...listQuantities(lines))).toBeLessThanOrEqual(20)
        },
      ),
      { seed: 41 },
    )
  })
})

describe('replaceBagLine', () => {
  test('keeps the id and the position', () => {
    const oatLatte = createLine('draft', LATTE, { optionIds: ['oat'] })
    expect(
      replaceBagLine([latte, cookie], 'latte', oatLatte, randomUUID),
    ).toEqual([{ ...oatLatte, id: 'latte' }, cookie])
  })

  test('a reward frees one unit of a line of three', () => {
    const lines = replaceBagLine(
      [{ ...latte, qty: 3 }, cookie],
      'latte',
      freeLatte,
      () => 'free',
    )
    expect(lines).toEqual([{ ...latte, qty: 2 }, freeLatte, cookie])
  })

  test('a reward turned into a paid line merges with its equal', () => {
    expect(
      replaceBagLine([latte, freeLatte], 'free', latte, randomUUID),
    ).toEqual([{ ...latte, qty: 2 }])
  })

  test('refuses to split a line in a full bag', () => {
    expect(replaceBagLine(fullBag, 'line-0', freeLatte, randomUUID)).toBeNull()
  })

  test('adds the draft when the line no longer exists', () => {
    expect(replaceBagLine([cookie], 'missing', latte, () => 'latte')).toEqual([
      cookie,
      latte,
    ])
  })
})

test('insertBagLine restores a removed line at its index', () => {
  expect(insertBagLine([latte, freeLatte], cookie, 1)).toEqual([
    latte,
    cookie,
    freeLatte,
  ])
})

test.each([
  [0, 1],
  [NaN, 1],
  [2.9, 2],
  [21, 20],
])('clampQuantity maps %d to %d', (qty, expectedQty) => {
  expect(clampQuantity(qty)).toBe(expectedQty)
})

describe('restoreSavedBag', () => {
  const bag = {
    locationId: 'alder',
    mode: 'dineIn',
    tableNumber: 7,
    lines: [latte, freeLatte],
  }

  test('restores an intact bag unchanged', () => {
    expect(restoreSavedBag(JSON.parse(JSON.stringify(bag)))).toEqual(bag)
  })

  test.each([
    { qty: 0 },
    { qty: 21 },
    { unitCents: '450' },
    { options: null },
    { isReward: true },
    { name: undefined },
  ])('drops only the line with %j', (damage) => {
    const lines = [{ ...latte, ...damage }, cookie]
    expect(restoreSavedBag({ ...bag, lines }).lines).toEqual([cookie])
  })

  test('keeps one line for a repeated id', () => {
    expect(restoreSavedBag({ lines: [latte, latte] }).lines).toEqual([latte])
  })

  test('resets a damaged mode and table, and keeps the lines', () => {
    expect(
      restoreSavedBag({ ...bag, mode: 'drone', tableNumber: 100 }),
    ).toEqual({ ...bag, mode: 'pickup', tableNumber: null })
  })

  test('restores arbitrary JSON as an empty bag', () => {
    const saved = fc.oneof(
      fc.jsonValue(),
      fc.record({ lines: fc.array(fc.jsonValue()) }),
    )
    fc.assert(
      fc.property(saved, (value) => {
        expect(restoreSavedBag(value).lines).toEqual([])
      }),
      { seed: 42 },
    )
  })
})
