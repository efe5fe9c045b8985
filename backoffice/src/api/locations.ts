import type { StaffLocation } from '@second-steep/domain/contracts/staff/catalog'
import { useQuery } from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { useCatalogMutation } from './catalog-mutation'
import { api, fetchJson } from './client'
import { CATALOG_KEY } from './query-client'

// `isOpen` changes with the clock, which sends no live message.
export const OPENING_STATE_REFETCH_MS = 60_000

export function useStaffLocationsQuery() {
  return useQuery({
    queryKey: [...CATALOG_KEY, 'locations'],
    queryFn: () => fetchJson<StaffLocation[]>('/staff/locations'),
    refetchInterval: OPENING_STATE_REFETCH_MS,
  })
}

export function useSetAccepting(locationId: string) {
  const path = `/staff/locations/${locationId}`
  return useCatalogMutation({
    mutationFn: (accepting: boolean) => api.patch(path, { accepting }),
    scope: { id: path },
    onError: showErrorToast,
  })
}
