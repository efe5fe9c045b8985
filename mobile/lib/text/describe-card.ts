import type { SavedCard } from '@second-steep/domain/contracts/saved-card'

/** "Visa •••• 4821", with a no-break space before the digits. */
export function describeCard({
  brand,
  last4,
}: Pick<SavedCard, 'brand' | 'last4'>): string {
  return `${brand} ••••\u00A0${last4}`
}

/** "08/29" */
export function formatCardExpiry({ expMonth, expYear }: SavedCard): string {
  return `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`
}
