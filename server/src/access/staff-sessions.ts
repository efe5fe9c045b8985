import type { StaffRole } from '@second-steep/domain/contracts/staff/account'

import type { ServerContext } from '../context'
import { addMilliseconds, HOUR_MS } from '../time'
import { hashSessionToken } from './session-token'

export const STAFF_COOKIE_NAME = 'staff_session'
export const STAFF_SESSION_LIFETIME_MS = 30 * 24 * HOUR_MS

export interface SignedInStaff {
  id: string
  email: string
  name: string
  role: StaffRole
  sessionTokenHash: string
}

export function findStaffByToken(
  { database, clock }: ServerContext,
  token: string,
): Promise<SignedInStaff | undefined> {
  return database
    .selectFrom('staffSessions')
    .innerJoin('staffAccounts', 'staffAccounts.id', 'staffSessions.staffId')
    .select(['id', 'email', 'name', 'role', 'tokenHash as sessionTokenHash'])
    .where('tokenHash', '=', hashSessionToken(token))
    .where('expiresAt', '>', clock.now())
    .where('disabledAt', 'is', null)
    .executeTakeFirst()
}

/** Restarts the session's lifetime, so a device in use stays signed in. */
export async function renewStaffSession(
  { database, clock }: ServerContext,
  { sessionTokenHash }: SignedInStaff,
): Promise<void> {
  await database
    .updateTable('staffSessions')
    .set({ expiresAt: addMilliseconds(clock.now(), STAFF_SESSION_LIFETIME_MS) })
    .where('tokenHash', '=', sessionTokenHash)
    .execute()
}
