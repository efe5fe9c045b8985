export interface LinkOpener {
  /** Hands `url` to the system: a web page, a wallet pass or a `tel:` link. */
  openUrl(url: string): Promise<void>
  openSystemSettings(): Promise<void>
}
