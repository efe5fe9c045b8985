import { startTransition, useEffect, useState } from 'react'

import type { TabRoutes } from '@/app/routes'

const PRELOAD_ORDER: (keyof TabRoutes)[] = ['Menu', 'Rewards', 'History']
const PRELOAD_INTERVAL_MS = 400

/** The tabs to mount before their first visit. Grows by one at each interval. */
export function usePreloadedTabs() {
  const [tabCount, setTabCount] = useState(0)

  useEffect(() => {
    if (tabCount === PRELOAD_ORDER.length) return
    // A transition lets a tap interrupt the hidden tab's render.
    const timer = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    )
    return () => clearTimeout(timer)
  }, [tabCount])

  return PRELOAD_ORDER.slice(0, tabCount)
}
