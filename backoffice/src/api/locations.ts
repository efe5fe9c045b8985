import type { StaffLocation } from '@second-steep/domain/contracts/staff/catalog'
import type { LocationInput } from '@second-steep/domain/contracts/staff/location-input'
import { useQuery } from '@tanstack/react-query'

import { useCatalogMutation } from './catalog-mutation'
import { api, fetchJson } from './client'
import { CATALOG_KEY } from './query-client'

const OPENING_STATE_REFETCH_MS = 60_000

export function useStaffLocationsQuery() {
  return useQuery({
    queryKey: [...CATALOG_KEY, 'locations'],
    queryFn: () => fetchJson<StaffLocation[]>('/staff/locations'),
    refetchInterval: OPENING_STATE_REFETCH_MS,
  })
}

export function useSaveLocation(id: string | undefined) {
  return useCatalogMutation({
    mutationFn: (location: LocationInput) =>
      id
        ? api.patch(`/staff/locations/${id}`, location)
        : api.post('/staff/locations', location),
  })
}
