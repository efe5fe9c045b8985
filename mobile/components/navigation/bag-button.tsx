import { useNavigation } from '@react-navigation/native'
import { countBagItems } from '@second-steep/domain/bag'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated'

import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { SPRINGS } from '@/constants/motion'
import { useBagStore } from '@/stores/bag.store'

function CountBadge({ count }: { count: number }) {
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }))

  useEffect(() => {
    scale.set(
      withSequence(withSpring(1.3, SPRINGS.pop), withSpring(1, SPRINGS.pop)),
    )
  }, [count, scale])

  return (
    <Animated.View style={scaleStyle}>
      <View className="min-h-6 min-w-6 items-center justify-center rounded-full border-2 border-page bg-matcha px-1">
        <AppText
          size="caption"
          weight="bold"
          tone="on-matcha"
          maxFontSizeMultiplier={1.2}
        >
          {count}
        </AppText>
      </View>
    </Animated.View>
  )
}

export function BagButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const count = useBagStore((state) => countBagItems(state.lines))
  return (
    <Tappable
      role="button"
      aria-label={t('bagButton', { count })}
      onPress={() => navigation.navigate('Bag')}
      className="h-16 w-16 items-center justify-center rounded-full bg-accent"
    >
      <Icon name="bag-handle-outline" size={26} tone="on-accent" />
      {count > 0 && (
        <View className="absolute -right-1 -top-1">
          <CountBadge count={count} />
        </View>
      )}
    </Tappable>
  )
}
