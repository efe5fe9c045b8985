import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useQuery } from '@tanstack/react-query'

import { fetchLocations } from '@/api/catalog'
import { queryKeys } from '@/api/query-keys'
import { useBagStore } from '@/stores/bag.store'

export function useLocations() {
  return useQuery({ queryKey: queryKeys.locations, queryFn: fetchLocations })
}

/** The bag's location; undefined until the locations first load. */
export function useCurrentLocation(): CafeLocation | undefined {
  const locationId = useBagStore((state) => state.locationId)
  return useLocations().data?.find(({ id }) => id === locationId)
}
