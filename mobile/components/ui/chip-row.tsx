import type { PropsWithChildren, Ref } from 'react'
import { View } from 'react-native'
// React Native's ScrollView loses its gesture to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler'

interface Props extends PropsWithChildren {
  label: string
  role?: 'tablist' | 'radiogroup' | 'group'
  ref?: Ref<ScrollView>
}

/** Scrolls from screen edge to screen edge, and supplies its own gutters. */
export function ChipRow({ label, role = 'tablist', ref, children }: Props) {
  return (
    <View>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role={role} aria-label={label} className="flex-row gap-1.5 px-4">
          {children}
        </View>
      </ScrollView>
    </View>
  )
}
