import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'

import { usePalette } from '@/hooks/use-palette'
import { useScreenInsets } from '@/hooks/use-screen-insets'
import { playTapHaptic } from '@/lib/feedback'

import { BagButton } from './bag-button'
import { TabPill } from './tab-pill'

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingTop: 24,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
})

export function FloatingTabs({ state, navigation }: BottomTabBarProps) {
  const insets = useScreenInsets()
  const { page: pageColor } = usePalette()

  function selectTab(name: string, index: number) {
    const { routes, index: selectedIndex } = navigation.getState()
    playTapHaptic()
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: routes[index]?.key,
      canPreventDefault: true,
    })
    if (index !== selectedIndex) navigation.navigate(name)
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <LinearGradient
        colors={[`${pageColor}00`, `${pageColor}E6`, pageColor]}
        style={styles.fade}
      />
      <TabPill selectedIndex={state.index} onSelect={selectTab} />
      <BagButton />
    </View>
  )
}
