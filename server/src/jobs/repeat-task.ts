import { setTimeout as sleep } from 'node:timers/promises'

import type { Logger } from 'pino'

/**
 * Runs `task` again `delayMs` after each run ends, logging failures. The
 * returned function aborts the task's signal and waits for the current run.
 */
export function repeatTask(
  task: (signal: AbortSignal) => Promise<void>,
  delayMs: number,
  logger: Logger,
): () => Promise<void> {
  const controller = new AbortController()
  const { signal } = controller

  async function runLoop() {
    while (!signal.aborted) {
      await task(signal).catch((err) =>
        logger.error({ err }, 'Background task failed'),
      )
      // `sleep` rejects only on abort, which ends the loop.
      await sleep(delayMs, undefined, { signal }).catch(() => {})
    }
  }

  const loop = runLoop()
  return () => {
    controller.abort()
    return loop
  }
}
