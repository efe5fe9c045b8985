import { isActiveStatus } from '@second-steep/domain/order-status'
import { useTranslation } from 'react-i18next'

import type { StackRouteProps } from '@/app/routes'
import { ReorderButton } from '@/components/history/reorder-button'
import { StackScreen } from '@/components/layout/stack-screen'
import { OrderFallback } from '@/components/order/order-fallback'
import { OrderTracker } from '@/components/tracking/order-tracker'
import { TrackingSkeleton } from '@/components/tracking/tracking-skeleton'
import { RoundButton } from '@/components/ui/round-button'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useOrderDetail } from '@/hooks/order/use-member-orders'
import { useOrderPollInterval } from '@/hooks/order/use-order-poll-interval'

export function TrackingScreen({
  navigation,
  route,
}: StackRouteProps<'Tracking'>) {
  const { t } = useTranslation('tracking')
  const { orderId } = route.params
  const query = useOrderDetail(orderId, useOrderPollInterval())
  const order = query.data

  if (!order) {
    return (
      <StackScreen title={t('fallbackTitle')}>
        <OrderFallback query={query}>
          <TrackingSkeleton />
        </OrderFallback>
      </StackScreen>
    )
  }

  return (
    <StackScreen
      title={t('title', { number: order.number })}
      action={
        <RoundButton
          icon="receipt-outline"
          label={t('receipt')}
          onPress={() =>
            navigation.navigate('Receipt', { orderId }, { pop: true })
          }
        />
      }
      footer={
        !isActiveStatus(order.status) && (
          <ReorderButton order={order} size="large" />
        )
      }
    >
      <StaleNotice query={query} />
      <OrderTracker key={orderId} order={order} />
    </StackScreen>
  )
}
