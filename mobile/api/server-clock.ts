let serverOffsetMs = 0

export function syncServerClock(serverTime: string) {
  serverOffsetMs = Date.parse(serverTime) - Date.now()
}

/** The server's epoch milliseconds, whatever the phone's clock is set to. */
export function getServerNowMs(): number {
  return Date.now() + serverOffsetMs
}
