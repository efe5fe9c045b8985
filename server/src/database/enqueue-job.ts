import { sql } from 'kysely'

import type { PushMessage } from '../services/services'
import type { Transaction } from './database'

export interface JobPayloads {
  sendOrderPush: { orderId: string; kind: PushMessage['kind'] }
  attemptRefund: { orderId: string }
  removeCard: { processorToken: string }
}

// The worker waits e^attempt seconds between attempts: 9 span about 80 minutes.
const MAX_ATTEMPTS: Record<keyof JobPayloads, number> = {
  sendOrderPush: 9,
  attemptRefund: 25,
  removeCard: 25,
}

/** The job runs at least once, and only if `transaction` commits. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  transaction: Transaction,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, max_attempts => ${MAX_ATTEMPTS[name]}
    )
  `.execute(transaction)
}
