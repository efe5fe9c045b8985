import type { Page } from '@second-steep/domain/contracts/common'
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'

import { useIsSignedIn } from '@/stores/session.store'

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>) {
  return pages.flatMap((page) => page.items)
}

/** One of the member's paged lists. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    enabled: useIsSignedIn(),
  })
}

/** After a failed page, only the Retry button requests it again. */
export async function loadNextPage(query: PagedQuery<unknown>) {
  if (!query.hasNextPage || query.isFetchNextPageError) return
  // A query runs one fetch at a time, and cancelling a refetch loses new items.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false })
  await query.fetchNextPage({ cancelRefetch: false })
}
