import type { Gift } from '@second-steep/domain/contracts/gift'
import { formatInteger } from '@second-steep/domain/money'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { CoinGlyph } from '@/components/ui/coin-glyph'
import { IconTile } from '@/components/ui/icon-tile'
import { Panel } from '@/components/ui/panel'
import { Tag, type TagVariant } from '@/components/ui/tag'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useTodayMs } from '@/hooks/use-local-time'
import {
  describeCounterparty,
  formatGiftExpiry,
} from '@/lib/text/describe-gift'
import { formatDayAndTime } from '@/lib/text/format-time'

const DIRECTION_STYLES = {
  sent: {
    icon: 'paper-plane-outline',
    variant: 'accent',
    sign: '−',
    tone: 'ink',
  },
  received: {
    icon: 'gift-outline',
    variant: 'success',
    sign: '+',
    tone: 'success',
  },
} as const

const STATUS_VARIANTS: Record<Gift['status'], TagVariant> = {
  sent: 'success',
  claimed: 'success',
  held: 'accent',
  expired: 'neutral',
}

export const GiftRow = memo(function GiftRow({ gift }: { gift: Gift }) {
  const { t } = useTranslation(['gift', 'common'])
  const isCompact = useIsCompact()
  const todayMs = useTodayMs()
  const { icon, variant, sign, tone } = DIRECTION_STYLES[gift.direction]
  const amount = (
    <View className="flex-row items-center gap-1.5">
      <AppText size="input" weight="bold" tone={tone}>
        {sign + formatInteger(gift.amount)}
      </AppText>
      <CoinGlyph size={18} />
    </View>
  )
  return (
    <Panel accessible role="article" className="mt-3 gap-3">
      <View className="flex-row items-center gap-3">
        {!isCompact && <IconTile icon={icon} variant={variant} />}
        <View className="flex-1">
          <AppText size="row" weight="semibold">
            {t(`direction.${gift.direction}`, {
              name: describeCounterparty(gift),
            })}
          </AppText>
          <View className="flex-row items-center justify-between gap-2">
            <AppText size="secondary" tone="muted" className="shrink">
              {formatDayAndTime(gift.createdAt, todayMs)}
            </AppText>
            {isCompact && amount}
          </View>
        </View>
        {!isCompact && amount}
      </View>
      {gift.message ? (
        <View className="rounded-field bg-fill px-3 py-2.5">
          <AppText>{t('common:quoted', { text: gift.message })}</AppText>
        </View>
      ) : null}
      {gift.direction === 'sent' && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Tag
            label={t(`status.${gift.status}`)}
            variant={STATUS_VARIANTS[gift.status]}
          />
          {gift.status === 'held' && (
            <AppText size="caption" tone="muted">
              {t('list.expiry', { date: formatGiftExpiry(gift) })}
            </AppText>
          )}
        </View>
      )}
    </Panel>
  )
})
