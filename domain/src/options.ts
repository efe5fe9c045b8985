import type { ModifierGroup, ModifierOption } from './contracts/menu'
import { type Allergen, ALLERGENS } from './menu-attributes'
import type { MenuEntry } from './menu-index'

export type OptionProblem =
  | { reason: 'optionRemoved'; optionId: string }
  | { reason: 'optionSoldOut'; optionId: string; optionName: string }
  | { reason: 'choiceRequired'; groupId: string; groupName: string }
  | { reason: 'tooManyOptions'; groupId: string; groupName: string }

/** An item is sold out when one of its required groups has no option left. */
export function hasExhaustedRequiredGroup(groups: ModifierGroup[]): boolean {
  return groups.some(
    (group) =>
      group.required && !group.options.some((option) => option.available),
  )
}

/** A required group whose first option is sold out has no default. */
export function getDefaultOptionIds(entry: MenuEntry): string[] {
  return entry.groups.flatMap(({ required, options: [firstOption] }) =>
    required && firstOption?.available ? [firstOption.id] : [],
  )
}

/** Returns the entry's options listed in `optionIds`, in menu order. */
export function getSelectedOptions(
  entry: MenuEntry,
  optionIds: readonly string[],
): ModifierOption[] {
  return entry.groups.flatMap((group) =>
    group.options.filter((option) => optionIds.includes(option.id)),
  )
}

export function getSelectionLimit(group: ModifierGroup): number {
  return group.required ? 1 : group.maxSelect
}

function countSelectedOptions(
  group: ModifierGroup,
  optionIds: readonly string[],
): number {
  return group.options.filter(({ id }) => optionIds.includes(id)).length
}

/** A single-choice group is never full, since a new choice replaces the old. */
export function isGroupFull(
  group: ModifierGroup,
  optionIds: readonly string[],
): boolean {
  const limit = getSelectionLimit(group)
  return limit > 1 && countSelectedOptions(group, optionIds) >= limit
}

/** Returns `optionIds` after a press on `optionId`, an option of `group`. */
export function toggleOption(
  group: ModifierGroup,
  optionIds: string[],
  optionId: string,
): string[] {
  if (!group.required && optionIds.includes(optionId)) {
    return optionIds.filter((id) => id !== optionId)
  }
  if (getSelectionLimit(group) === 1) {
    const groupOptionIds = group.options.map(({ id }) => id)
    return [...optionIds.filter((id) => !groupOptionIds.includes(id)), optionId]
  }
  return isGroupFull(group, optionIds) ? optionIds : [...optionIds, optionId]
}

/** The allergens of the item together with those of its selected options. */
export function listAllergens(
  entry: MenuEntry,
  optionIds: readonly string[],
): Allergen[] {
  const sources = [entry, ...getSelectedOptions(entry, optionIds)]
  return ALLERGENS.filter((allergen) =>
    sources.some(({ allergens }) => allergens.includes(allergen)),
  )
}

export function findOptionProblem(
  entry: MenuEntry,
  optionIds: readonly string[],
): OptionProblem | null {
  const selectedOptions = getSelectedOptions(entry, optionIds)
  for (const optionId of optionIds) {
    const option = selectedOptions.find(({ id }) => id === optionId)
    if (!option) return { reason: 'optionRemoved', optionId }
    if (!option.available) {
      return { reason: 'optionSoldOut', optionId, optionName: option.name }
    }
  }
  for (const group of entry.groups) {
    const selectedCount = countSelectedOptions(group, optionIds)
    const subject = { groupId: group.id, groupName: group.name }
    if (group.required && selectedCount === 0) {
      return { reason: 'choiceRequired', ...subject }
    }
    if (selectedCount > getSelectionLimit(group)) {
      return { reason: 'tooManyOptions', ...subject }
    }
  }
  return null
}
