import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { BackButton } from '@/components/navigation/back-button'
import { AppText } from '@/components/ui/app-text'
import { useScreenInsets } from '@/hooks/use-screen-insets'

export interface StackFrameProps extends PropsWithChildren {
  title: string
  /** A RoundButton, opposite the back button. */
  action?: ReactNode
}

/** The header of a pushed screen whose `children` scroll themselves. */
export function StackFrame({ title, action, children }: StackFrameProps) {
  const insets = useScreenInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <BackButton />
        <AppText
          role="heading"
          size="header"
          weight="bold"
          numberOfLines={1}
          className="flex-1 text-center"
        >
          {title}
        </AppText>
        <View className="w-11">{action}</View>
      </View>
      {children}
    </View>
  )
}
