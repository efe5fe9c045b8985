import type { Page } from '@second-steep/domain/contracts/common'
import type { Order } from '@second-steep/domain/contracts/order'
import { isActiveStatus } from '@second-steep/domain/order-status'
import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query'

import { fetchOrder, fetchOrderPage, fetchUsuals } from '@/api/orders'
import { queryKeys } from '@/api/query-keys'
import { useIsSignedIn } from '@/stores/session.store'

/** Finds the newest copy of an order in the lists that are kept offline. */
function findListedOrder(queryClient: QueryClient, orderId: string) {
  const active = queryClient.getQueryState<Order[]>(queryKeys.activeOrders)
  const history = queryClient.getQueryState<InfiniteData<Page<Order>>>(
    queryKeys.history,
  )
  const lists = [
    { orders: active?.data, updatedAt: active?.dataUpdatedAt ?? 0 },
    {
      orders: history?.data?.pages.flatMap((page) => page.items),
      updatedAt: history?.dataUpdatedAt ?? 0,
    },
  ]
  return lists
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map(({ orders, updatedAt }) => ({
      order: orders?.find(({ id }) => id === orderId),
      updatedAt,
    }))
    .find(({ order }) => order)
}

/** Paints from a cached list at once, so an order also opens offline. */
export function useOrderDetail(orderId: string, pollIntervalMs?: number) {
  const queryClient = useQueryClient()
  return useQuery({
    queryKey: [...queryKeys.order, orderId],
    queryFn: () => fetchOrder(orderId),
    enabled: useIsSignedIn(),
    staleTime: 0,
    refetchInterval: ({ state: { data: order } }) =>
      order && isActiveStatus(order.status) && pollIntervalMs,
    initialData: () => findListedOrder(queryClient, orderId)?.order,
    initialDataUpdatedAt: () =>
      findListedOrder(queryClient, orderId)?.updatedAt,
  })
}

export function useActiveOrders(pollIntervalMs?: number) {
  return useQuery({
    queryKey: queryKeys.activeOrders,
    queryFn: async () => (await fetchOrderPage({ status: 'active' })).items,
    enabled: useIsSignedIn(),
    refetchOnWindowFocus: 'always',
    refetchInterval: ({ state: { data: orders = [] } }) =>
      orders.length > 0 && pollIntervalMs,
  })
}

export function useUsuals() {
  return useQuery({
    queryKey: queryKeys.usuals,
    queryFn: fetchUsuals,
    enabled: useIsSignedIn(),
  })
}
