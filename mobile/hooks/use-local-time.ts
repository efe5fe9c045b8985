import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

import { getServerNowMs } from '@/api/server-clock'

const CLOCK_SAMPLE_INTERVAL_MS = 60_000

// A screen stays mounted for days, and timers pause in the background.
function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_SAMPLE_INTERVAL_MS)
  const unsubscribeFromFocus = focusManager.subscribe(listener)
  return () => {
    clearInterval(timer)
    unsubscribeFromFocus()
  }
}

/** The epoch milliseconds at which today began in the phone's time zone. */
export function useTodayMs(): number {
  return useSyncExternalStore(subscribeToClock, () =>
    new Date(getServerNowMs()).setHours(0, 0, 0, 0),
  )
}

/** The hour on the phone's own clock, from 0 to 23. */
export function useLocalHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours())
}
