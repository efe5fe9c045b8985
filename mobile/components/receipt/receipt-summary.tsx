import type { Order } from '@second-steep/domain/contracts/order'
import { View } from 'react-native'

import { OrderStatusTag } from '@/components/order/order-status-tag'
import { AppText } from '@/components/ui/app-text'
import { IconTile } from '@/components/ui/icon-tile'
import { MODE_ICONS } from '@/constants/mode-icons'
import { useTodayMs } from '@/hooks/use-local-time'
import { describeFulfilment } from '@/lib/text/describe-order'
import { formatDayAndTime } from '@/lib/text/format-time'

export function ReceiptSummary({ order }: { order: Order }) {
  const todayMs = useTodayMs()
  return (
    <View className="overflow-hidden rounded-card bg-card">
      <View className="flex-row items-center gap-2 bg-accent-tint px-4 py-2.5">
        <AppText weight="semibold" className="flex-1">
          {formatDayAndTime(order.createdAt, todayMs)}
        </AppText>
        <OrderStatusTag order={order} />
      </View>
      <View className="flex-row items-center gap-3 p-4">
        <IconTile icon={MODE_ICONS[order.mode]} />
        <View className="flex-1">
          <AppText size="row" weight="semibold">
            {describeFulfilment(order)}
          </AppText>
          <AppText size="secondary" tone="muted">
            {order.locationName}, {order.locationAddress}
          </AppText>
        </View>
      </View>
    </View>
  )
}
