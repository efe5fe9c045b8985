import type { OrderRequest } from '@second-steep/domain/contracts/checkout'
import type { Order } from '@second-steep/domain/contracts/order'

import { apiClient } from './client'
import { toApiProblem } from './problem'

export async function postOrder(request: OrderRequest, idempotencyKey: string) {
  const headers = { 'Idempotency-Key': idempotencyKey }
  return (await apiClient.post<Order>('/orders', request, { headers })).data
}

/** Null is not a definite outcome: the request may still be in flight. */
export async function fetchOrderByKey(idempotencyKey: string) {
  try {
    return (await apiClient.get<Order>(`/orders/by-key/${idempotencyKey}`)).data
  } catch (error) {
    const problem = toApiProblem(error)
    if (problem.kind === 'refused' && problem.code === 'notFound') return null
    throw error
  }
}

export async function postOrderCancellation(orderId: string) {
  return (await apiClient.post<Order>(`/orders/${orderId}/cancel`)).data
}
