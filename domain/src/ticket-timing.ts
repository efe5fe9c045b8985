import type { Order } from './contracts/order'
import { MAX_PREP_MINUTES } from './limits'

const MS_PER_MINUTE = 60_000
/** An order that nobody has accepted is late after this long. */
const ACCEPT_TARGET_MINUTES = 3

type TicketTimes = Pick<Order, 'status' | 'paidAt' | 'readyAt' | 'prepMinutes'>

export function getWaitedMinutes(
  { paidAt }: TicketTimes,
  nowMs: number,
): number {
  if (!paidAt) return 0
  return Math.max(0, Math.floor((nowMs - Date.parse(paidAt)) / MS_PER_MINUTE))
}

/** Minutes until `readyAt`, rounded up; negative once it is a minute past. */
export function getRemainingMinutes(
  { readyAt, prepMinutes }: TicketTimes,
  nowMs: number,
): number {
  if (!readyAt || !prepMinutes) return 0
  // A client's estimate of the server's clock lags by the network latency.
  return Math.min(
    prepMinutes,
    Math.ceil((Date.parse(readyAt) - nowMs) / MS_PER_MINUTE),
  )
}

export function isTicketLate(order: TicketTimes, nowMs: number): boolean {
  if (order.status === 'paid')
    return getWaitedMinutes(order, nowMs) >= ACCEPT_TARGET_MINUTES
  return order.status === 'preparing' && getRemainingMinutes(order, nowMs) <= 0
}

/** The `prepMinutes`, counted from now, that adds `extraMinutes` to the wait. */
export function extendPrepMinutes(
  order: TicketTimes,
  extraMinutes: number,
  nowMs: number,
): number {
  const remainingMinutes = Math.max(0, getRemainingMinutes(order, nowMs))
  return Math.min(MAX_PREP_MINUTES, remainingMinutes + extraMinutes)
}
