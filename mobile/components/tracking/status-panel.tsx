import type { Order } from '@second-steep/domain/contracts/order'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AppText } from '@/components/ui/app-text'
import { Panel } from '@/components/ui/panel'
import { useOrderPhase } from '@/hooks/order/use-order-progress'
import { useAnnouncement } from '@/hooks/use-announcement'
import { describeFulfilment, joinDetails } from '@/lib/text/describe-order'

import { StatusRing } from './status-ring'
import { StatusSteps } from './status-steps'

export function StatusPanel({ order }: { order: Order }) {
  const { t } = useTranslation('tracking')
  const phase = useOrderPhase(order)

  function getDetail() {
    if (phase === 'preparing' || phase === 'cancelled') return null
    return phase === 'ready'
      ? t(`handover.${order.mode}`, { tableNumber: order.tableNumber })
      : t(`detail.${phase}`)
  }

  const headline = t(`headline.${phase}`)
  const detail = getDetail()
  useAnnouncement(detail ? `${headline}. ${detail}` : headline)

  return (
    <Panel className="gap-4 pt-6">
      <StatusRing order={order} phase={phase} />
      <View className="gap-1">
        <AppText
          role="heading"
          size="heading"
          weight="bold"
          className="text-center"
        >
          {headline}
        </AppText>
        {detail ? (
          <AppText size="row" weight="medium" className="text-center">
            {detail}
          </AppText>
        ) : null}
        <AppText tone="muted" className="text-center">
          {joinDetails([describeFulfilment(order), order.locationName])}
        </AppText>
      </View>
      <StatusSteps order={order} />
    </Panel>
  )
}
