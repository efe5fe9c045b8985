import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { t } from 'i18next'

/** True once an order is cancelled or refunded, which undoes its coins. */
export function isOrderReversed(order: Order): boolean {
  return order.status === 'cancelled' || order.refund !== null
}

function describeRefundState({ refund, totalCents }: Order): string {
  if (refund) {
    const amount = formatCents(refund.amountCents)
    return refund.amountCents > 0
      ? t(`history:refund.${refund.status}`, { amount })
      : t('history:refund.notCharged')
  }
  return t(
    totalCents > 0 ? 'history:refund.unconfirmed' : 'history:refund.notCharged',
  )
}

/** Why an order was reversed, and what became of its money and coins. */
export function describeReversal(
  order: Order,
): { title: string; sentences: string[] } | null {
  if (!isOrderReversed(order)) return null
  const reason = order.cancelReason ?? order.refund?.reason
  const sentences = reason ? [t('history:refund.reason', { reason })] : []
  sentences.push(describeRefundState(order))
  if (order.coinsSpent > 0) {
    sentences.push(
      t('history:refund.coinsReturned', { count: order.coinsSpent }),
    )
  }
  const title = t(
    order.status === 'cancelled'
      ? 'history:refund.cancelledTitle'
      : 'history:refund.refundTitle',
  )
  return { title, sentences }
}
