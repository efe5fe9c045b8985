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

export function omitArchived<Row extends { isArchived: boolean }>(
  records: Row[],
): Row[] {
  return records.filter(({ isArchived }) => !isArchived)
}

/** Omits archived items and the items of archived categories. */
export function listActiveItems({ categories, items }: StaffMenu): StaffItem[] {
  const categoryIds = new Set(omitArchived(categories).map(({ id }) => id))
  return omitArchived(items).filter((item) => categoryIds.has(item.categoryId))
}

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
  const activeItems = listActiveItems(staffMenu)
  const modifierGroups = omitArchived(staffMenu.modifierGroups).map((group) =>
    buildGroup(group, locationId),
  )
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
