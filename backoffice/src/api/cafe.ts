import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useQuery } from '@tanstack/react-query'

import { fetchJson } from './client'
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
    // `isOpen` changes with the clock, which sends no live message.
    refetchInterval: 60_000,
  })
}
