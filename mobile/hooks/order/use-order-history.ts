import type { HistoryQuery } from '@second-steep/domain/contracts/history'

import { fetchOrderPage } from '@/api/orders'
import { queryKeys } from '@/api/query-keys'
import { usePagedQuery } from '@/hooks/use-paged-query'

export type HistoryFilter = Omit<HistoryQuery, 'cursor'>

export function isHistoryFiltered({ status, search }: HistoryFilter): boolean {
  return Boolean(status ?? search)
}

export function useOrderHistory(filter: HistoryFilter) {
  // Only the unfiltered history is kept for offline use.
  const queryKey = isHistoryFiltered(filter)
    ? [...queryKeys.filteredHistory, filter]
    : queryKeys.history
  return usePagedQuery(queryKey, (cursor) =>
    fetchOrderPage({ ...filter, cursor }),
  )
}
