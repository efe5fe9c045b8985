import { useBottomSheet } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/** True from the end of the enclosing sheet's opening animation. */
export function useIsSheetExpanded(): boolean {
  const { animatedIndex } = useBottomSheet()
  const [isExpanded, setIsExpanded] = useState(false)
  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isAtSnapPoint) => {
      if (isAtSnapPoint) scheduleOnRN(setIsExpanded, true)
    },
  )
  return isExpanded
}
