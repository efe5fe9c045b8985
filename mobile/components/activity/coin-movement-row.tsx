import { formatInteger } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Icon, type IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Tappable } from '@/components/ui/tappable'
import { useIsCompact } from '@/hooks/use-is-compact'
import { joinDetails } from '@/lib/text/describe-order'

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 py-2.5 pl-3.5 pr-2'

interface Props {
  icon: IconName
  title: string
  detail: string
  note?: string
  delta: number
  isPending?: boolean
  onPress?(): void
}

export function CoinMovementRow({
  icon,
  title,
  detail,
  note,
  delta,
  isPending = false,
  onPress,
}: Props) {
  const { t } = useTranslation('rewards')
  const isCompact = useIsCompact()
  const count = Math.abs(delta)
  const isCredited = delta > 0 && !isPending
  const label = joinDetails([
    title,
    t(delta > 0 ? 'activity.gained' : 'activity.lost', { count }),
    detail,
    note,
  ])

  const content = (
    <>
      {!isCompact && (
        <IconTile icon={icon} variant={isCredited ? 'success' : 'accent'} />
      )}
      <View className="flex-1 gap-0.5">
        <AppText weight="semibold">{title}</AppText>
        {note ? <AppText size="secondary">{note}</AppText> : null}
        <AppText size="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1">
        <AppText size="row" weight="bold" tone={isCredited ? 'success' : 'ink'}>
          {`${delta > 0 ? '+' : '−'}${formatInteger(count)}`}
        </AppText>
        <View className="w-4">
          {onPress && <Icon name="chevron-forward" size={16} tone="outline" />}
        </View>
      </View>
    </>
  )

  return onPress ? (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label} className={ROW_CLASSES}>
      {content}
    </View>
  )
}
