import type { PropsWithChildren } from 'react'
import { ScrollView } from 'react-native'

import { useScreenInsets } from '@/hooks/use-screen-insets'

/** Fills a tab with a StateMessage, and scrolls it clear of the tab bar. */
export function TabScrollView({ children }: PropsWithChildren) {
  const insets = useScreenInsets()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        paddingBottom: insets.tabBarClearance,
      }}
    >
      {children}
    </ScrollView>
  )
}
