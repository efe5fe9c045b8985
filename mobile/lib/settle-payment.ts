import type { Order } from '@second-steep/domain/contracts/order'
import { subtractOrderedLines } from '@second-steep/domain/ordered-lines'
import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import { useBagStore } from '@/stores/bag.store'
import { savePaymentAttempt, useCheckoutStore } from '@/stores/checkout.store'

async function recordPaidOrder(queryClient: QueryClient, order: Order) {
  queryClient.setQueryData([...queryKeys.order, order.id], order)
  useCheckoutStore.setState({ placedOrderId: order.id, failure: null })
  await useBagStore.setState(({ lines }) => ({
    lines: subtractOrderedLines(lines, order.lines),
    tableNumber: null,
  }))
}

/** Ends the member's attempt, unless `order` still awaits its payment. */
export async function settlePayment(
  queryClient: QueryClient,
  userId: string,
  order: Order,
): Promise<void> {
  if (order.status === 'pendingPayment') return

  if (order.paidAt) {
    await recordPaidOrder(queryClient, order)
  } else {
    const message = order.cancelReason ?? ''
    useCheckoutStore.setState({ failure: { kind: 'notConfirmed', message } })
  }
  // Last, so that a crash cannot leave paid lines in the bag without their key.
  await savePaymentAttempt(userId, undefined)
  void queryClient.invalidateQueries({ queryKey: queryKeys.member })
}
