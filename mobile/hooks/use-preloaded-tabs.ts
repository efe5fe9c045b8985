import { startTransition, useEffect, useState } from 'react'

import type { TabRoutes } from '@/app/routes'

import { useCurrentMenu } from './catalog/use-catalog'

const PRELOAD_ORDER: (keyof TabRoutes)[] = ['Menu', 'Rewards', 'History']
const PRELOAD_INTERVAL_MS = 400

/**
 * The tabs to mount before their first visit. Once the menu has loaded, the
 * list grows by one tab at each interval.
 */
export function usePreloadedTabs() {
  const [tabCount, setTabCount] = useState(0)
  const hasMenu = useCurrentMenu().menu !== undefined

  useEffect(() => {
    if (!hasMenu || tabCount === PRELOAD_ORDER.length) return
    // A transition lets a tap interrupt the hidden tab's render.
    const timer = setTimeout(
      () => startTransition(() => setTabCount(tabCount + 1)),
      PRELOAD_INTERVAL_MS,
    )
    return () => clearTimeout(timer)
  }, [hasMenu, tabCount])

  return PRELOAD_ORDER.slice(0, tabCount)
}
