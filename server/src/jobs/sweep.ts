import { revokeIdleMemberSessions } from '../access/member-sessions'
import { deleteExpiredStaffSessions } from '../access/staff-sessions'
import { deleteUnusedPictures } from '../catalog/unused-pictures'
import type { ServerContext } from '../context'
import { expireHeldGifts } from '../gifts/held-gifts'
import { expireOrders } from '../orders/expire-orders'
import { retryRefunds } from '../payments/attempt-refund'
import { recoverCharges } from '../payments/recover-charges'
import { deleteOldSignInRecords } from '../sign-in/rate-limits'
import { deleteExpiredFailures } from '../staff/sign-in-throttle'
import { HOUR_MS } from '../time'
import { repeatTask } from './repeat-task'
import { unlockAbandonedJobs } from './worker'

const DEADLINE_INTERVAL_MS = 2000
const PRUNING_INTERVAL_MS = HOUR_MS

// Every process runs these, so each must be safe to run concurrently.
const SWEEP_STEPS = [
  { runStep: recoverCharges, intervalMs: DEADLINE_INTERVAL_MS },
  { runStep: expireOrders, intervalMs: DEADLINE_INTERVAL_MS },
  { runStep: retryRefunds, intervalMs: DEADLINE_INTERVAL_MS },
  { runStep: expireHeldGifts, intervalMs: DEADLINE_INTERVAL_MS },
  { runStep: unlockAbandonedJobs, intervalMs: DEADLINE_INTERVAL_MS },
  { runStep: deleteOldSignInRecords, intervalMs: PRUNING_INTERVAL_MS },
  { runStep: deleteExpiredFailures, intervalMs: PRUNING_INTERVAL_MS },
  { runStep: deleteExpiredStaffSessions, intervalMs: PRUNING_INTERVAL_MS },
  { runStep: revokeIdleMemberSessions, intervalMs: PRUNING_INTERVAL_MS },
  { runStep: deleteUnusedPictures, intervalMs: PRUNING_INTERVAL_MS },
]

/** Does everything that is due by `context.clock`, once. */
export async function runSweep(context: ServerContext): Promise<void> {
  for (const { runStep } of SWEEP_STEPS) await runStep(context)
}

/** Each step has its own loop, so a hanging adapter delays no other step. */
export function startSweeper(context: ServerContext): () => Promise<unknown> {
  const stopFunctions = SWEEP_STEPS.map(({ runStep, intervalMs }) =>
    repeatTask(
      () => runStep(context),
      intervalMs,
      context.logger.child({ task: runStep.name }),
    ),
  )
  return () => Promise.all(stopFunctions.map((stopLoop) => stopLoop()))
}
