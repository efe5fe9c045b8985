import { sql } from 'kysely'

import type { Transaction } from './database'

const LOCK_NAMESPACES = {
  phone: 1,
  address: 2,
  pushToken: 3,
  staffEmail: 4,
  staffRole: 5,
  staffRequest: 6,
}

/**
 * Locks a value that may have no row yet, until the transaction ends. Sign-in,
 * gifts and deletion all lock the phone number. Call it before any row lock.
 */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  namespace: keyof typeof LOCK_NAMESPACES,
  value: string,
): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_NAMESPACES[namespace]}, hashtext(${value}))
  `.execute(transaction)
}
