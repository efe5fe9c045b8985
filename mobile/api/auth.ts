import type {
  SignInResult,
  VerifyRequest,
} from '@second-steep/domain/contracts/auth'

import { apiClient } from './client'

export async function requestSignInCode(phone: string) {
  await apiClient.post('/auth/code', { phone })
}

export async function verifySignInCode(request: VerifyRequest) {
  return (await apiClient.post<SignInResult>('/auth/verify', request)).data
}

/** Takes `token`, because the local session ends before the request is sent. */
export async function revokeSession(token: string) {
  await apiClient.post('/auth/sign-out', undefined, {
    headers: { Authorization: `Bearer ${token}` },
    // 401 means that the session has already expired or been revoked.
    validateStatus: (status) => status === 204 || status === 401,
  })
}
