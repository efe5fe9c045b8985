import {
  Logger as WorkerLogger,
  run,
  type RunnerOptions,
  runOnce,
} from 'graphile-worker'
import { sql } from 'kysely'

import type { ServerContext } from '../context'
import type { JobPayloads } from '../database/enqueue-job'
import { sendOrderPush } from '../orders/send-order-push'
import { attemptRefund } from '../payments/attempt-refund'
import { repeatTask } from './repeat-task'

const JOB_CONCURRENCY = 8
const WORKER_POOL_SIZE = 3
const RESTART_DELAY_MS = 500
// A job makes one adapter call, so a much older lock has no live owner.
const JOB_LOCK_TIMEOUT_FACTOR = 3

type JobHandlers = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void>
}

function getWorkerOptions(context: ServerContext): RunnerOptions {
  const handlers: JobHandlers = {
    sendOrderPush: (payload) => sendOrderPush(context, payload),
    attemptRefund: ({ orderId }) => attemptRefund(context, orderId),
    removeCard: ({ processorToken }) =>
      context.payments.removeCard(processorToken),
  }
  return {
    connectionString: context.settings.DATABASE_URL,
    maxPoolSize: WORKER_POOL_SIZE,
    noHandleSignals: true,
    // `enqueueJob` is the only producer, so each payload has its declared type.
    taskList: handlers as RunnerOptions['taskList'],
    logger: new WorkerLogger(() => (level, message) => {
      context.logger[level === 'error' ? 'warn' : 'debug'](message)
    }),
  }
}

async function runWorker(context: ServerContext, signal: AbortSignal) {
  const runner = await run({
    ...getWorkerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: [],
  })
  // `stop` rejects only when the runner is already stopping.
  const stopRunner = () => runner.stop().catch(() => {})
  if (signal.aborted) return stopRunner()
  signal.addEventListener('abort', stopRunner)
  await runner.promise.finally(() =>
    signal.removeEventListener('abort', stopRunner),
  )
}

/** Runs queued jobs until the returned function is called. */
export function startJobWorker(context: ServerContext): () => Promise<void> {
  // graphile-worker does not await the query that releases a job, so a lost
  // connection would crash the process. The sweep unlocks that job instead.
  const logRejection = (err: unknown) =>
    context.logger.error({ err }, 'Unhandled rejection')
  process.on('unhandledRejection', logRejection)

  const stopWorker = repeatTask(
    (signal) => runWorker(context, signal),
    RESTART_DELAY_MS,
    context.logger.child({ task: 'jobWorker' }),
  )
  return async () => {
    await stopWorker()
    process.off('unhandledRejection', logRejection)
  }
}

/** Runs the jobs that are due, and resolves when none is left. */
export function runQueuedJobs(context: ServerContext): Promise<void> {
  return runOnce(getWorkerOptions(context))
}

/**
 * By itself, graphile-worker leaves a killed process's jobs locked for 4 hours.
 * It stamps `locked_at` with the database clock, hence `now()`.
 */
export async function unlockAbandonedJobs({
  database,
  settings,
}: ServerContext) {
  const timeoutMs = JOB_LOCK_TIMEOUT_FACTOR * settings.ADAPTER_TIMEOUT_MS
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - ${timeoutMs} * interval '1 millisecond'
    having count(*) > 0
  `.execute(database)
}
