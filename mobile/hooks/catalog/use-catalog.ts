import type { Menu } from '@second-steep/domain/contracts/menu'
import { buildMenuIndex, type MenuIndex } from '@second-steep/domain/menu-index'
import { useQuery } from '@tanstack/react-query'

import { fetchCafe, fetchRewards, getMenuQuery } from '@/api/catalog'
import { queryKeys } from '@/api/query-keys'
import { useBagStore } from '@/stores/bag.store'

import { useLocations } from './use-locations'

const menuIndexes = new WeakMap<Menu, MenuIndex>()

/** Builds the index once for each menu response. */
export function getMenuIndex(menu: Menu): MenuIndex {
  const menuIndex = menuIndexes.get(menu) ?? buildMenuIndex(menu)
  menuIndexes.set(menu, menuIndex)
  return menuIndex
}

/** The menu of the bag's location. Render from `menu`, not from `error`. */
export function useCurrentMenu() {
  const locationId = useBagStore((state) => state.locationId)
  const locationsQuery = useLocations()
  const menuQuery = useQuery(getMenuQuery(locationId))
  const { error, refetch } = locationId ? menuQuery : locationsQuery
  const menu = menuQuery.data
  return { menu, menuIndex: menu && getMenuIndex(menu), error, refetch }
}

export function useRewards() {
  return useQuery({ queryKey: queryKeys.rewards, queryFn: fetchRewards })
}

export function useCafe() {
  return useQuery({ queryKey: queryKeys.cafe, queryFn: fetchCafe })
}
