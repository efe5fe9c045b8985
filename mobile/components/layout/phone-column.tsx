import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

/** Centres the app at phone width in landscape and on wide screens. */
export function PhoneColumn({ children }: PropsWithChildren) {
  return (
    <View className="flex-1 items-center bg-line">
      <View className="w-full max-w-[480px] flex-1 overflow-hidden bg-page">
        {children}
      </View>
    </View>
  )
}
