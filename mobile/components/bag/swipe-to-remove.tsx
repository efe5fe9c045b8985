import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@/components/ui/icon'

const REMOVAL_THRESHOLD = 88

// A rightward drag stays with the system's back gesture.
const RIGHTWARD_ACTIVATION_OFFSET = 1000

function renderRemovalHint() {
  return (
    <View className="w-28 pl-3">
      <View className="flex-1 items-center justify-center rounded-card bg-danger-tint">
        <Icon name="trash-outline" size={24} tone="danger" />
      </View>
    </View>
  )
}

export function SwipeToRemove({
  onRemove,
  children,
}: PropsWithChildren<{ onRemove(): void }>) {
  return (
    <Swipeable
      rightThreshold={REMOVAL_THRESHOLD}
      dragOffsetFromLeftEdge={RIGHTWARD_ACTIVATION_OFFSET}
      renderRightActions={renderRemovalHint}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </Swipeable>
  )
}
