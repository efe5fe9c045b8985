import { addBagLine, type Bag, type BagLine, createLineDraft } from './bag'
import type { CafeLocation } from './contracts/location'
import type { Menu } from './contracts/menu'
import type { Order, OrderLine } from './contracts/order'
import type { Mode } from './fulfilment'
import { buildMenuIndex, type MenuEntry } from './menu-index'
import { type LineProblem, priceLine } from './pricing'

interface AddedLine {
  line: OrderLine
  /** What one unit cost on the day, had it not been a reward. */
  previousUnitCents: number
  unitCents: number
}

export interface SkippedLine {
  line: OrderLine
  problem: LineProblem | { reason: 'notServedHere' } | { reason: 'bagFull' }
  /** The choices that still hold, when only an option is the problem. */
  keptOptionIds: string[] | null
}

export interface ReorderPlan {
  /** The whole bag after the reorder. */
  bagLines: BagLine[]
  added: AddedLine[]
  skipped: SkippedLine[]
}

/**
 * The location and mode that an empty bag takes from `order`. Null when the
 * bag keeps its own: it has lines, or the order's location is not listed.
 * The bag keeps its table when its location and mode do not change.
 */
export function getAdoptedFulfilment(
  order: Pick<Order, 'locationId' | 'mode'>,
  bag: Bag,
  locations: readonly Pick<CafeLocation, 'id' | 'modes'>[],
): { locationId: string; mode: Mode; tableNumber: number | null } | null {
  const modes = locations.find(({ id }) => id === order.locationId)?.modes ?? []
  const mode = modes.includes(order.mode) ? order.mode : modes[0]
  if (bag.lines.length > 0 || !mode) return null
  const isUnchanged = bag.locationId === order.locationId && bag.mode === mode
  return {
    locationId: order.locationId,
    mode,
    tableNumber: isUnchanged ? bag.tableNumber : null,
  }
}

function getKeptOptionIds(entry: MenuEntry, optionIds: string[]): string[] {
  return entry.groups.flatMap((group) => {
    const keptIds = group.options
      .filter((option) => option.available && optionIds.includes(option.id))
      .map((option) => option.id)
    return keptIds.length > group.maxSelect ? [] : keptIds
  })
}

function calculatePreviousUnitCents(line: OrderLine): number {
  return line.isReward ? line.unitCents + line.menuPriceCents : line.unitCents
}

/**
 * Adds `orderLines` to the bag at the prices of `menu`, reward lines as paid
 * ones. Every line is either added unchanged or skipped, never substituted.
 */
export function planReorder(input: {
  orderLines: readonly OrderLine[]
  bagLines: BagLine[]
  menu: Menu
  createId(): string
}): ReorderPlan {
  const menuIndex = buildMenuIndex(input.menu)
  const plan: ReorderPlan = { bagLines: input.bagLines, added: [], skipped: [] }

  for (const line of input.orderLines) {
    const pricing = priceLine({ ...line, rewardId: null }, menuIndex, [])
    if (!pricing.ok) {
      const entry = menuIndex.get(line.itemId)
      plan.skipped.push({
        line,
        problem: input.menu.otherLocationItemIds.includes(line.itemId)
          ? { reason: 'notServedHere' }
          : pricing.problem,
        keptOptionIds: entry?.available
          ? getKeptOptionIds(entry, line.optionIds)
          : null,
      })
      continue
    }

    const draft = createLineDraft(pricing.line)
    const bagLines = addBagLine(plan.bagLines, draft, input.createId)
    if (!bagLines) {
      plan.skipped.push({
        line,
        problem: { reason: 'bagFull' },
        keptOptionIds: null,
      })
      continue
    }

    plan.bagLines = bagLines
    plan.added.push({
      line,
      previousUnitCents: calculatePreviousUnitCents(line),
      unitCents: draft.unitCents,
    })
  }
  return plan
}
