import { useEffect } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { CoinGlyph } from '@/components/ui/coin-glyph'

const COIN_COUNT = 14
const BURST_TIMING = { duration: 1300, easing: Easing.out(Easing.cubic) }
const OVERLAY_STYLE = { pointerEvents: 'none' } as const
const COIN_STYLE = { position: 'absolute' } as const

interface CoinProps {
  index: number
  radius: number
  progress: SharedValue<number>
}

function BurstCoin({ index, radius, progress }: CoinProps) {
  const angle = (2 * Math.PI * index) / COIN_COUNT
  const distance = index % 2 === 0 ? radius : radius * 0.8
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.9, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle * progress.get()}rad` },
    ],
  }))
  return (
    <Animated.View style={[COIN_STYLE, style]}>
      <CoinGlyph size={radius * (0.11 + 0.03 * (index % 3))} />
    </Animated.View>
  )
}

/** On mount, animates coins outward from the centre of its parent. */
export function CoinBurst({ radius }: { radius: number }) {
  const progress = useSharedValue(0)
  useEffect(() => progress.set(withTiming(1, BURST_TIMING)), [progress])
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={OVERLAY_STYLE}
    >
      {Array.from({ length: COIN_COUNT }, (_, index) => (
        <BurstCoin
          key={index}
          index={index}
          radius={radius}
          progress={progress}
        />
      ))}
    </View>
  )
}
