import type { LedgerEntry } from '@second-steep/domain/contracts/ledger'
import { t } from 'i18next'

import { joinDetails } from './describe-order'
import { formatDayAndTime } from './format-time'

function describeOrderNumber({ orderNumber }: LedgerEntry): string | null {
  return orderNumber === null
    ? null
    : t('rewards:activity.order', { number: orderNumber })
}

function describeTitle(entry: LedgerEntry): string {
  const reasonLabel = t(`rewards:activity.reason.${entry.reason}`)
  switch (entry.reason) {
    case 'orderEarned':
    case 'counterPurchase':
      return joinDetails([
        describeOrderNumber(entry) ?? reasonLabel,
        entry.locationName,
      ])
    case 'rewardRedeemed':
      return (
        joinDetails(
          entry.rewardItemNames.map((name) =>
            t('rewards:activity.freeItem', { name }),
          ),
        ) || reasonLabel
      )
    case 'giftSent':
    case 'giftReceived':
      return entry.counterparty
        ? t(`rewards:activity.${entry.reason}`, { name: entry.counterparty })
        : reasonLabel
    default:
      return reasonLabel
  }
}

export function describeLedgerEntry(entry: LedgerEntry, todayMs: number) {
  return {
    title: describeTitle(entry),
    detail: joinDetails([
      formatDayAndTime(entry.createdAt, todayMs),
      entry.reason !== 'orderEarned' && describeOrderNumber(entry),
    ]),
    note: entry.note ? t('quoted', { text: entry.note }) : undefined,
  }
}
