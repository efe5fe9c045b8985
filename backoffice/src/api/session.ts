import type {
  StaffCredentials,
  StaffSession,
} from '@second-steep/domain/contracts/staff/account'
import { useMutation, useQuery } from '@tanstack/react-query'

import { showErrorToast } from '../lib/error-toast'
import { api, fetchJson } from './client'
import { clearSession, queryClient, SESSION_KEY } from './query-client'

export function useSessionQuery() {
  return useQuery({
    queryKey: SESSION_KEY,
    queryFn: () => fetchJson<StaffSession>('/staff/session'),
  })
}

export function useSignIn() {
  return useMutation({
    mutationFn: (credentials: StaffCredentials) =>
      api.post<StaffSession>('/staff/session', credentials),
    onSuccess: ({ data }) => queryClient.setQueryData(SESSION_KEY, data),
  })
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => api.delete('/staff/session'),
    onSuccess: clearSession,
    onError: showErrorToast,
  })
}
