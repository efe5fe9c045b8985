// zod is not used here, because this module runs before the first screen.
import {
  array,
  boolean,
  enums,
  integer,
  is,
  min,
  nullable,
  refine,
  size,
  string,
  type,
  unknown,
} from 'superstruct'

import type { Bag, BagLine } from './bag'
import { MODES } from './fulfilment'
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES, MAX_TABLE_NUMBER } from './limits'

const centsStruct = min(integer(), 0)
const tableNumberStruct = size(integer(), 1, MAX_TABLE_NUMBER)

const lineStruct = refine(
  type({
    id: string(),
    itemId: string(),
    qty: size(integer(), 1, MAX_LINE_QUANTITY),
    optionIds: array(string()),
    request: nullable(string()),
    unitCents: centsStruct,
    isReward: boolean(),
    rewardId: nullable(string()),
    name: string(),
    thumbnailUrl: nullable(string()),
    options: array(
      type({ id: string(), name: string(), priceDeltaCents: centsStruct }),
    ),
  }),
  'rewardLine',
  ({ isReward, rewardId, qty }) =>
    isReward ? Boolean(rewardId) && qty === 1 : rewardId === null,
)

const bagStruct = type({
  locationId: unknown(),
  mode: unknown(),
  tableNumber: unknown(),
  lines: unknown(),
})

function restoreLines(savedLines: unknown): BagLine[] {
  if (!is(savedLines, array())) return []
  const intactLines = savedLines.filter((line) => is(line, lineStruct))
  const linesById = new Map(intactLines.map((line) => [line.id, line]))
  return [...linesById.values()].slice(0, MAX_ORDER_LINES)
}

/** Keeps each intact field and line of `saved`, and defaults the rest. */
export function restoreSavedBag(saved: unknown): Bag {
  const { locationId, mode, tableNumber, lines } = is(saved, bagStruct)
    ? saved
    : {}
  return {
    locationId: is(locationId, string()) ? locationId : null,
    mode: is(mode, enums(MODES)) ? mode : 'pickup',
    tableNumber: is(tableNumber, tableNumberStruct) ? tableNumber : null,
    lines: restoreLines(lines),
  }
}
