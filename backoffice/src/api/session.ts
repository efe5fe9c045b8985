import type {
  StaffCredentials,
  StaffSession,
} from '@second-steep/domain/contracts/staff/account'
import { useMutation, useQuery } from '@tanstack/react-query'

import { api, fetchJson } from './client'
import { queryClient, SESSION_KEY } from './query-client'

// Each read renews the session, so a tablet left on never reaches its expiry.
const RENEWAL_INTERVAL_MS = 3_600_000

export function useSessionQuery() {
  return useQuery({
    queryKey: SESSION_KEY,
    queryFn: () => fetchJson<StaffSession>('/staff/session'),
    refetchInterval: RENEWAL_INTERVAL_MS,
    refetchIntervalInBackground: true,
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
    // Discards all in-memory state of the session.
    onSuccess: () => window.location.reload(),
  })
}
