import type { SavedCard } from '@second-steep/domain/contracts/saved-card'

import { apiClient } from './client'

export async function fetchSavedCards() {
  return (await apiClient.get<SavedCard[]>('/me/cards')).data
}

export async function deleteSavedCard(cardId: string) {
  await apiClient.delete(`/me/cards/${cardId}`)
}
