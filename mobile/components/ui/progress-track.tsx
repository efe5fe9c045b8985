import { cx } from 'class-variance-authority'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import { SPRINGS } from '@/constants/motion'

const BACKGROUNDS = { fill: 'bg-fill', 'matcha-fill': 'bg-matcha-fill' }

interface Props {
  label: string
  /** Clamped to 0–1. */
  fraction: number
  background?: keyof typeof BACKGROUNDS
}

export function ProgressTrack({ label, fraction, background = 'fill' }: Props) {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100)
  const widthStyle = useAnimatedStyle(() => ({
    width: withSpring(`${percentage}%` as const, SPRINGS.progress),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={cx('overflow-hidden rounded-full', BACKGROUNDS[background])}
    >
      <Animated.View style={widthStyle}>
        <View className="h-2 rounded-full bg-accent" />
      </Animated.View>
    </View>
  )
}
