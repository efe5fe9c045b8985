import { useScrollToTop } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { type PropsWithChildren, useRef } from 'react'
import { RefreshControl, ScrollView, View } from 'react-native'

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useScreenInsets } from '@/hooks/use-screen-insets'

/** A tab's stacked sections. Pulling down refetches every active query. */
export function TabSections({ children }: PropsWithChildren) {
  const queryClient = useQueryClient()
  const insets = useScreenInsets()
  const scrollRef = useRef<ScrollView>(null)
  const refreshProps = usePullToRefresh(() =>
    queryClient.refetchQueries({ type: 'active' }),
  )
  useScrollToTop(scrollRef)

  return (
    <ScrollView
      ref={scrollRef}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <View
        className="gap-3 px-4 pt-1"
        style={{ paddingBottom: insets.tabBarClearance }}
      >
        {children}
      </View>
    </ScrollView>
  )
}
