import { sql } from 'kysely'

import type { Transaction } from '../database/database'
import { Refusal } from '../http/refusal'
import { lockAccounts } from '../ledger/post-entries'
import type { MemberRow } from './tables'

const LOCK_NAMESPACES = { phone: 1, address: 2, pushToken: 3 }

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

/**
 * Locks the signed-in member together with `otherUserId`. Refuses if the account
 * was deleted after the request was authenticated.
 */
export async function lockMember(
  transaction: Transaction,
  memberId: string,
  otherUserId?: string,
): Promise<MemberRow> {
  const userIds = otherUserId ? [memberId, otherUserId] : [memberId]
  const accounts = await lockAccounts(transaction, userIds)
  const member = accounts.find(({ id }) => id === memberId)
  if (!member?.phone) throw new Refusal('notSignedIn', 'Sign in to continue.')
  return { ...member, phone: member.phone }
}
