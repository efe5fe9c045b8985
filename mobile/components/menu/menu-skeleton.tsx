import { View } from 'react-native'

import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'

const PLACEHOLDER_KEYS = [0, 1, 2, 3]

export function MenuSkeleton() {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pt-1">
      <View className="h-12 rounded-field bg-card" />
      <View className="flex-row gap-1.5">
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} className="h-9 w-20 rounded-full bg-card" />
        ))}
      </View>
      <View className="mt-3 h-5 w-24 rounded-full bg-card" />
      <SkeletonGroup className="gap-3">
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} className="flex-row gap-3 rounded-card bg-card p-2">
            <SkeletonBlock className="h-28 w-28 rounded-field" />
            <View className="flex-1 gap-2 py-2 pr-2">
              <SkeletonBlock className="h-4 w-2/3 rounded-full" />
              <SkeletonBlock className="h-3 rounded-full" />
              <SkeletonBlock className="mt-auto h-4 w-12 rounded-full" />
            </View>
          </View>
        ))}
      </SkeletonGroup>
    </View>
  )
}
