import { useEffect, useState } from 'react'

/** True once `isSet` has stayed true for `delayMs`. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false)

  useEffect(() => {
    if (!isSet) return
    const timer = setTimeout(() => setHasDelayElapsed(true), delayMs)
    return () => {
      clearTimeout(timer)
      setHasDelayElapsed(false)
    }
  }, [isSet, delayMs])

  return isSet && hasDelayElapsed
}
