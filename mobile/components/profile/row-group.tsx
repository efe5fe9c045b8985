import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'

export function RowGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-1.5 pt-1">
      <AppText
        role="heading"
        size="secondary"
        weight="semibold"
        tone="muted"
        className="px-1"
      >
        {title}
      </AppText>
      <View className="gap-2 rounded-card bg-card px-3.5 py-2.5">
        {children}
      </View>
    </View>
  )
}
