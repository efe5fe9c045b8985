import type { Menu, MenuItem, ModifierGroup } from './contracts/menu'

/** A menu item with its modifier groups resolved, in display order. */
export interface MenuEntry extends MenuItem {
  groups: ModifierGroup[]
}

/** One location's menu entries by item id, in menu order. */
export type MenuIndex = ReadonlyMap<string, MenuEntry>

export function buildMenuIndex(menu: Menu): MenuIndex {
  const groupsById = new Map(
    menu.modifierGroups.map((group) => [group.id, group]),
  )
  return new Map(
    menu.items.map((item) => {
      const groups = item.modifierGroupIds.flatMap(
        (groupId) => groupsById.get(groupId) ?? [],
      )
      return [item.id, { ...item, groups }]
    }),
  )
}
