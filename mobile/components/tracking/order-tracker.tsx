import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import {
  hasPendingCoins,
  isFulfilledStatus,
} from '@second-steep/domain/order-status'
import { useTranslation } from 'react-i18next'

import { CoinStrip } from '@/components/order/coin-strip'
import { OrderLineRow } from '@/components/order/order-line-row'
import { RefundNotice } from '@/components/order/refund-notice'
import { Panel } from '@/components/ui/panel'
import { ValueRow } from '@/components/ui/value-row'
import { isOrderReversed } from '@/lib/text/describe-refund'

import { CancelOrderAction } from './cancel-order-action'
import { PushPrompt } from './push-prompt'
import { StatusPanel } from './status-panel'

export function OrderTracker({ order }: { order: Order }) {
  const { t } = useTranslation('tracking')
  const earnsCoins = order.coinsEarned > 0 && !isOrderReversed(order)
  const isFulfilled = isFulfilledStatus(order.status)
  const coins = { count: order.coinsEarned }
  return (
    <>
      <StatusPanel order={order} />
      {earnsCoins && isFulfilled && (
        <CoinStrip message={t('coinsEarned', coins)} />
      )}
      <RefundNotice
        order={order}
        isUnderHeading={order.status === 'cancelled'}
      />
      {hasPendingCoins(order.status) && <PushPrompt />}
      <Panel className="gap-3">
        {order.lines.map((line) => (
          <OrderLineRow key={line.id} line={line} />
        ))}
        <ValueRow
          isTotal
          label={t(order.tipCents > 0 ? 'totalWithTip' : 'total')}
          value={formatCents(order.totalCents)}
        />
      </Panel>
      {earnsCoins && !isFulfilled && (
        <CoinStrip message={t('coinsPending', coins)} />
      )}
      <CancelOrderAction order={order} />
    </>
  )
}
