import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const COUNT_UP_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) }

/** Animates an increase once the screen is focused; a decrease applies at once. */
export function useCountUp(value: number): number {
  const isFocused = useIsFocused()
  const animatedValue = useSharedValue(value)
  const [displayedValue, setDisplayedValue] = useState(value)

  useEffect(() => {
    if (value <= animatedValue.get()) animatedValue.set(value)
    else if (isFocused) animatedValue.set(withTiming(value, COUNT_UP_TIMING))
  }, [value, isFocused, animatedValue])

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setDisplayedValue, current)
    },
  )
  return displayedValue
}
