import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'

interface Props extends PropsWithChildren {
  label: string
  code: string
}

/** `children` are drawn opposite the code. */
export function InviteCodeRow({ label, code, children }: Props) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View>
        <AppText size="secondary" tone="muted">
          {label}
        </AppText>
        <AppText
          selectable
          size="heading"
          weight="bold"
          className="tracking-[2px]"
        >
          {code}
        </AppText>
      </View>
      {children}
    </View>
  )
}
