import type { ModifierGroup, ModifierOption } from './contracts/menu'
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
    const selectedCount = group.options.filter((option) =>
      optionIds.includes(option.id),
    ).length
    const subject = { groupId: group.id, groupName: group.name }
    if (group.required && selectedCount === 0) {
      return { reason: 'choiceRequired', ...subject }
    }
    if (selectedCount > (group.required ? 1 : group.maxSelect)) {
      return { reason: 'tooManyOptions', ...subject }
    }
  }
  return null
}
