import type { MenuEntry } from '@second-steep/domain/menu-index'
import { useEffect } from 'react'
import { useWindowDimensions, View } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { Icon } from '@/components/ui/icon'
import { ItemPicture } from '@/components/ui/item-picture'
import { SPRINGS } from '@/constants/motion'

import { CoinBurst } from './coin-burst'

const MAX_PICTURE_SIZE = 264

/** Unlike the burst, these also show with reduced motion. */
const STATIC_COINS = [
  { size: 34, position: '-left-7 top-6' },
  { size: 18, position: '-left-9 top-20' },
  { size: 22, position: '-right-8 -top-1' },
  { size: 14, position: '-right-9 top-1/2' },
  { size: 20, position: '-bottom-7 left-5' },
]

/** The chosen item on a matcha card, with a burst of coins. */
export function PickPicture({
  entry,
  caption,
}: {
  entry: MenuEntry
  caption: string
}) {
  const { width, height } = useWindowDimensions()
  const size = Math.min(MAX_PICTURE_SIZE, width * 0.6, height * 0.28)
  const progress = useSharedValue(0)
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [0.7, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [6, -3])}deg` },
    ],
  }))
  useEffect(() => progress.set(withSpring(1, SPRINGS.progress)), [progress])

  return (
    <View className="grow items-center justify-center gap-10 overflow-hidden rounded-feature bg-matcha px-5 py-6">
      <View className="items-center justify-center">
        {[1.5, 2].map((scale) => (
          <View
            key={scale}
            className="absolute rounded-full bg-matcha-fill opacity-30"
            style={{ width: size * scale, height: size * scale }}
          />
        ))}
        <CoinBurst radius={size * 0.95} />
        <Animated.View style={entranceStyle}>
          <View
            className="rounded-feature bg-on-matcha p-1"
            style={{ width: size, height: size }}
          >
            <ItemPicture
              url={entry.imageUrl}
              previewUrl={entry.thumbnailUrl}
              placeholderColor={entry.imageColor}
              className="flex-1 rounded-card"
            />
          </View>
          {STATIC_COINS.map((coin) => (
            <View key={coin.position} className={`absolute ${coin.position}`}>
              <CoinGlyph size={coin.size} />
            </View>
          ))}
          <View className="absolute -bottom-4 -right-4 h-14 w-14 items-center justify-center rounded-full border-4 border-on-matcha bg-accent">
            <Icon name="bag-check" size={24} tone="on-accent" />
          </View>
        </Animated.View>
      </View>
      {/* Opaque, so that the coins pass behind the caption. */}
      <View className="rounded-feature bg-matcha-fill px-4 py-2">
        <AppText
          role="status"
          size="input"
          weight="bold"
          tone="on-matcha"
          className="text-center"
        >
          {caption}
        </AppText>
      </View>
    </View>
  )
}
