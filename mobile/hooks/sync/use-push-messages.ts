import { useBottomSheetModal } from '@gorhom/bottom-sheet'
import { useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { queryKeys } from '@/api/query-keys'
import { useServices } from '@/hooks/use-services'

/** A push is a cue to refetch, and a tap on it opens its order. */
export function usePushMessages() {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const { pushChannel } = useServices()
  const { dismissAll: dismissSheets } = useBottomSheetModal()

  useEffect(
    () =>
      pushChannel.onMessage(({ orderId, isOpened }) => {
        void queryClient.invalidateQueries({ queryKey: queryKeys.member })
        if (!isOpened) return
        dismissSheets()
        navigation.navigate('Tracking', { orderId })
      }),
    [navigation, queryClient, pushChannel, dismissSheets],
  )
}
