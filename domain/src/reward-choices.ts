import type { Usuals } from './contracts/history'
import type { ModifierOption } from './contracts/menu'
import type { RewardClass } from './menu-attributes'
import type { MenuEntry, MenuIndex } from './menu-index'
import {
  findOptionProblem,
  getDefaultOptionIds,
  getSelectedOptions,
} from './options'
import { calculateUnitCents } from './pricing'

/** An item that a reward covers, with the options that one tap would add. */
export interface RewardChoice {
  entry: MenuEntry
  isUsual: boolean
  options: ModifierOption[]
  /** The price of `options`, which a reward does not cover. */
  extrasCents: number
  status: 'ready' | 'needsOptions' | 'soldOut'
}

function createChoice(
  entry: MenuEntry,
  usualOptionIds: string[] | undefined,
): RewardChoice {
  const isUsual = usualOptionIds !== undefined
  const optionIds = usualOptionIds ?? getDefaultOptionIds(entry)
  // An unavailable option is dropped, and never replaced by a default.
  const options = getSelectedOptions(entry, optionIds).filter(
    (option) => option.available,
  )
  const extrasCents = calculateUnitCents(
    entry,
    options.map(({ id }) => id),
    true,
  )
  const choice = { entry, isUsual, options, extrasCents }

  if (!entry.available) return { ...choice, status: 'soldOut' }
  const hasPaidDefault = !isUsual && extrasCents > 0
  if (hasPaidDefault || findOptionProblem(entry, optionIds)) {
    return { ...choice, status: 'needsOptions' }
  }
  return { ...choice, status: 'ready' }
}

/** Lists usual items first, then the rest in menu order, and sold-out items last. */
export function listRewardChoices(
  rewardClass: RewardClass,
  menuIndex: MenuIndex,
  usualItems: Usuals['items'],
): RewardChoice[] {
  const usualOptionIds = new Map(
    usualItems.map(({ itemId, optionIds }) => [itemId, optionIds]),
  )
  const itemIds = new Set([...usualOptionIds.keys(), ...menuIndex.keys()])
  const choices = [...itemIds]
    .flatMap((itemId) => menuIndex.get(itemId) ?? [])
    .filter((entry) => entry.rewardClass === rewardClass)
    .map((entry) => createChoice(entry, usualOptionIds.get(entry.id)))
  return [
    ...choices.filter(({ status }) => status !== 'soldOut'),
    ...choices.filter(({ status }) => status === 'soldOut'),
  ]
}
