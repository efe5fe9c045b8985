import { View } from 'react-native'

import { SkeletonBlock, SkeletonGroup } from '@/components/ui/skeleton'

import { ItemHeader } from './item-header'

export function ItemSkeleton() {
  return (
    <View className="flex-1 bg-card">
      <ItemHeader title="" isOpaque={false} />
      <SkeletonGroup>
        <SkeletonBlock className="aspect-square w-full" />
        <View className="-mt-6 gap-3 rounded-t-feature bg-card p-4 pt-6">
          <SkeletonBlock className="h-6 w-1/2 rounded-full" />
          <SkeletonBlock className="mb-4 h-4 w-3/4 rounded-full" />
          <SkeletonBlock className="h-12 rounded-field" />
          <SkeletonBlock className="h-12 rounded-field" />
        </View>
      </SkeletonGroup>
    </View>
  )
}
