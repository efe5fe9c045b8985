import { useQueryClient } from '@tanstack/react-query'
import { Keyboard } from 'react-native'

import { queryKeys } from '@/api/query-keys'
import { GUTTER } from '@/constants/layout'
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh'
import { useScreenInsets } from '@/hooks/use-screen-insets'

/** The FlashList props that the menu and its search results share. */
export function useMenuListProps() {
  const queryClient = useQueryClient()
  const { tabBarClearance } = useScreenInsets()
  const refreshProps = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.catalog }),
  )
  return {
    ...refreshProps,
    keyboardShouldPersistTaps: 'handled',
    // Anchoring a row would push a new notice or a better match out of view.
    maintainVisibleContentPosition: { disabled: true },
    onScrollBeginDrag: Keyboard.dismiss,
    contentContainerStyle: {
      paddingHorizontal: GUTTER,
      paddingBottom: tabBarClearance,
    },
  } as const
}
