// Imported by the dev app too, so this file has no dependencies.

export type TokenOutcome = 'approve' | 'decline' | 'timeout'

export interface TestCard {
  brand: string
  last4: string
  expMonth: number
  /** Four digits. */
  expYear: number
}

const CARD_SUFFIX = /:([A-Za-z ]+):(\d{4}):(1[0-2]|[1-9]):(\d{4})$/

/** Returns `tok_<outcome>_<random>`, then `:<brand>:<last4>:<month>:<year>`. */
export function createCardToken(
  outcome: TokenOutcome,
  card?: TestCard,
): string {
  const token = `tok_${outcome}_${Math.random().toString(36).slice(2)}`
  return card
    ? [token, card.brand, card.last4, card.expMonth, card.expYear].join(':')
    : token
}

export function parseTokenCard(token: string): TestCard | null {
  const [, brand, last4, expMonth, expYear] = CARD_SUFFIX.exec(token) ?? []
  if (!brand || !last4) return null
  return { brand, last4, expMonth: Number(expMonth), expYear: Number(expYear) }
}
