import type { Page } from '@second-steep/domain/contracts/common'
import type {
  NewStaffAccount,
  PasswordReset,
  StaffAccount,
  StaffAccountUpdate,
} from '@second-steep/domain/contracts/staff/account'
import type { AuditEntry } from '@second-steep/domain/contracts/staff/audit-log'
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query'

import { api, fetchJson } from './client'
import { useIdempotencyHeaders } from './idempotency'
import { queryClient } from './query-client'

const ACCOUNTS_KEY = ['staffAccounts']

async function invalidateAccounts(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: ACCOUNTS_KEY })
}

export function useStaffAccountsQuery() {
  return useQuery({
    queryKey: ACCOUNTS_KEY,
    queryFn: () => fetchJson<StaffAccount[]>('/staff/accounts'),
  })
}

export function useAddStaffAccount() {
  const headers = useIdempotencyHeaders()
  return useMutation({
    mutationFn: (account: NewStaffAccount) =>
      api.post('/staff/accounts', account, { headers }),
    onSuccess: invalidateAccounts,
    // The account can exist although its response was lost.
    onError: () => void invalidateAccounts(),
  })
}

export function useUpdateStaffAccount(staffId: string) {
  return useMutation({
    mutationFn: (update: StaffAccountUpdate) =>
      api.patch(`/staff/accounts/${staffId}`, update),
    onSuccess: invalidateAccounts,
  })
}

export function useResetPassword(staffId: string) {
  return useMutation({
    mutationFn: (reset: PasswordReset) =>
      api.put(`/staff/accounts/${staffId}/password`, reset),
  })
}

export function useAuditLogQuery(staffId: string | undefined) {
  return useInfiniteQuery({
    queryKey: ['auditLog', staffId],
    queryFn: ({ pageParam: cursor }) =>
      fetchJson<Page<AuditEntry>>('/staff/audit-log', { staffId, cursor }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  })
}
