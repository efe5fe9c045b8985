import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GAP, GUTTER, TAB_PILL_HEIGHT } from '@/constants/layout'

export function useScreenInsets() {
  const insets = useSafeAreaInsets()
  const bottom = Math.max(insets.bottom, GAP)
  return {
    top: Math.max(insets.top + 4, GAP),
    bottom,
    /** The bottom padding that lets a tab's content scroll above the tab bar. */
    tabBarClearance: bottom + TAB_PILL_HEIGHT + GUTTER,
  }
}
