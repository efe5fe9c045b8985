import type { SavedCard } from './contracts/saved-card'

export type PaymentChoice =
  { method: 'wallet' | 'card' } | { method: 'savedCard'; cardId: string }

interface PaymentOptions {
  /** Newest first. */
  cards: readonly Pick<SavedCard, 'id' | 'isExpired'>[]
  isWalletAvailable: boolean
}

export function isSamePaymentChoice(
  a: PaymentChoice,
  b: PaymentChoice,
): boolean {
  return a.method === 'savedCard' && b.method === 'savedCard'
    ? a.cardId === b.cardId
    : a.method === b.method
}

/**
 * Returns `preferredChoice` while it is usable. The fallback is the newest
 * unexpired saved card, then wallet pay, then a new card.
 */
export function resolvePaymentChoice(
  preferredChoice: PaymentChoice | null,
  { cards, isWalletAvailable }: PaymentOptions,
): PaymentChoice {
  if (preferredChoice?.method === 'card') return preferredChoice

  const usableChoices: PaymentChoice[] = cards
    .filter((card) => !card.isExpired)
    .map((card) => ({ method: 'savedCard', cardId: card.id }))
  if (isWalletAvailable) usableChoices.push({ method: 'wallet' })

  const matchingChoice = usableChoices.find(
    (choice) => preferredChoice && isSamePaymentChoice(choice, preferredChoice),
  )
  return matchingChoice ?? usableChoices[0] ?? { method: 'card' }
}

/** A total of 0 never reaches the processor, so no minimum applies to it. */
export function isBelowMinimumCharge(
  totalCents: number,
  minimumChargeCents: number,
): boolean {
  return totalCents > 0 && totalCents < minimumChargeCents
}
