import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { isActiveStatus } from '@second-steep/domain/order-status'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { OrderStatusTag } from '@/components/order/order-status-tag'
import { AppText } from '@/components/ui/app-text'
import { ItemPicture } from '@/components/ui/item-picture'
import { PillButton } from '@/components/ui/pill-button'
import { Tappable } from '@/components/ui/tappable'
import { useOpenOrder } from '@/hooks/order/use-open-order'
import { useIsCompact } from '@/hooks/use-is-compact'
import { useTodayMs } from '@/hooks/use-local-time'
import { summarizeLines } from '@/lib/text/describe-order'
import { formatDayAndTime } from '@/lib/text/format-time'

import { HistoryCardCoins } from './history-card-coins'
import { ReorderButton } from './reorder-button'

export const HistoryCard = memo(function HistoryCard({
  order,
}: {
  order: Order
}) {
  const { t } = useTranslation('history')
  const openOrder = useOpenOrder()
  const todayMs = useTodayMs()
  const pictureCount = useIsCompact() ? 2 : 3
  return (
    <View
      role="group"
      aria-label={t('orderTitle', { number: order.number })}
      className="mb-3 overflow-hidden rounded-card bg-card"
    >
      <Tappable role="link" onPress={() => openOrder(order)}>
        <View className="flex-row items-center gap-2 bg-accent-tint px-4 py-2.5">
          <View className="flex-1 flex-row flex-wrap gap-x-2">
            <AppText size="secondary" weight="semibold">
              {formatDayAndTime(order.createdAt, todayMs)}
            </AppText>
            <AppText size="secondary" tone="muted" numberOfLines={1}>
              {order.locationName}
            </AppText>
          </View>
          <OrderStatusTag order={order} />
        </View>
        <View className="flex-row items-center gap-1.5 px-4 py-3">
          {/* Index keys let FlashList recycle the pictures with the card. */}
          {order.lines.slice(0, pictureCount).map((line, index) => (
            <ItemPicture
              key={index}
              url={line.thumbnailUrl}
              className="h-14 w-14 rounded-field"
            />
          ))}
          <AppText weight="medium" numberOfLines={3} className="ml-1 flex-1">
            {summarizeLines(order.lines)}
          </AppText>
        </View>
      </Tappable>
      <View className="flex-row items-center gap-2 px-4 pb-4">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <AppText size="section" weight="bold">
            {formatCents(order.totalCents)}
          </AppText>
          <HistoryCardCoins order={order} />
        </View>
        {isActiveStatus(order.status) ? (
          <PillButton
            label={t('track')}
            variant="secondary"
            size="small"
            onPress={() => openOrder(order)}
          />
        ) : (
          <ReorderButton order={order} size="small" />
        )}
      </View>
    </View>
  )
})
