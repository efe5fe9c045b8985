import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { AppText } from './app-text'
import { Icon, type IconName } from './icon'

interface Props extends PropsWithChildren {
  icon: IconName
  title: string
  message: string
}

/** An empty, guest or error state. `children` are its actions. */
export function StateMessage({ icon, title, message, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="mb-2 h-28 w-28 items-center justify-center rounded-full bg-accent-tint">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
          <Icon name={icon} size={36} tone="on-accent" />
        </View>
      </View>
      <AppText
        role="heading"
        size="heading"
        weight="bold"
        className="text-center"
      >
        {title}
      </AppText>
      <AppText size="row" tone="muted" className="max-w-full text-center">
        {message}
      </AppText>
      <View className="mt-3 min-w-48 max-w-full gap-2">{children}</View>
    </View>
  )
}
