import type { Mode } from './fulfilment'
import { MAX_LINE_QUANTITY, MAX_ORDER_LINES } from './limits'
import type { LineSelection, PricedLine } from './pricing'

export interface BagLine {
  id: string
  itemId: string
  qty: number
  optionIds: string[]
  request: string | null
  unitCents: number
  isReward: boolean
  rewardId: string | null
  /** Copied from the menu, so a line can be named after its item is removed. */
  name: string
  thumbnailUrl: string | null
  options: { id: string; name: string; priceDeltaCents: number }[]
}

export type BagLineDraft = Omit<BagLine, 'id'>

export interface Bag {
  /** Null until the locations first load. */
  locationId: string | null
  mode: Mode
  tableNumber: number | null
  lines: BagLine[]
}

export function createLineDraft(line: PricedLine): BagLineDraft {
  return {
    itemId: line.entry.id,
    qty: line.reward ? 1 : line.qty,
    optionIds: line.options.map((option) => option.id),
    request: line.request,
    unitCents: line.unitCents,
    isReward: line.reward !== null,
    rewardId: line.reward?.id ?? null,
    name: line.entry.name,
    thumbnailUrl: line.entry.thumbnailUrl,
    options: line.options.map(({ id, name, priceDeltaCents }) => ({
      id,
      name,
      priceDeltaCents,
    })),
  }
}

/** Equal for selections with the same item, options and request. */
export function getSelectionKey(selection: Omit<LineSelection, 'qty'>): string {
  return JSON.stringify([
    selection.itemId,
    [...selection.optionIds].sort(),
    selection.request ?? null,
  ])
}

export function countBagItems(lines: readonly { qty: number }[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0)
}

/**
 * Merges `draft` into matching paid lines up to MAX_LINE_QUANTITY and appends
 * the remainder. Returns null when that would exceed MAX_ORDER_LINES.
 */
export function addBagLine(
  lines: readonly BagLine[],
  draft: BagLineDraft,
  createId: () => string,
): BagLine[] | null {
  const draftKey = getSelectionKey(draft)
  const nextLines: BagLine[] = []
  let remainingQty = draft.qty

  for (const line of lines) {
    const canMerge =
      !line.isReward && !draft.isReward && getSelectionKey(line) === draftKey
    const mergedQty = canMerge
      ? Math.min(remainingQty, MAX_LINE_QUANTITY - line.qty)
      : 0
    remainingQty -= mergedQty
    nextLines.push(
      mergedQty > 0 ? { ...line, qty: line.qty + mergedQty } : line,
    )
  }
  if (remainingQty > 0) {
    nextLines.push({ ...draft, id: createId(), qty: remainingQty })
  }
  return nextLines.length > MAX_ORDER_LINES ? null : nextLines
}

/** Like addBagLine, but a line that does not merge is placed at `index`. */
export function insertBagLine(
  lines: readonly BagLine[],
  line: BagLine,
  index: number,
): BagLine[] | null {
  const nextLines = addBagLine(lines, line, () => line.id)
  if (!nextLines) return null
  const appendedLines = nextLines.splice(lines.length)
  nextLines.splice(index, 0, ...appendedLines)
  return nextLines
}

/**
 * Replaces the line `lineId` in position, or adds `draft` if there is no such
 * line. A reward covers one unit, so the line's other units stay as they are.
 */
export function replaceBagLine(
  lines: readonly BagLine[],
  lineId: string,
  draft: BagLineDraft,
  createId: () => string,
): BagLine[] | null {
  const index = lines.findIndex(({ id }) => id === lineId)
  const replacedLine = lines[index]
  if (!replacedLine) return addBagLine(lines, draft, createId)

  if (draft.isReward && replacedLine.qty > 1) {
    const paidLines = setLineQuantity(lines, lineId, replacedLine.qty - 1)
    return insertBagLine(paidLines, { ...draft, id: createId() }, index + 1)
  }
  const otherLines = lines.filter(({ id }) => id !== lineId)
  return insertBagLine(otherLines, { ...draft, id: lineId }, index)
}

/** Maps any number, NaN included, to an integer from 1 to MAX_LINE_QUANTITY. */
export function clampQuantity(qty: number): number {
  return Math.min(MAX_LINE_QUANTITY, Math.max(1, Math.trunc(qty) || 1))
}

export function setLineQuantity(
  lines: readonly BagLine[],
  lineId: string,
  qty: number,
): BagLine[] {
  return lines.map((line) =>
    line.id === lineId ? { ...line, qty: clampQuantity(qty) } : line,
  )
}
