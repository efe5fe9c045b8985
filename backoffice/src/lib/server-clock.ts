let clockOffsetMs = 0

export function syncServerClock(serverTime: string): void {
  clockOffsetMs = Date.parse(serverTime) - Date.now()
}

/** Epoch milliseconds on the server's clock, whatever the device's says. */
export function getServerTimeMs(): number {
  return Date.now() + clockOffsetMs
}
