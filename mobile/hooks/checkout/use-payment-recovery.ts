import type { Order } from '@second-steep/domain/contracts/order'
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { fetchOrderByKey } from '@/api/checkout'
import { queryKeys } from '@/api/query-keys'
import { useMember } from '@/hooks/member/use-member'
import { settlePayment } from '@/lib/settle-payment'
import { clearCheckoutFailure, useCheckoutStore } from '@/stores/checkout.store'

const LOOKUP_INTERVAL_MS = 3000

/** How long a request without an order is polled for. Its key is kept longer. */
const MISSING_ORDER_WINDOW_MS = 10 * 60_000

interface Lookup {
  data: Order | null | undefined
  dataUpdatedAt: number
}

/** `checking` blocks Pay; `notReceived` allows it, with the same key. */
type AttemptStatus = 'none' | 'checking' | 'notReceived'

/** Looks up the member's stored attempt. It never sends a payment. */
export function usePaymentAttempt() {
  const userId = useMember().data?.id
  const attempt = useCheckoutStore(({ attempts, isSubmitting }) =>
    userId && !isSubmitting ? attempts[userId] : undefined,
  )

  function getStatus({ data, dataUpdatedAt }: Lookup): AttemptStatus {
    if (!attempt) return 'none'
    if (data !== null) return 'checking'
    const ageMs = dataUpdatedAt - attempt.submittedAtMs
    return ageMs < MISSING_ORDER_WINDOW_MS ? 'notReceived' : 'none'
  }

  const lookup = useQuery({
    queryKey: [...queryKeys.orderByKey, attempt],
    queryFn: attempt
      ? () => fetchOrderByKey(attempt.idempotencyKey)
      : skipToken,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      getStatus(state) === 'none' ? false : LOOKUP_INTERVAL_MS,
  })
  return { status: getStatus(lookup), order: lookup.data }
}

/** Settles the stored attempt when its outcome is known. Mount it once. */
export function usePaymentRecovery() {
  const queryClient = useQueryClient()
  const userId = useMember().data?.id
  const { order } = usePaymentAttempt()

  useEffect(() => {
    if (userId && order) void settlePayment(queryClient, userId, order)
  }, [queryClient, userId, order])

  // A failure belongs to the member who paid.
  useEffect(() => clearCheckoutFailure, [userId])
}
