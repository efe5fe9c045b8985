import type { Gift } from '@second-steep/domain/contracts/gift'
import dayjs from 'dayjs'
import { t } from 'i18next'

export function describeCounterparty(gift: Gift): string {
  return gift.counterparty ?? t('gift:formerMember')
}

/** "Apr 8, 2027" */
export function formatGiftExpiry(gift: Gift): string {
  return dayjs(gift.expiresAt).format('MMM D, YYYY')
}
