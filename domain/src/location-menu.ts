import {
  type Menu,
  type MenuItem,
  menuItemSchema,
  type ModifierGroup,
} from './contracts/menu'
import type {
  StaffItem,
  StaffMenu,
  StaffModifierGroup,
} from './contracts/staff/catalog'
import { hasExhaustedRequiredGroup } from './options'

function buildGroup(
  { id, name, required, maxSelect, options }: StaffModifierGroup,
  locationId: string,
): ModifierGroup {
  return {
    id,
    name,
    required,
    maxSelect,
    options: options.map(({ soldOutLocationIds, ...option }) => ({
      ...option,
      available: !soldOutLocationIds.includes(locationId),
    })),
  }
}

function buildItem(
  item: StaffItem,
  activeGroups: ModifierGroup[],
  locationId: string,
): MenuItem {
  const groups = activeGroups.filter(({ id }) =>
    item.modifierGroupIds.includes(id),
  )
  // Parsing strips the staff-only fields.
  return menuItemSchema.parse({
    ...item,
    modifierGroupIds: groups.map(({ id }) => id),
    available:
      !item.soldOutLocationIds.includes(locationId) &&
      !hasExhaustedRequiredGroup(groups),
  })
}

/** The menu that customers see at one location. */
export function buildLocationMenu(
  staffMenu: StaffMenu,
  locationId: string,
): Menu {
  const activeCategoryIds = new Set(
    staffMenu.categories
      .filter(({ isArchived }) => !isArchived)
      .map(({ id }) => id),
  )
  const activeItems = staffMenu.items.filter(
    (item) => !item.isArchived && activeCategoryIds.has(item.categoryId),
  )
  const modifierGroups = staffMenu.modifierGroups
    .filter(({ isArchived }) => !isArchived)
    .map((group) => buildGroup(group, locationId))
  const items = activeItems
    .filter(({ locationIds }) => locationIds.includes(locationId))
    .map((item) => buildItem(item, modifierGroups, locationId))

  return {
    categories: [...new Set(items.map(({ category }) => category))],
    items,
    modifierGroups,
    otherLocationItemIds: activeItems
      .filter(
        ({ locationIds }) =>
          locationIds.length > 0 && !locationIds.includes(locationId),
      )
      .map(({ id }) => id),
  }
}
