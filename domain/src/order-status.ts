export const ORDER_STATUSES = [
  'pendingPayment',
  'paid',
  'preparing',
  'ready',
  'completed',
  'cancelled',
] as const
export type OrderStatus = (typeof ORDER_STATUSES)[number]

/** The `cancelReason` of an order that its member cancelled. */
export const MEMBER_CANCEL_REASON = "At the customer's request"

// preparing -> preparing is a change of prepMinutes.
const NEXT_STATUSES: Record<OrderStatus, readonly OrderStatus[]> = {
  pendingPayment: ['paid', 'cancelled'],
  paid: ['preparing', 'cancelled'],
  preparing: ['preparing', 'ready', 'cancelled'],
  ready: ['completed'],
  completed: [],
  cancelled: [],
}

export function canTransition(from: OrderStatus, to: OrderStatus): boolean {
  return NEXT_STATUSES[from].includes(to)
}

export function isActiveStatus(status: OrderStatus): boolean {
  return NEXT_STATUSES[status].length > 0
}

export const ACTIVE_STATUSES = ORDER_STATUSES.filter(isActiveStatus)

export function canMemberCancel(status: OrderStatus): boolean {
  return status === 'paid'
}

/** True while the order is paid for and its coins are not yet credited. */
export function hasPendingCoins(status: OrderStatus): boolean {
  return status === 'paid' || status === 'preparing'
}

/** True once the order's coins are credited; only then can it be refunded. */
export function isFulfilledStatus(status: OrderStatus): boolean {
  return status === 'ready' || status === 'completed'
}
