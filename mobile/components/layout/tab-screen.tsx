import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { HeaderActions } from '@/components/navigation/header-actions'
import { AppText } from '@/components/ui/app-text'
import { useScreenInsets } from '@/hooks/use-screen-insets'

interface Props extends PropsWithChildren {
  /** A heading, or a control such as the location chip. */
  title: ReactNode
  actions?: ReactNode
}

/**
 * The header and frame of a tab. `children` scroll themselves, and end with
 * `useScreenInsets().tabBarClearance` of padding.
 */
export function TabScreen({ title, actions, children }: Props) {
  const insets = useScreenInsets()
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center justify-between gap-2 px-4 pb-2">
        {typeof title === 'string' ? (
          <AppText role="heading" size="title" weight="bold" className="shrink">
            {title}
          </AppText>
        ) : (
          title
        )}
        {actions ?? <HeaderActions />}
      </View>
      {children}
    </View>
  )
}
