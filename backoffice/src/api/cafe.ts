import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { useMutation, useQuery } from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { api, fetchJson } from './client'
import { CATALOG_KEY, queryClient } from './query-client'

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

export function useSetAccepting(locationId: string) {
  return useMutation({
    mutationFn: (accepting: boolean) =>
      api.patch(`/staff/locations/${locationId}`, { accepting }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CATALOG_KEY }),
    onError: showErrorToast,
  })
}
