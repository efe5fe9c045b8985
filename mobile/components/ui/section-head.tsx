import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from './app-text'

export function SectionHead({
  title,
  action,
}: {
  title: string
  action?: ReactNode
}) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <AppText role="heading" size="section" weight="bold" className="shrink">
        {title}
      </AppText>
      {action}
    </View>
  )
}
