import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { Menu } from '@second-steep/domain/contracts/menu'
import type { Reward } from '@second-steep/domain/contracts/reward'

import { apiClient } from './client'

export async function fetchCafe() {
  return (await apiClient.get<Cafe>('/cafe')).data
}

export async function fetchLocations() {
  return (await apiClient.get<CafeLocation[]>('/locations')).data
}

export async function fetchMenu(locationId: string) {
  return (await apiClient.get<Menu>('/menu', { params: { locationId } })).data
}

export async function fetchRewards() {
  return (await apiClient.get<Reward[]>('/rewards')).data
}
