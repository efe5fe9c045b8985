import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useQuery } from '@tanstack/react-query'

import { fetchJson } from './client'
import { OPENING_STATE_REFETCH_MS } from './locations'
import { CATALOG_KEY } from './query-client'

async function fetchCafe() {
  const [cafe, locations] = await Promise.all([
    fetchJson<Cafe>('/cafe'),
    fetchJson<CafeLocation[]>('/locations'),
  ])
  return { cafe, locations }
}

export function useCafeQuery() {
  return useQuery({
    queryKey: [...CATALOG_KEY, 'cafe'],
    queryFn: fetchCafe,
    refetchInterval: OPENING_STATE_REFETCH_MS,
  })
}
