import { cx } from 'class-variance-authority'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { Tappable } from '@/components/ui/tappable'
import { useIsCompact } from '@/hooks/use-is-compact'

interface Props {
  pictureUrl: string | null | undefined
  title: string
  detail: string
  trailing: ReactNode
  isHighlighted?: boolean
  onPress(): void
}

export function StatusCard({
  pictureUrl = null,
  title,
  detail,
  trailing,
  isHighlighted = false,
  onPress,
}: Props) {
  const isCompact = useIsCompact()
  return (
    <Tappable
      role="button"
      onPress={onPress}
      className={cx(
        'flex-row items-center gap-3 rounded-card p-2.5 pr-4',
        isHighlighted ? 'bg-success-tint' : 'bg-card',
      )}
    >
      {!isCompact && (
        <ItemPicture url={pictureUrl} className="h-12 w-12 rounded-field" />
      )}
      <View className="flex-1 gap-0.5">
        <AppText size="row" weight="semibold">
          {title}
        </AppText>
        <AppText size="secondary" tone="muted">
          {detail}
        </AppText>
      </View>
      {trailing}
    </Tappable>
  )
}
