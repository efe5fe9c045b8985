import type { StaffMenu } from '@second-steep/domain/contracts/staff/catalog'
import type { RewardUpdate } from '@second-steep/domain/contracts/staff/menu-input'
import type { Picture } from '@second-steep/domain/contracts/staff/picture'
import { useQuery } from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { useCatalogMutation } from './catalog-mutation'
import { api, fetchJson } from './client'
import { CATALOG_KEY } from './query-client'

const UPLOAD_TIMEOUT_MS = 120_000

export interface AvailabilityTarget {
  locationId: string
  collection: 'items' | 'options'
  id: string
}

export function useStaffMenuQuery() {
  return useQuery({
    queryKey: [...CATALOG_KEY, 'menu'],
    queryFn: () => fetchJson<StaffMenu>('/staff/menu'),
  })
}

export function useSetAvailability({
  locationId,
  collection,
  id,
}: AvailabilityTarget) {
  const path = `/staff/locations/${locationId}/${collection}/${id}`
  return useCatalogMutation({
    mutationFn: (available: boolean) => api.put(path, { available }),
    // Repeated taps reach the server in the order they were made.
    scope: { id: path },
    onError: showErrorToast,
  })
}

/** Resolves to the id of the stored picture. */
export async function uploadPhoto(file: File): Promise<string> {
  const response = await api.postForm<Picture>(
    '/staff/pictures',
    { file },
    { timeout: UPLOAD_TIMEOUT_MS },
  )
  return response.data.id
}

export function useSaveReward(id: string) {
  return useCatalogMutation({
    mutationFn: (reward: RewardUpdate) =>
      api.put(`/staff/rewards/${id}`, reward),
  })
}
