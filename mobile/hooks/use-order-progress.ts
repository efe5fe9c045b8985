import type { Order } from '@second-steep/domain/contracts/order'
import { getRemainingSeconds } from '@second-steep/domain/countdown'
import type { OrderStatus } from '@second-steep/domain/order-status'
import { useSyncExternalStore } from 'react'

import { getServerNowMs } from '@/lib/server-clock'

const CLOCK_SAMPLE_INTERVAL_MS = 250

export type OrderPhase = OrderStatus | 'almostReady'

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_SAMPLE_INTERVAL_MS)
  return () => clearInterval(timer)
}

const skipSubscription = () => () => undefined

/** Re-renders only when the value that `select` returns changes. */
function useCountdownValue<Value>(
  order: Order,
  select: (remainingSeconds: number) => Value,
): Value {
  return useSyncExternalStore(
    order.status === 'preparing' ? subscribeToClock : skipSubscription,
    () => select(getRemainingSeconds(order, getServerNowMs())),
  )
}

export function useRemainingSeconds(order: Order): number {
  return useCountdownValue(order, (seconds) => seconds)
}

export function useOrderPhase(order: Order): OrderPhase {
  const isOverdue = useCountdownValue(order, (seconds) => seconds === 0)
  return order.status === 'preparing' && isOverdue
    ? 'almostReady'
    : order.status
}
