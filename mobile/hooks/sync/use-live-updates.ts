import type { LiveMessage } from '@second-steep/domain/live'
import {
  focusManager,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { create } from 'zustand'

import { resolveApiUrl } from '@/api/client'
import { queryKeys } from '@/api/query-keys'
import { probeApi } from '@/lib/connectivity'
import { openLiveConnection } from '@/lib/live-connection'
import { useSessionStore } from '@/stores/session.store'

const STALE_KEYS: Record<LiveMessage['type'], QueryKey[]> = {
  heartbeat: [],
  resync: [queryKeys.catalog, queryKeys.member],
  catalog: [queryKeys.catalog],
  order: [queryKeys.orders],
  account: [
    queryKeys.user,
    queryKeys.ledger,
    queryKeys.cards,
    queryKeys.gifts,
    queryKeys.referrals,
  ],
}

export const useIsLive = create<boolean>(() => false)

const subscribeToFocus = (listener: () => void) =>
  focusManager.subscribe(listener)

async function refetchQueries(queryClient: QueryClient, queryKey: QueryKey) {
  // Invalidation joins a query's first fetch, which may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined)
  await queryClient.invalidateQueries({ queryKey })
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query),
  })
}

/** Refetches what the server reports as changed, while in the foreground. */
export function useLiveUpdates() {
  const queryClient = useQueryClient()
  const token = useSessionStore((state) => state.token)
  const isForeground = useSyncExternalStore(subscribeToFocus, () =>
    focusManager.isFocused(),
  )

  useEffect(() => {
    if (!isForeground) return
    const closeConnection = openLiveConnection({
      url: resolveApiUrl('/live').replace(/^http/, 'ws'),
      token,
      onMessage({ type }) {
        useIsLive.setState(true)
        // A newer server may send a type that this version does not know.
        for (const queryKey of STALE_KEYS[type] ?? []) {
          void refetchQueries(queryClient, queryKey)
        }
      },
      onDisconnect() {
        useIsLive.setState(false)
        probeApi()
      },
    })
    return () => {
      closeConnection()
      useIsLive.setState(false)
    }
  }, [queryClient, token, isForeground])
}
