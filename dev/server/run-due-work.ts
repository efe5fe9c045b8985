import { setTimeout as sleep } from 'node:timers/promises'

import { sql } from 'kysely'

import type { ServerContext } from '../../server/src/context'
import { runSweep } from '../../server/src/jobs/sweep'
import { runQueuedJobs } from '../../server/src/jobs/worker'

const POLL_INTERVAL_MS = 10

// The queue times its retries by the database clock, which cannot be set.
async function rescheduleDueJobs({ database, clock }: ServerContext) {
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at <= ${clock.now()}),
      run_at => now()
    )
  `.execute(database)
}

async function waitForRunningJobs({ database }: ServerContext) {
  const runningJobs = sql`
    select from graphile_worker.jobs
    where locked_at > now() - interval '10 seconds'
  `
  while ((await runningJobs.execute(database)).rows.length > 0) {
    await sleep(POLL_INTERVAL_MS)
  }
}

/** Resolves once every sweep step and job that is due by the clock has run. */
export async function runDueWork(context: ServerContext): Promise<void> {
  await runSweep(context)
  await rescheduleDueJobs(context)
  await runQueuedJobs(context)
  await waitForRunningJobs(context)
}
