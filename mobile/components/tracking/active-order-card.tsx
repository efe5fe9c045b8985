import type { Order } from '@second-steep/domain/contracts/order'
import { useTranslation } from 'react-i18next'

import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { useOpenOrder } from '@/hooks/order/use-open-order'
import {
  type OrderPhase,
  useOrderPhase,
} from '@/hooks/order/use-order-progress'
import { describeFulfilment, joinDetails } from '@/lib/text/describe-order'

import { CountdownText } from './countdown-text'
import { StatusCard } from './status-card'

const COUNTDOWN_FONT_SIZE = 20

function PhaseIndicator({ order, phase }: { order: Order; phase: OrderPhase }) {
  switch (phase) {
    case 'pendingPayment':
      return <Spinner />
    case 'preparing':
      return (
        <CountdownText
          order={order}
          fontSize={COUNTDOWN_FONT_SIZE}
          tone="accent-ink"
        />
      )
    case 'ready':
      return <Icon name="checkmark-circle" size={28} tone="success" />
    default:
      return <Icon name="chevron-forward" size={18} tone="muted" />
  }
}

export function ActiveOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation('tracking')
  const openOrder = useOpenOrder()
  const phase = useOrderPhase(order)
  const isReady = phase === 'ready'
  return (
    <StatusCard
      pictureUrl={order.lines[0]?.thumbnailUrl}
      title={t(`card.${phase}`, { number: order.number })}
      detail={
        isReady
          ? t(`handover.${order.mode}`, { tableNumber: order.tableNumber })
          : joinDetails([describeFulfilment(order), order.locationName])
      }
      trailing={<PhaseIndicator order={order} phase={phase} />}
      isHighlighted={isReady}
      onPress={() => openOrder(order)}
    />
  )
}
