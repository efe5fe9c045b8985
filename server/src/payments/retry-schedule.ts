import { type Expression, sql, type SqlBool } from 'kysely'
import pMap from 'p-map'

import type { ServerContext } from '../context'
import { addMilliseconds, MINUTE_MS } from '../time'

const MAX_CONCURRENT_ATTEMPTS = 20
const LEASE_MARGIN_MS = 1000
const MAX_RETRY_DELAY_MS = MINUTE_MS
// Exceeds every lease and retry delay, with a margin for clock skew.
const MAX_SCHEDULED_DELAY_MS = 2 * MINUTE_MS

/**
 * Whether a row's `nextAttemptAt` has come. A time beyond MAX_SCHEDULED_DELAY_MS
 * is due too: the clock was set back, which must not delay anyone's money.
 */
export function isAttemptDue({ clock }: ServerContext): Expression<SqlBool> {
  const now = clock.now()
  const latestValidTime = addMilliseconds(now, MAX_SCHEDULED_DELAY_MS)
  return sql`(next_attempt_at <= ${now} or next_attempt_at > ${latestValidTime})`
}

/** When an attempt that starts now, of up to two processor calls, has timed out. */
export function getLeaseExpiry({ clock, settings }: ServerContext): Date {
  return addMilliseconds(
    clock.now(),
    2 * settings.ADAPTER_TIMEOUT_MS + LEASE_MARGIN_MS,
  )
}

/** Waits 0, 1, 3, 7, … seconds for an `attemptCount` of 0, 1, 2, 3, … */
export function getRetryTime(
  { clock }: ServerContext,
  attemptCount: number,
): Date {
  const delayMs = Math.min((2 ** attemptCount - 1) * 1000, MAX_RETRY_DELAY_MS)
  return addMilliseconds(clock.now(), delayMs)
}

/**
 * Runs `attempt` for each due row. A failure is logged, and that row is due
 * again when its lease expires.
 */
export async function runDueAttempts(
  context: ServerContext,
  dueRows: { orderId: string }[],
  attempt: (context: ServerContext, orderId: string) => Promise<void>,
): Promise<void> {
  await pMap(
    dueRows,
    ({ orderId }) =>
      attempt(context, orderId).catch((err) =>
        context.logger.error({ err, orderId }, 'Payment attempt failed'),
      ),
    { concurrency: MAX_CONCURRENT_ATTEMPTS },
  )
}
