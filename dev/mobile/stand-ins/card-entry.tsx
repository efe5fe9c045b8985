import type { CardEntry } from '@/services/card-entry'

export const cardEntry: CardEntry = {
  isWalletAvailable: async () => false,
  requestToken: async () => null,
}

export function CardEntrySheets() {
  return null
}
