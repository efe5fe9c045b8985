import type { Order } from '@second-steep/domain/contracts/order'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { ValueRow } from '@/components/ui/value-row'
import { useTodayMs } from '@/hooks/use-local-time'
import {
  formatClockTime,
  formatDay,
  formatDayAndTime,
} from '@/lib/text/format-time'

function listSteps(order: Order) {
  const steps = [
    { name: 'placed', time: order.createdAt },
    { name: 'paid', time: order.paidAt },
    { name: 'accepted', time: order.acceptedAt },
    { name: 'ready', time: order.markedReadyAt },
    { name: 'completed', time: order.completedAt },
    { name: 'cancelled', time: order.cancelledAt },
    { name: 'refund', time: order.refund?.requestedAt },
  ] as const
  return steps.flatMap(({ name, time }) => (time ? { name, time } : []))
}

export function ReceiptTimeline({ order }: { order: Order }) {
  const { t } = useTranslation('history')
  const todayMs = useTodayMs()
  const orderDay = formatDay(order.createdAt, todayMs)
  return (
    <Panel title={t('receipt.timeline')} className="gap-3">
      <View className="gap-3">
        <View className="absolute inset-y-3 left-1 w-0.5 bg-line" />
        {listSteps(order).map(({ name, time }) => (
          <View key={name} className="flex-row items-center gap-3">
            <View className="h-2.5 w-2.5 rounded-full bg-accent" />
            <View className="flex-1">
              <ValueRow
                label={t(`receipt.steps.${name}`)}
                value={
                  formatDay(time, todayMs) === orderDay
                    ? formatClockTime(time)
                    : formatDayAndTime(time, todayMs)
                }
              />
            </View>
          </View>
        ))}
      </View>
    </Panel>
  )
}
