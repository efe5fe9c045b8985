import { View } from 'react-native'

import { SkeletonBlock } from '@/components/ui/skeleton'

export function HistorySkeleton({ cardCount }: { cardCount: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} className="gap-4 rounded-card bg-card p-4">
          <View className="flex-row justify-between">
            <SkeletonBlock className="h-4 w-40 rounded-full" />
            <SkeletonBlock className="h-4 w-16 rounded-full" />
          </View>
          <View className="flex-row items-center gap-1.5">
            <SkeletonBlock className="h-14 w-14 rounded-field" />
            <SkeletonBlock className="h-14 w-14 rounded-field" />
            <SkeletonBlock className="ml-1 h-4 w-28 rounded-full" />
          </View>
          <View className="flex-row items-center justify-between">
            <SkeletonBlock className="h-5 w-20 rounded-full" />
            <SkeletonBlock className="h-11 w-28 rounded-full" />
          </View>
        </View>
      ))}
    </View>
  )
}
