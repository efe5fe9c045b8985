import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { Menu } from '@second-steep/domain/contracts/menu'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { queryOptions, skipToken } from '@tanstack/react-query'

import { apiClient } from './client'
import { queryKeys } from './query-keys'

export async function fetchCafe() {
  return (await apiClient.get<Cafe>('/cafe')).data
}

export async function fetchLocations() {
  return (await apiClient.get<CafeLocation[]>('/locations')).data
}

async function fetchMenu(locationId: string) {
  return (await apiClient.get<Menu>('/menu', { params: { locationId } })).data
}

export function getMenuQuery(locationId: string | null) {
  return queryOptions({
    queryKey: [...queryKeys.menu, locationId],
    queryFn: locationId ? () => fetchMenu(locationId) : skipToken,
  })
}

export async function fetchRewards() {
  return (await apiClient.get<Reward[]>('/rewards')).data
}
