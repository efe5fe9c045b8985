import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 1000

let clockOffsetMs = 0

export function syncServerClock(serverTime: string): void {
  clockOffsetMs = Date.parse(serverTime) - Date.now()
}

/** Epoch milliseconds on the server's clock, whatever the device's says. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs
}

/** Re-renders the calling component once a second. */
export function useServerTimeMs(): number {
  const [timeMs, setTimeMs] = useState(getServerTimeMs)
  useEffect(() => {
    const timer = setInterval(
      () => setTimeMs(getServerTimeMs()),
      TICK_INTERVAL_MS,
    )
    return () => clearInterval(timer)
  }, [])
  return timeMs
}
