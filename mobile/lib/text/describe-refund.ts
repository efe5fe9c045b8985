import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { MEMBER_CANCEL_REASON } from '@second-steep/domain/order-status'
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

function describeReason({ cancelReason, refund }: Order) {
  // The stored text is worded for staff.
  if (cancelReason === MEMBER_CANCEL_REASON)
    return t('history:refund.cancelledByMember')
  return cancelReason ?? refund?.reason
}

/** Why an order was reversed, and what became of its money and coins. */
export function describeReversal(
  order: Order,
): { title: string; sentences: string[] } | null {
  if (!isOrderReversed(order)) return null
  const reason = describeReason(order)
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
