import { useMutation, type UseMutationOptions } from '@tanstack/react-query'

import { CATALOG_KEY, queryClient } from './query-client'

/** Stays pending until the catalog queries show the change. */
export function useCatalogMutation<Variables = void>(
  options: UseMutationOptions<unknown, Error, Variables>,
) {
  return useMutation({
    ...options,
    onSettled: (_data, error) => {
      // A refusal can mean that the cached catalog is stale, so it refetches too.
      const refetch = queryClient.invalidateQueries({ queryKey: CATALOG_KEY })
      return error ? undefined : refetch
    },
  })
}
