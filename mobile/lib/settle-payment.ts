import type { Order } from '@second-steep/domain/contracts/order'
import type { User } from '@second-steep/domain/contracts/user'
import { subtractOrderedLines } from '@second-steep/domain/ordered-lines'
import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import { useBagStore } from '@/stores/bag.store'
import { savePaymentAttempt, useCheckoutStore } from '@/stores/checkout.store'

function publishOutcome(queryClient: QueryClient, order: Order) {
  if (order.paidAt) {
    queryClient.setQueryData([...queryKeys.order, order.id], order)
    useCheckoutStore.setState({ placedOrderId: order.id, failure: null })
  } else {
    const message = order.cancelReason ?? ''
    useCheckoutStore.setState({ failure: { kind: 'notConfirmed', message } })
  }
}

/** Resolves once storage holds the remaining lines. */
async function removeOrderedLines(order: Order) {
  await useBagStore.setState(({ lines }) => ({
    lines: subtractOrderedLines(lines, order.lines),
    tableNumber: null,
    unavailableLines: [],
    isLocationReplaced: false,
  }))
}

/** Ends the member's attempt, unless `order` still awaits its payment. */
export async function settlePayment(
  queryClient: QueryClient,
  userId: string,
  order: Order,
): Promise<void> {
  if (order.status === 'pendingPayment') return

  // The member may have signed out while the request was in flight.
  const currentUser = queryClient.getQueryData<User>(queryKeys.user)
  if (currentUser?.id === userId) publishOutcome(queryClient, order)
  if (order.paidAt) await removeOrderedLines(order)
  // Last, so that a crash cannot leave paid lines in the bag without their key.
  await savePaymentAttempt(userId, undefined)
  void queryClient.invalidateQueries({ queryKey: queryKeys.member })
}
