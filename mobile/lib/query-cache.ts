import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  type InfiniteData,
  matchQuery,
  type Query,
  QueryClient,
} from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClient,
} from '@tanstack/react-query-persist-client'

import { toApiProblem } from '@/api/problem'
import { queryKeys } from '@/api/query-keys'

/** Increment when the shape of a persisted response changes. */
const CACHE_FORMAT_VERSION = '1'

const PERSISTED_KEYS = [
  queryKeys.catalog,
  queryKeys.user,
  queryKeys.ledger,
  queryKeys.activeOrders,
  queryKeys.history,
  queryKeys.usuals,
  queryKeys.referrals,
]

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) =>
          failureCount === 0 && toApiProblem(error).kind === 'unexpected',
      },
      // The default mode would queue an offline payment and send it later.
      mutations: { networkMode: 'always' },
    },
  })
  for (const queryKey of PERSISTED_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity })
  }
  return queryClient
}

// Tests data, not status: a failed refetch must not evict the offline menu.
function shouldDehydrateQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    PERSISTED_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  )
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data
}

function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  }
}

// An AxiosError serializes its request headers, including the session token.
function serializeWithoutErrors(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }))
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

/** Restores PERSISTED_KEYS from storage, then saves them on every change. */
export function persistQueryCache(queryClient: QueryClient): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'second-steep.query-cache',
      serialize: serializeWithoutErrors,
    }),
    maxAge: Infinity,
    buster: CACHE_FORMAT_VERSION,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: keepFirstPage },
  })
  return restored
}
