import type { UseInfiniteQueryResult } from '@tanstack/react-query'

import { Button } from './button'

export function LoadMoreButton({ query }: { query: UseInfiniteQueryResult }) {
  if (!query.hasNextPage) return null
  return (
    <Button
      variant="surface"
      className="self-center"
      isLoading={query.isFetchingNextPage}
      onClick={() => query.fetchNextPage()}
    >
      {query.isFetchNextPageError ? "That didn't load. Try again" : 'Show more'}
    </Button>
  )
}
