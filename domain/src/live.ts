/** Every API response carries the server's clock, as ISO 8601, in this header. */
export const SERVER_TIME_HEADER = 'x-server-time'

export const LIVE_HEARTBEAT_INTERVAL_MS = 10_000

/** A client that receives nothing for this long reconnects. */
export const LIVE_SILENCE_TIMEOUT_MS = 2.5 * LIVE_HEARTBEAT_INTERVAL_MS

/**
 * The first client message on `/live`; `token` is null for a guest. It is not
 * a query parameter, because URLs reach logs and crash reports.
 */
export interface LiveHandshake {
  token: string | null
}

/**
 * A server message on `/live` or `/staff/live`. It names what to refetch and
 * carries no data. `resync` means that events may have been missed.
 */
export type LiveMessage =
  | { type: 'resync' }
  | { type: 'heartbeat' }
  | { type: 'catalog' }
  | { type: 'account' }
  | { type: 'order'; orderId: string }
