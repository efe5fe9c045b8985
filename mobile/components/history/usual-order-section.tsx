import { formatCents } from '@second-steep/domain/money'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { SectionHead } from '@/components/ui/section-head'
import { TextButton } from '@/components/ui/text-button'
import { useUsualOrder } from '@/hooks/order/use-usual-order'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useOpenTab } from '@/hooks/use-open-tab'
import { describeLineChoices, summarizeLines } from '@/lib/text/describe-order'

import { ReorderButton } from './reorder-button'

export function UsualOrderSection() {
  const { t } = useTranslation('history')
  const openTab = useOpenTab()
  const isCompact = useIsCompact()
  const usual = useUsualOrder()
  const [firstLine, ...otherLines] = usual?.order.lines ?? []
  if (!usual || !firstLine) return null

  const { order, unavailableCount, subtotalCents } = usual
  const choices = otherLines.length === 0 ? describeLineChoices(firstLine) : ''
  const note =
    unavailableCount > 0
      ? t('usualUnavailable', { count: unavailableCount })
      : choices
  const button = <ReorderButton order={order} size="small" />

  return (
    <View>
      <SectionHead
        title={t('usual')}
        action={
          <TextButton label={t('title')} onPress={() => openTab('History')} />
        }
      />
      <View className="gap-2.5 rounded-card bg-card p-2.5">
        <View className="flex-row items-center gap-3">
          <ItemPicture
            url={firstLine.thumbnailUrl}
            className="h-16 w-16 rounded-field"
          />
          <View className="flex-1">
            <AppText size="row" weight="semibold" numberOfLines={2}>
              {summarizeLines(order.lines)}
            </AppText>
            {note !== '' && (
              <AppText size="secondary" tone="muted" numberOfLines={1}>
                {note}
              </AppText>
            )}
            {subtotalCents > 0 && (
              <AppText size="secondary" weight="semibold" tone="accent-ink">
                {formatCents(subtotalCents)}
              </AppText>
            )}
          </View>
          {!isCompact && button}
        </View>
        {isCompact && button}
      </View>
    </View>
  )
}
