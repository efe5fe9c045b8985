import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated'

import type { TabRoutes } from '@/app/routes'
import { AppText } from '@/components/ui/app-text'
import { Icon } from '@/components/ui/icon'
import { Tappable } from '@/components/ui/tappable'
import { TAB_PILL_HEIGHT } from '@/constants/layout'
import { SPRINGS } from '@/constants/motion'

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Menu', icon: 'cafe' },
  { name: 'Rewards', icon: 'gift' },
  { name: 'History', icon: 'receipt' },
] as const

const PILL_STYLE = {
  height: TAB_PILL_HEIGHT,
  boxShadow: '0 6px 20px rgba(0, 0, 0, 0.12)',
}

const ACCENT_STYLE = {
  position: 'absolute',
  height: '100%',
  width: `${100 / TABS.length}%`,
} as const

interface Props {
  selectedIndex: number
  onSelect(name: keyof TabRoutes, index: number): void
}

interface TabButtonProps extends Pick<Props, 'onSelect'> {
  tab: (typeof TABS)[number]
  index: number
  isSelected: boolean
}

const TabButton = memo(function TabButton({
  tab: { name, icon },
  index,
  isSelected,
  onSelect,
}: TabButtonProps) {
  const { t } = useTranslation()
  const tone = isSelected ? 'on-accent' : 'muted'
  return (
    <Tappable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onSelect(name, index)}
      className="flex-1 items-center justify-center"
    >
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        tone={tone}
      />
      <AppText
        size="micro"
        weight={isSelected ? 'bold' : 'medium'}
        tone={tone}
        allowFontScaling={false}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Tappable>
  )
})

export function TabPill({ selectedIndex, onSelect }: Props) {
  const accentStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withSpring(
          `${selectedIndex * 100}%` as const,
          SPRINGS.tabSlide,
        ),
      },
    ],
  }))

  return (
    <View className="flex-1 rounded-full bg-card p-1" style={PILL_STYLE}>
      <View role="tablist" className="flex-1 flex-row">
        <Animated.View style={[ACCENT_STYLE, accentStyle]}>
          <View className="flex-1 rounded-full bg-accent" />
        </Animated.View>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            index={index}
            isSelected={index === selectedIndex}
            onSelect={onSelect}
          />
        ))}
      </View>
    </View>
  )
}
