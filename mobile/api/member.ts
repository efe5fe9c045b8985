import type { PassLink } from '@second-steep/domain/contracts/pass'
import type { ReferralSummary } from '@second-steep/domain/contracts/referral'
import type { User, UserUpdate } from '@second-steep/domain/contracts/user'

import { apiClient } from './client'

export async function fetchMember() {
  return (await apiClient.get<User>('/me')).data
}

export async function updateMember(update: UserUpdate) {
  return (await apiClient.patch<User>('/me', update)).data
}

export async function deleteMember() {
  await apiClient.delete('/me')
}

export async function fetchReferralSummary() {
  return (await apiClient.get<ReferralSummary>('/me/referrals')).data
}

export async function createPassLink() {
  return (await apiClient.post<PassLink>('/me/pass-link')).data
}
