import type { HistoryQuery } from '@second-steep/domain/contracts/history'
import { useInfiniteQuery } from '@tanstack/react-query'

import { fetchOrderPage } from '@/api/orders'
import { queryKeys } from '@/api/query-keys'

export type HistoryFilter = Omit<HistoryQuery, 'cursor'>

export function isHistoryFiltered({ status, search }: HistoryFilter): boolean {
  return Boolean(status ?? search)
}

export function useOrderHistory(filter: HistoryFilter) {
  return useInfiniteQuery({
    // Only the unfiltered history is kept for offline use.
    queryKey: isHistoryFiltered(filter)
      ? [...queryKeys.filteredHistory, filter]
      : queryKeys.history,
    queryFn: ({ pageParam }) =>
      fetchOrderPage({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  })
}
