import type { StaffMenu } from '@second-steep/domain/contracts/staff/catalog'
import {
  listActiveItems,
  omitArchived,
} from '@second-steep/domain/location-menu'
import type { MenuIndex } from '@second-steep/domain/menu-index'
import { foldText } from '@second-steep/domain/text'

interface StockFilter {
  searchText: string
  isSoldOutOnly: boolean
}

function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldText(text)
  return foldText(searchText)
    .split(/\s+/)
    .every((word) => foldedText.includes(word))
}

export function filterItems(
  menu: StaffMenu,
  menuIndex: MenuIndex,
  { searchText, isSoldOutOnly }: StockFilter,
) {
  return listActiveItems(menu)
    .filter(
      ({ id }) => !isSoldOutOnly || menuIndex.get(id)?.available === false,
    )
    .filter(({ name, category }) =>
      matchesSearch(`${name} ${category}`, searchText),
    )
}

export function filterOptions(
  menu: StaffMenu,
  locationId: string,
  { searchText, isSoldOutOnly }: StockFilter,
) {
  return omitArchived(menu.modifierGroups)
    .flatMap(({ name: groupName, options }) =>
      options.map((option) => ({ ...option, groupName })),
    )
    .filter(
      ({ soldOutLocationIds }) =>
        !isSoldOutOnly || soldOutLocationIds.includes(locationId),
    )
    .filter(({ name, groupName }) =>
      matchesSearch(`${name} ${groupName}`, searchText),
    )
}
