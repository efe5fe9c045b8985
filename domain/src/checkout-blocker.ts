import type { ReviewedLine } from './bag-review'
import type { CafeLocation } from './contracts/location'
import { isTakingOrders, type Mode } from './fulfilment'

export type CheckoutBlocker =
  | 'empty'
  | 'offline'
  | 'unchecked'
  | 'closed'
  | 'lineProblem'
  | 'modeUnavailable'
  | 'tableRequired'

interface CheckoutState {
  lines: readonly ReviewedLine[]
  location: CafeLocation | undefined
  mode: Mode
  tableNumber: number | null
  isOnline: boolean
  /** Whether `lines` were checked against the menu, rewards and balance. */
  isChecked: boolean
}

/** The first reason that the bag cannot be ordered, or null. */
export function findCheckoutBlocker({
  lines,
  location,
  mode,
  tableNumber,
  isOnline,
  isChecked,
}: CheckoutState): CheckoutBlocker | null {
  if (lines.length === 0) return 'empty'
  if (!isOnline) return 'offline'
  if (!isChecked || !location) return 'unchecked'
  if (!isTakingOrders(location)) return 'closed'
  if (lines.some(({ problem }) => problem)) return 'lineProblem'
  if (!location.modes.includes(mode)) return 'modeUnavailable'
  if (mode === 'dineIn' && tableNumber === null) return 'tableRequired'
  return null
}
