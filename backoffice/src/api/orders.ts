import type { Page } from '@second-steep/domain/contracts/common'
import type { Order } from '@second-steep/domain/contracts/order'
import type {
  OrderSearch,
  RefundSummary,
  StaffOrder,
} from '@second-steep/domain/contracts/staff/order-search'
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { api, fetchJson } from './client'
import { ORDERS_KEY, queryClient } from './query-client'

const BOARD_KEY = [...ORDERS_KEY, 'board']
// Covers the time that the live connection takes to notice an outage.
const BOARD_POLL_INTERVAL_MS = 15_000

export type OrderAction =
  | { type: 'prepare'; prepMinutes: number; expectedStatus: Order['status'] }
  | { type: 'ready' | 'complete' }
  | { type: 'cancel' | 'refund'; reason: string }

export function useBoardQuery(locationId: string | undefined) {
  return useQuery({
    queryKey: [...BOARD_KEY, locationId],
    queryFn: locationId
      ? () => fetchJson<StaffOrder[]>('/staff/board', { locationId })
      : skipToken,
    refetchInterval: BOARD_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  })
}

export function useOrderSearchQuery(search: OrderSearch) {
  return useInfiniteQuery({
    queryKey: [...ORDERS_KEY, 'search', search],
    queryFn: ({ pageParam: cursor }) =>
      fetchJson<Page<StaffOrder>>('/staff/orders', { ...search, cursor }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  })
}

export function useFailedRefundCount(): number {
  const { data: summary } = useQuery({
    queryKey: [...ORDERS_KEY, 'refundSummary'],
    queryFn: () => fetchJson<RefundSummary>('/staff/refund-summary'),
  })
  return summary?.failedCount ?? 0
}

export function useOrderQuery(orderId: string) {
  return useQuery({
    queryKey: [...ORDERS_KEY, 'detail', orderId],
    queryFn: () => fetchJson<StaffOrder>(`/staff/orders/${orderId}`),
  })
}

export function useOrderAction(orderId: string) {
  return useMutation({
    mutationFn: ({ type, ...body }: OrderAction) =>
      api.post<Order>(`/staff/orders/${orderId}/${type}`, body),
    onSuccess: ({ data: updatedOrder }) => {
      queryClient.setQueriesData<StaffOrder[]>(
        { queryKey: BOARD_KEY },
        (orders) =>
          orders?.map((order) =>
            order.id === orderId ? { ...order, ...updatedOrder } : order,
          ),
      )
    },
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: ORDERS_KEY })
    },
  })
}

/** For a one-tap button; a failure shows even after the button unmounts. */
export function useQuickOrderAction(orderId: string) {
  const { mutateAsync, isPending } = useOrderAction(orderId)
  const submitAction = (action: OrderAction) =>
    mutateAsync(action).catch(showErrorToast)
  return { submitAction, isPending }
}
