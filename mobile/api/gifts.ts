import type { Page } from '@second-steep/domain/contracts/common'
import type { Gift, GiftRequest } from '@second-steep/domain/contracts/gift'

import { apiClient } from './client'

export async function sendGift(request: GiftRequest, idempotencyKey: string) {
  const headers = { 'Idempotency-Key': idempotencyKey }
  return (await apiClient.post<Gift>('/gifts', request, { headers })).data
}

export async function fetchGiftPage(cursor: string | undefined) {
  return (await apiClient.get<Page<Gift>>('/gifts', { params: { cursor } }))
    .data
}

export async function fetchUnseenGifts() {
  return (await apiClient.get<Gift[]>('/gifts/unseen')).data
}

export async function markGiftSeen(giftId: string) {
  await apiClient.post(`/gifts/${giftId}/seen`)
}
