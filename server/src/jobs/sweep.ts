import { sql } from 'kysely'

import { deleteExpiredSessions } from '../access/staff-sessions'
import type { ServerContext } from '../context'
import { expireHeldGifts } from '../gifts/held-gifts'
import { expireOrders } from '../orders/expire-orders'
import { retryRefunds } from '../payments/attempt-refund'
import { recoverCharges } from '../payments/recover-charges'
import { deleteOldSignInRecords } from '../sign-in/rate-limits'
import { deleteExpiredFailures } from '../staff/sign-in-throttle'
import { repeatTask } from './repeat-task'

const SWEEP_INTERVAL_MS = 2000

// A job makes one adapter call, so a much older lock has no live owner.
const JOB_LOCK_TIMEOUT_FACTOR = 3

/**
 * By itself, graphile-worker leaves a killed process's jobs locked for 4 hours.
 * It stamps `locked_at` with the database clock, hence `now()`.
 */
async function unlockAbandonedJobs({ database, settings }: ServerContext) {
  const timeoutMs = JOB_LOCK_TIMEOUT_FACTOR * settings.ADAPTER_TIMEOUT_MS
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${timeoutMs} * interval '1 millisecond'
    having count(*) > 0
  `.execute(database)
}

// Every process runs these, so each must be safe to run concurrently.
const SWEEP_STEPS = [
  recoverCharges,
  expireOrders,
  retryRefunds,
  expireHeldGifts,
  deleteOldSignInRecords,
  deleteExpiredSessions,
  deleteExpiredFailures,
  unlockAbandonedJobs,
]

/** Does everything that is due by `context.clock`, once. */
export async function runSweep(context: ServerContext): Promise<void> {
  for (const runStep of SWEEP_STEPS) await runStep(context)
}

/** Each step has its own loop, so a hanging adapter delays no other step. */
export function startSweeper(context: ServerContext): () => Promise<unknown> {
  const stopFunctions = SWEEP_STEPS.map((runStep) =>
    repeatTask(
      () => runStep(context),
      SWEEP_INTERVAL_MS,
      context.logger.child({ task: runStep.name }),
    ),
  )
  return () => Promise.all(stopFunctions.map((stopLoop) => stopLoop()))
}
