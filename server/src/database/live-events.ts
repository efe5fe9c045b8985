import { type Expression, sql } from 'kysely'

import type { Database } from './database'

export const LIVE_CHANNEL = 'live_events'

export type LiveEvent =
  | { type: 'catalog' }
  | { type: 'account'; userId: string }
  | { type: 'order'; orderId: string; userId: string | null }

/** An SQL expression that publishes `event`, which pg serializes as JSON. */
export function buildNotification(event: LiveEvent | Expression<LiveEvent>) {
  return sql`pg_notify(${LIVE_CHANNEL}, ${event})`
}

/** Reaches every server process, once the surrounding transaction commits. */
export async function publishLiveEvent(
  database: Database,
  event: LiveEvent,
): Promise<void> {
  await sql`select ${buildNotification(event)}`.execute(database)
}
