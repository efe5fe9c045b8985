import { type PropsWithChildren, useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

const STAGGER_MS = 80
const FADE_TIMING = { duration: 280 }
const START_OFFSET_Y = 10

/** Fades in on mount, `index` × STAGGER_MS after the first section. */
export function StaggeredSection({
  index,
  children,
}: PropsWithChildren<{ index: number }>) {
  const progress = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET_Y }],
  }))

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, FADE_TIMING)))
  }, [index, progress])

  return (
    <Animated.View style={style}>
      <View className="gap-3">{children}</View>
    </Animated.View>
  )
}
