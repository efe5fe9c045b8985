import type { ModifierOption } from './contracts/menu'
import type { Reward } from './contracts/reward'
import type { MenuEntry, MenuIndex } from './menu-index'
import { calculateTaxCents } from './money'
import {
  findOptionProblem,
  getSelectedOptions,
  type OptionProblem,
} from './options'

/** What a customer chose for one line; the menu supplies everything else. */
export interface LineSelection {
  itemId: string
  qty: number
  optionIds: string[]
  request?: string | null
  rewardId?: string | null
}

export type LineProblem =
  | OptionProblem
  | { reason: 'itemRemoved' }
  | { reason: 'itemSoldOut' }
  | { reason: 'rewardIneligible' }

export interface PricedLine {
  entry: MenuEntry
  options: ModifierOption[]
  qty: number
  request: string | null
  reward: Reward | null
  unitCents: number
}

export type LinePricing =
  { ok: true; line: PricedLine } | { ok: false; problem: LineProblem }

export interface OrderTotals {
  subtotalCents: number
  taxCents: number
  tipCents: number
  totalCents: number
}

/** A reward waives the item's price; option deltas are always charged. */
export function calculateUnitCents(
  entry: MenuEntry,
  optionIds: readonly string[],
  isReward: boolean,
): number {
  return getSelectedOptions(entry, optionIds).reduce(
    (sum, option) => sum + option.priceDeltaCents,
    isReward ? 0 : entry.priceCents,
  )
}

export function priceLine(
  selection: LineSelection,
  menuIndex: MenuIndex,
  rewards: readonly Reward[],
): LinePricing {
  const entry = menuIndex.get(selection.itemId)
  if (!entry) return { ok: false, problem: { reason: 'itemRemoved' } }
  return priceEntry(entry, selection, rewards)
}

export function priceEntry(
  entry: MenuEntry,
  selection: Omit<LineSelection, 'itemId'>,
  rewards: readonly Reward[],
): LinePricing {
  if (!entry.available) return { ok: false, problem: { reason: 'itemSoldOut' } }

  const problem = findOptionProblem(entry, selection.optionIds)
  if (problem) return { ok: false, problem }

  const reward = rewards.find(({ id }) => id === selection.rewardId) ?? null
  if (selection.rewardId && reward?.rewardClass !== entry.rewardClass) {
    return { ok: false, problem: { reason: 'rewardIneligible' } }
  }

  return {
    ok: true,
    line: {
      entry,
      options: getSelectedOptions(entry, selection.optionIds),
      qty: selection.qty,
      request: selection.request?.trim() || null,
      reward,
      unitCents: calculateUnitCents(entry, selection.optionIds, !!reward),
    },
  }
}

export function calculateSubtotalCents(
  lines: readonly { qty: number; unitCents: number }[],
): number {
  return lines.reduce((sum, line) => sum + line.qty * line.unitCents, 0)
}

export function calculateOrderTotals(
  lines: readonly { qty: number; unitCents: number }[],
  taxRate: string,
  tipCents: number,
): OrderTotals {
  const subtotalCents = calculateSubtotalCents(lines)
  const taxCents = calculateTaxCents(subtotalCents, taxRate)
  const totalCents = subtotalCents + taxCents + tipCents
  return { subtotalCents, taxCents, tipCents, totalCents }
}
