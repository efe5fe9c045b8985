import { useIsFocused } from '@react-navigation/native'
import { useSyncExternalStore } from 'react'

import { getServerNowMs } from '@/api/server-clock'

const CLOCK_SAMPLE_INTERVAL_MS = 250

function subscribeToClock(listener: () => void) {
  const timer = setInterval(listener, CLOCK_SAMPLE_INTERVAL_MS)
  return () => clearInterval(timer)
}

const skipSubscription = () => () => undefined

/** Samples the server's clock, and re-renders when the selected value changes. */
export function useClockValue<Value>(
  select: (nowMs: number) => Value,
  isRunning = true,
): Value {
  // A covered screen stays mounted, and would otherwise render on every tick.
  const isFocused = useIsFocused()
  return useSyncExternalStore(
    isRunning && isFocused ? subscribeToClock : skipSubscription,
    () => select(getServerNowMs()),
  )
}
