import type { Order } from '@second-steep/domain/contracts/order'
import { formatCents, formatInteger } from '@second-steep/domain/money'
import { isFulfilledStatus } from '@second-steep/domain/order-status'
import { formatTaxPercentage } from '@second-steep/domain/tax-rate'
import { t } from 'i18next'

import { describeCard } from './describe-card'
import { joinDetails } from './describe-order'
import { isOrderReversed } from './describe-refund'

interface ReceiptRow {
  label: string
  value: string
  isTotal?: boolean
}

export function listTotalRows(order: Order): ReceiptRow[] {
  const rate = formatTaxPercentage(order.taxRate)
  return [
    { label: t('totals.subtotal'), value: formatCents(order.subtotalCents) },
    {
      label: t('history:receipt.tax', { rate }),
      value: formatCents(order.taxCents),
    },
    { label: t('totals.tip'), value: formatCents(order.tipCents) },
    {
      label: t('totals.total'),
      value: formatCents(order.totalCents),
      isTotal: true,
    },
  ]
}

function describePayment({ payment, paidAt }: Order): string {
  if (!payment) return t('history:receipt.noCharge')
  if (!paidAt) return t('history:receipt.unconfirmed')
  const { method, brand, last4 } = payment
  const card = brand && last4 ? describeCard({ brand, last4 }) : null
  if (method === 'wallet')
    return joinDetails([t('history:receipt.wallet'), card])
  return card ?? t('history:receipt.card')
}

function getEarnedLabel(order: Order): string {
  if (isOrderReversed(order)) return t('history:receipt.coinsReversed')
  return t(
    isFulfilledStatus(order.status)
      ? 'history:receipt.coinsEarned'
      : 'history:receipt.coinsPending',
  )
}

export function listPaymentRows(order: Order): ReceiptRow[] {
  const rows: ReceiptRow[] = [
    { label: t('history:receipt.paidWith'), value: describePayment(order) },
  ]
  if (order.coinsSpent > 0) {
    const label = t(
      isOrderReversed(order)
        ? 'history:receipt.coinsReturned'
        : 'history:receipt.coinsSpent',
    )
    rows.push({ label, value: formatInteger(order.coinsSpent) })
  }
  if (order.coinsEarned > 0) {
    rows.push({
      label: getEarnedLabel(order),
      value: formatInteger(order.coinsEarned),
    })
  }
  return rows
}
