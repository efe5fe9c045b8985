import type { Gift } from '@second-steep/domain/contracts/gift'
import { type CountryCode, formatPhone } from '@second-steep/domain/phone'

export interface GiftParties {
  toPhone: string | null
  senderName: string | null
  senderPhone: string | null
}

/**
 * Names the other party of a gift; null once that account is deleted. A sender
 * gets only the number they typed, or a gift would reveal who owns a number.
 */
export function formatGiftCounterparty(
  { toPhone, senderName, senderPhone }: GiftParties,
  direction: Gift['direction'],
  country: CountryCode,
): string | null {
  if (direction === 'sent') return toPhone && formatPhone(toPhone, country)
  return senderName ?? (senderPhone && formatPhone(senderPhone, country))
}
