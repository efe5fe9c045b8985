import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { isTakingOrders } from '@second-steep/domain/fulfilment'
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
  const { locationId, updateBag } = useBagStore.getState()
  if (locations.some(({ id }) => id === locationId)) return
  const location = locations.find(isTakingOrders) ?? locations[0]
  if (location) updateBag({ locationId: location.id, mode: 'pickup' })
}

/**
 * Keeps the catalog cached for offline use, gives a new bag its location, and
 * refetches the locations when one opens or closes.
 */
export function CatalogSync() {
  const { data: locations, refetch } = useLocations()
  useCurrentMenu()
  useRewards()
  useCafe()

  useEffect(() => {
    if (!locations) return
    selectDefaultLocation(locations)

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
