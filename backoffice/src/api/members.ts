import type {
  Adjustment,
  CounterMember,
  TillCredit,
  TillPurchase,
} from '@second-steep/domain/contracts/staff/counter'
import { useMutation, useQuery } from '@tanstack/react-query'

import { api, fetchJson } from './client'
import { useIdempotencyHeaders } from './idempotency'
import { ORDERS_KEY, queryClient } from './query-client'

// A member's open orders and balance change with every order event.
const MEMBER_KEY = [...ORDERS_KEY, 'member']

function invalidateMembers(): void {
  void queryClient.invalidateQueries({ queryKey: MEMBER_KEY })
}

export function useMemberLookup() {
  return useMutation({
    mutationFn: (text: string) =>
      fetchJson<CounterMember>('/staff/member-lookup', { text }),
    onSuccess: (member) =>
      queryClient.setQueryData([...MEMBER_KEY, member.id], member),
  })
}

export function useMemberQuery(memberId: string) {
  return useQuery({
    queryKey: [...MEMBER_KEY, memberId],
    queryFn: () => fetchJson<CounterMember>(`/staff/members/${memberId}`),
  })
}

export function useCreditPurchase(memberId: string) {
  return useMutation({
    mutationFn: (purchase: TillPurchase) =>
      api.post<TillCredit>(`/staff/members/${memberId}/purchases`, purchase),
    onSettled: invalidateMembers,
  })
}

export function useAdjustCoins(memberId: string) {
  const headers = useIdempotencyHeaders()
  return useMutation({
    mutationFn: (adjustment: Adjustment) =>
      api.post(`/staff/members/${memberId}/adjustments`, adjustment, {
        headers,
      }),
    onSettled: invalidateMembers,
  })
}
