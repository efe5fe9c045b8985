import type { Page } from '@second-steep/domain/contracts/common'
import type {
  HistoryQuery,
  Usuals,
} from '@second-steep/domain/contracts/history'
import type { Order } from '@second-steep/domain/contracts/order'

import { apiClient } from './client'

export async function fetchOrder(orderId: string) {
  const path = `/orders/${encodeURIComponent(orderId)}`
  return (await apiClient.get<Order>(path)).data
}

export async function fetchOrderPage(params: HistoryQuery) {
  return (await apiClient.get<Page<Order>>('/orders', { params })).data
}

export async function fetchUsuals() {
  return (await apiClient.get<Usuals>('/me/usuals')).data
}
