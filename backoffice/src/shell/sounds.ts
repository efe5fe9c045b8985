import type { Order } from '@second-steep/domain/contracts/order'
import { useEffect } from 'react'

import { playNotes, useIsAudible } from './audio'

const CHIME_NOTES_HZ = [784, 988, 1319]
const CHIME_INTERVAL_MS = 5000
const WARNING_NOTES_HZ = [587, 415]
const WARNING_INTERVAL_MS = 30_000

/** Repeats the chime until `newOrderCount` is 0. */
export function useNewOrderChime(newOrderCount: number): void {
  const isAudible = useIsAudible()
  useEffect(() => {
    if (newOrderCount === 0 || !isAudible) return
    playNotes(CHIME_NOTES_HZ)
    const timer = setInterval(
      () => playNotes(CHIME_NOTES_HZ),
      CHIME_INTERVAL_MS,
    )
    return () => clearInterval(timer)
  }, [newOrderCount, isAudible])
}

/** Plays the warning once each time that one of `orders` is cancelled. */
export function useCancellationWarning(orders: Order[]): void {
  const lastCancelledAt = orders
    .flatMap(({ cancelledAt }) => cancelledAt ?? [])
    .sort()
    .at(-1)
  useEffect(() => {
    if (lastCancelledAt) playNotes(WARNING_NOTES_HZ)
  }, [lastCancelledAt])
}

/** Repeats the warning. It starts after one interval, so a brief outage is silent. */
export function useDisconnectionWarning(isDisconnected: boolean): void {
  useEffect(() => {
    if (!isDisconnected) return
    const timer = setInterval(
      () => playNotes(WARNING_NOTES_HZ),
      WARNING_INTERVAL_MS,
    )
    return () => clearInterval(timer)
  }, [isDisconnected])
}
