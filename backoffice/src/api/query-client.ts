import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query'

import { getRefusal } from './client'

export const SESSION_KEY = ['session']
/** Key prefixes that the live connection invalidates. */
export const CATALOG_KEY = ['catalog']
export const ORDERS_KEY = ['orders']

function clearExpiredSession(error: unknown): void {
  if (getRefusal(error)?.code !== 'notSignedIn') return
  queryClient.setQueryData(SESSION_KEY, { staff: null })
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0],
  })
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: clearExpiredSession }),
  mutationCache: new MutationCache({ onError: clearExpiredSession }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && !getRefusal(error),
    },
    // The default mode queues an offline mutation and sends it on reconnect.
    mutations: { networkMode: 'always' },
  },
})
