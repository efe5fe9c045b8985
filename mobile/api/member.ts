import type { User, UserUpdate } from '@second-steep/domain/contracts/user'

import { apiClient } from './client'

export async function fetchMember() {
  return (await apiClient.get<User>('/me')).data
}

export async function updateMember(update: UserUpdate) {
  return (await apiClient.patch<User>('/me', update)).data
}
