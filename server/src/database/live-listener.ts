import pg from 'pg'
import type { Logger } from 'pino'

import { CONNECTION_TIMEOUT_MS } from './database'
import { LIVE_CHANNEL, type LiveEvent } from './live-events'

const RECONNECT_DELAY_MS = 250
const KEEP_ALIVE_DELAY_MS = 10_000

/** `resync` follows a reconnection, during which events may have been missed. */
export type ListenerEvent = LiveEvent | { type: 'resync' }

export interface LiveListener {
  subscribe(subscriber: (event: ListenerEvent) => void): void
  close(): Promise<void>
}

/** Holds one LISTEN connection, and reopens it whenever it ends. */
export async function startLiveListener(
  databaseUrl: string,
  logger: Logger,
): Promise<LiveListener> {
  const subscribers: ((event: ListenerEvent) => void)[] = []
  let client: pg.Client
  let reconnectTimer: NodeJS.Timeout | undefined
  let isClosed = false

  function emitEvent(event: ListenerEvent) {
    for (const subscriber of subscribers) subscriber(event)
  }

  async function openConnection() {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    })
    client.on('error', (err) =>
      logger.warn({ err }, 'Live listener disconnected'),
    )
    client.on('notification', ({ payload }) => {
      if (payload) emitEvent(JSON.parse(payload))
    })
    await client.connect()
    await client.query(`listen ${LIVE_CHANNEL}`)
    client.once('end', scheduleReconnect)
  }

  function scheduleReconnect() {
    if (isClosed) return
    reconnectTimer = setTimeout(() => {
      openConnection().then(
        () => emitEvent({ type: 'resync' }),
        scheduleReconnect,
      )
    }, RECONNECT_DELAY_MS)
  }

  await openConnection()
  return {
    subscribe: (subscriber) => subscribers.push(subscriber),
    async close() {
      isClosed = true
      clearTimeout(reconnectTimer)
      await client.end()
    },
  }
}
