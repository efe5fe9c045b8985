import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import { formatCents } from '@second-steep/domain/money'
import { t } from 'i18next'

import {
  describeFulfilment,
  describeLineChoices,
  describeLineName,
  joinDetails,
} from './describe-order'
import { listPaymentRows, listTotalRows } from './describe-receipt'
import { describeReversal } from './describe-refund'
import { formatFullTimestamp } from './format-time'

function formatLine(line: OrderLine): string {
  const heading = `${describeLineName(line)}: ${formatCents(line.unitCents * line.qty)}`
  const details = joinDetails([
    line.isReward && t('reward'),
    describeLineChoices(line),
  ])
  return details ? `${heading}\n  ${details}` : heading
}

/** The receipt as plain text, for the share sheet. */
export function formatReceiptText(order: Order): string {
  const paragraphs = [
    [
      joinDetails([
        t('appName'),
        t('history:orderTitle', { number: order.number }),
      ]),
      formatFullTimestamp(order.createdAt),
      `${order.locationName}, ${order.locationAddress}`,
      describeFulfilment(order),
    ],
    order.lines.map(formatLine),
    [...listTotalRows(order), ...listPaymentRows(order)].map(
      ({ label, value }) => `${label}: ${value}`,
    ),
  ]
  const reversal = describeReversal(order)
  if (reversal) paragraphs.push([reversal.title, ...reversal.sentences])
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n')
}
