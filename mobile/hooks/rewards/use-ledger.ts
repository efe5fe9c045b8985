import type { Page } from '@second-steep/domain/contracts/common'
import type { LedgerEntry } from '@second-steep/domain/contracts/ledger'
import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query'

import { fetchLedgerPage } from '@/api/ledger'
import { queryKeys } from '@/api/query-keys'
import { useIsSignedIn } from '@/stores/session.store'

export const LEDGER_FILTERS = ['all', 'earned', 'spent'] as const
export type LedgerFilter = (typeof LEDGER_FILTERS)[number]

function flattenPages({ pages }: InfiniteData<Page<LedgerEntry>>) {
  return pages.flatMap((page) => page.items)
}

export function useLedger(filter: LedgerFilter) {
  return useInfiniteQuery({
    queryKey: [...queryKeys.ledger, filter],
    queryFn: ({ pageParam }) =>
      fetchLedgerPage({
        direction: filter === 'all' ? undefined : filter,
        cursor: pageParam || undefined,
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: useIsSignedIn(),
  })
}
