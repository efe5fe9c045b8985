import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { isTakingOrders, MODES } from '@second-steep/domain/fulfilment'
import { useEffect } from 'react'

import { getServerNowMs } from '@/api/server-clock'
import {
  useCafe,
  useCurrentMenu,
  useRewards,
} from '@/hooks/catalog/use-catalog'
import { useLocations } from '@/hooks/catalog/use-locations'
import { useBagStore } from '@/stores/bag.store'

const OPENING_CHANGE_MARGIN_MS = 1000

function selectDefaultLocation(locations: CafeLocation[]) {
  const location = locations.find(isTakingOrders) ?? locations[0]
  const mode = MODES.find((mode) => location?.modes.includes(mode))
  if (location && mode) useBagStore.getState().assignLocation(location.id, mode)
}

/**
 * Keeps the catalog cached for offline use and the bag at a listed location, and
 * refetches the locations when one opens or closes.
 */
export function CatalogSync() {
  const { data: locations, refetch } = useLocations()
  const locationId = useBagStore((state) => state.locationId)
  useCurrentMenu()
  useRewards()
  useCafe()

  useEffect(() => {
    if (locations && !locations.some(({ id }) => id === locationId))
      selectDefaultLocation(locations)
  }, [locations, locationId])

  useEffect(() => {
    if (!locations) return
    const changeTimes = locations.flatMap(({ nextChange }) =>
      nextChange ? [Date.parse(nextChange.at)] : [],
    )
    if (changeTimes.length === 0) return
    const delayMs = Math.max(0, Math.min(...changeTimes) - getServerNowMs())
    const timer = setTimeout(refetch, delayMs + OPENING_CHANGE_MARGIN_MS)
    return () => clearTimeout(timer)
  }, [locations, refetch])

  return null
}
