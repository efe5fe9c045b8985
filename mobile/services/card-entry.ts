export interface TokenRequest {
  method: 'card' | 'wallet'
  amountCents: number
}

/** Collects payment details for the processor; the app sees only a token. */
export interface CardEntry {
  isWalletAvailable(): Promise<boolean>
  /** Resolves to a single-use token, or to null when the user cancels. */
  requestToken(request: TokenRequest): Promise<string | null>
}
