import { isActiveStatus } from '@second-steep/domain/order-status'
import { useTranslation } from 'react-i18next'

import type { StackRouteProps } from '@/app/routes'
import { HistorySkeleton } from '@/components/history/history-skeleton'
import { ReorderButton } from '@/components/history/reorder-button'
import { StackScreen } from '@/components/layout/stack-screen'
import { OrderFallback } from '@/components/order/order-fallback'
import { RefundNotice } from '@/components/order/refund-notice'
import { ReceiptLine } from '@/components/receipt/receipt-line'
import { ReceiptSummary } from '@/components/receipt/receipt-summary'
import { ReceiptTimeline } from '@/components/receipt/receipt-timeline'
import { ReceiptTotals } from '@/components/receipt/receipt-totals'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { RoundButton } from '@/components/ui/round-button'
import { StaleNotice } from '@/components/ui/stale-notice'
import { useOrderDetail } from '@/hooks/order/use-member-orders'
import { useShareText } from '@/hooks/use-system-actions'
import { formatReceiptText } from '@/lib/text/format-receipt-text'

export function ReceiptScreen({
  navigation,
  route,
}: StackRouteProps<'Receipt'>) {
  const { t } = useTranslation('history')
  const shareText = useShareText()
  const query = useOrderDetail(route.params.orderId)
  const order = query.data

  if (!order) {
    return (
      <StackScreen title={t('receipt.title')}>
        <OrderFallback query={query}>
          <HistorySkeleton cardCount={2} />
        </OrderFallback>
      </StackScreen>
    )
  }

  return (
    <StackScreen
      title={t('orderTitle', { number: order.number })}
      action={
        <RoundButton
          icon="share-outline"
          label={t('receipt.share')}
          onPress={() => shareText(formatReceiptText(order))}
        />
      }
      footer={<ReorderButton order={order} size="large" />}
    >
      <StaleNotice query={query} />
      <RefundNotice order={order} />
      <ReceiptSummary order={order} />
      {isActiveStatus(order.status) && (
        <PillButton
          label={t('track')}
          icon="time-outline"
          variant="outline"
          onPress={() => navigation.popTo('Tracking', { orderId: order.id })}
        />
      )}
      <Panel className="gap-4">
        {order.lines.map((line) => (
          <ReceiptLine key={line.id} order={order} line={line} />
        ))}
      </Panel>
      <ReceiptTotals order={order} />
      <ReceiptTimeline order={order} />
    </StackScreen>
  )
}
