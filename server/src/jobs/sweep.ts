import { sql } from 'kysely'

import type { ServerContext } from '../context'
import { FEATURES } from '../features'
import { addMilliseconds, MINUTE_MS } from '../time'
import { repeatTask } from './repeat-task'

const SWEEP_INTERVAL_MS = 2000

// Longer than any job, since ADAPTER_TIMEOUT_MS bounds each adapter call.
const JOB_LOCK_TIMEOUT_MS = MINUTE_MS

/** By itself, graphile-worker leaves a killed process's jobs locked for 4 hours. */
async function unlockAbandonedJobs({ database, clock }: ServerContext) {
  const cutoff = addMilliseconds(clock.now(), -JOB_LOCK_TIMEOUT_MS)
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${cutoff}
    having count(*) > 0
  `.execute(database)
}

const SWEEP_STEPS = [
  ...FEATURES.flatMap(({ sweepSteps }) => sweepSteps),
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
