import type { ServerContext } from '../context'
import { cancelOrder, completeOrder, withLockedOrder } from './order-actions'

export const PAYMENT_TIMEOUT_REASON = "We couldn't confirm your payment"
const ACCEPTANCE_TIMEOUT_REASON = "The cafe didn't accept your order in time"

/** Does nothing unless the order's status is past its deadline. */
export function expireOrder(
  context: ServerContext,
  orderId: string,
): Promise<void> {
  return withLockedOrder(context, orderId, async (locked) => {
    const { status, statusExpiresAt } = locked.order
    if (!statusExpiresAt || statusExpiresAt > locked.now) return
    if (status === 'pendingPayment')
      await cancelOrder(locked, PAYMENT_TIMEOUT_REASON)
    if (status === 'paid') await cancelOrder(locked, ACCEPTANCE_TIMEOUT_REASON)
    if (status === 'ready') await completeOrder(locked)
  })
}

export async function expireOrders(context: ServerContext): Promise<void> {
  const dueOrders = await context.database
    .selectFrom('orders')
    .select('id')
    .where('statusExpiresAt', '<=', context.clock.now())
    .execute()
  for (const { id } of dueOrders) await expireOrder(context, id)
}
