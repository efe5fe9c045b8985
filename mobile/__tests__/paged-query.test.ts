import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query'

import { loadNextPage } from '@/hooks/use-paged-query'

test('reaching the end during a refetch keeps the refetched page and adds the next', async () => {
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['orders'],
    queryFn: async ({ pageParam }) => `fresh page ${pageParam}`,
    initialData: { pages: ['stale page 0'], pageParams: [0] },
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
    gcTime: Infinity,
  })
  void observer.refetch()
  observer.updateResult()

  await loadNextPage(observer.getCurrentResult())

  expect(observer.getCurrentResult().data.pages).toEqual([
    'fresh page 0',
    'fresh page 1',
  ])
})
