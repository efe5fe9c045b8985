import type { Order } from './contracts/order'

type CountdownTimes = Pick<Order, 'readyAt' | 'prepMinutes'>

/** Seconds until `readyAt`, rounded up, from 0 to the whole prep time. */
export function getRemainingSeconds(
  { readyAt, prepMinutes }: CountdownTimes,
  nowMs: number,
): number {
  if (!readyAt || !prepMinutes) return 0
  const seconds = Math.ceil((Date.parse(readyAt) - nowMs) / 1000)
  return Math.max(0, Math.min(seconds, prepMinutes * 60))
}

/** The share of the prep time that is left, from 0 to 1. */
export function getRemainingFraction(
  { prepMinutes }: CountdownTimes,
  remainingSeconds: number,
): number {
  return prepMinutes ? remainingSeconds / (prepMinutes * 60) : 0
}

/** "08:00"; minutes do not roll over into hours. */
export function formatCountdown(seconds: number): string {
  return [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':')
}
