import { View } from 'react-native'

import { Panel } from './panel'
import { SkeletonBlock } from './skeleton'

/** A card of `rowCount` loading rows, each a tile beside two lines of text. */
export function SkeletonPanel({ rowCount }: { rowCount: number }) {
  return (
    <Panel className="gap-6">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-10 w-10 rounded-field" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
            <SkeletonBlock className="h-3 w-1/2 rounded-full" />
          </View>
        </View>
      ))}
    </Panel>
  )
}
