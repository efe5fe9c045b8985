import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getSelectionKey } from '../../src/bag'
import { buildMenuIndex } from '../../src/menu-index'
import { priceLine } from '../../src/pricing'
import {
  createItem,
  createOption,
  createOrderLine,
  createPlan,
} from './fixtures'

const RUN_OPTIONS = { seed: 20270108, numRuns: 500 }
const ITEM_IDS = ['latte', 'matcha', 'brownie']
const OPTION_IDS_BY_GROUP = {
  milk: ['whole', 'oat'],
  extras: ['shot', 'syrup'],
}

const availability = fc.constantFrom(true, true, true, false)

/** Generates a subset of `ids`, each built by `createRecord` with `fields`. */
function generateRecords(ids, createRecord, fields) {
  return fc
    .subarray(ids, { minLength: 1 })
    .chain((keptIds) =>
      fc.tuple(
        ...keptIds.map((id) =>
          fc.record(fields).map((values) => createRecord(id, values)),
        ),
      ),
    )
}

function generateGroup([id, optionIds]) {
  return fc
    .record({
      required: fc.boolean(),
      maxSelect: fc.integer({ min: 1, max: 2 }),
      options: generateRecords(optionIds, createOption, {
        available: availability,
        priceDeltaCents: fc.nat(200),
      }),
    })
    .map((group) => ({
      ...group,
      id,
      name: id,
      maxSelect: group.required ? 1 : group.maxSelect,
    }))
}

const menus = fc.record({
  items: generateRecords(ITEM_IDS, createItem, {
    available: availability,
    priceCents: fc.nat(2000),
    modifierGroupIds: fc.subarray(Object.keys(OPTION_IDS_BY_GROUP)),
  }),
  modifierGroups: fc.tuple(
    ...Object.entries(OPTION_IDS_BY_GROUP).map(generateGroup),
  ),
})

const orders = fc.array(
  fc
    .record({
      itemId: fc.constantFrom(...ITEM_IDS),
      qty: fc.integer({ min: 1, max: 20 }),
      optionIds: fc.subarray(Object.values(OPTION_IDS_BY_GROUP).flat(), {
        maxLength: 2,
      }),
      request: fc.constantFrom(null, 'extra hot'),
    })
    .map((fields) => createOrderLine(fields.itemId, fields)),
  { maxLength: 12 },
)

function assertForEveryPlan(assertPlan) {
  fc.assert(
    fc.property(orders, menus, (orderLines, menu) => {
      assertPlan({ orderLines, menu, plan: createPlan(orderLines, menu) })
    }),
    RUN_OPTIONS,
  )
}

function listUnits(lines) {
  return lines
    .flatMap((line) => Array(line.qty).fill(getSelectionKey(line)))
    .sort()
}

test('each line is either added or named, exactly once', () => {
  assertForEveryPlan(({ orderLines, plan }) => {
    const reportedIds = [...plan.added, ...plan.skipped].map(
      ({ line }) => line.id,
    )
    expect(reportedIds.sort()).toEqual(orderLines.map(({ id }) => id).sort())
  })
})

test("the server's pricing accepts every added line at the price shown", () => {
  assertForEveryPlan(({ menu, plan }) => {
    for (const line of plan.bagLines) {
      expect(priceLine(line, buildMenuIndex(menu), [])).toMatchObject({
        ok: true,
        line: { unitCents: line.unitCents },
      })
    }
  })
})

test('the bag holds exactly the units of the added lines', () => {
  assertForEveryPlan(({ plan }) => {
    expect(listUnits(plan.bagLines)).toEqual(
      listUnits(plan.added.map(({ line }) => line)),
    )
  })
})
