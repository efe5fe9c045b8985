import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { useHasOpenSheet } from '@/stores/open-sheets.store'

/**
 * Hides the screens from VoiceOver and TalkBack while a sheet covers them.
 * A native View ignores `aria-modal`.
 */
export function ScreenLayer({ children }: PropsWithChildren) {
  const isCovered = useHasOpenSheet()
  return (
    <View
      // Without this, each change would reparent the native screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  )
}
