import type { PassLink } from '@second-steep/domain/contracts/pass'
import type { ReferralSummary } from '@second-steep/domain/contracts/referral'

import { apiClient } from './client'

export async function fetchReferralSummary() {
  return (await apiClient.get<ReferralSummary>('/me/referrals')).data
}

export async function createPassLink() {
  return (await apiClient.post<PassLink>('/me/pass-link')).data
}
