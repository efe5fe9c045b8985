import { useState } from 'react'

/** Props for RefreshControl or FlashList; background refetches show nothing. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)

  function onRefresh() {
    setRefreshing(true)
    void refetch().finally(() => setRefreshing(false))
  }

  return { refreshing, onRefresh }
}
