import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { AppText, type AppTextProps } from './app-text'

interface Props
  extends PropsWithChildren, Pick<AppTextProps, 'weight' | 'tone'> {
  label: string
  detail?: string
}

/** The text that fills a row. `children` are drawn under `detail`. */
export function RowLabel({
  label,
  detail,
  weight = 'medium',
  tone,
  children,
}: Props) {
  return (
    <View className="flex-1">
      <AppText size="row" weight={weight} tone={tone}>
        {label}
      </AppText>
      {detail ? (
        <AppText size="secondary" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {children}
    </View>
  )
}
