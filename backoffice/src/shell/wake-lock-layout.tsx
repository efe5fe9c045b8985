import { useEffect } from 'react'
import { Outlet } from 'react-router'

/** Resolves to null when the browser refuses, as in low-power mode. */
function requestWakeLock(): Promise<WakeLockSentinel | null> {
  return navigator.wakeLock.request().catch(() => null)
}

/** Keeps the screen on, because a sleeping tablet receives no orders. */
export function WakeLockLayout() {
  useEffect(() => {
    // The API exists only in a secure context.
    if (!('wakeLock' in navigator)) return
    let wakeLock = requestWakeLock()
    // The browser releases the lock whenever the page is hidden.
    function renewWakeLock() {
      if (!document.hidden) wakeLock = requestWakeLock()
    }
    document.addEventListener('visibilitychange', renewWakeLock)
    return () => {
      document.removeEventListener('visibilitychange', renewWakeLock)
      void wakeLock.then((sentinel) => sentinel?.release())
    }
  }, [])

  return <Outlet />
}
