import type { Order } from '@second-steep/domain/contracts/order'
import { getRemainingSeconds } from '@second-steep/domain/countdown'
import type { OrderStatus } from '@second-steep/domain/order-status'

import { useClockValue } from '@/hooks/use-clock-value'

export type OrderPhase = OrderStatus | 'almostReady'

export function useRemainingSeconds(order: Order): number {
  return useClockValue((nowMs) => getRemainingSeconds(order, nowMs))
}

/** Re-renders when the countdown reaches zero, and not on each tick. */
export function useOrderPhase(order: Order): OrderPhase {
  const isPreparing = order.status === 'preparing'
  const isOverdue = useClockValue(
    (nowMs) => getRemainingSeconds(order, nowMs) === 0,
    isPreparing,
  )
  return isPreparing && isOverdue ? 'almostReady' : order.status
}
