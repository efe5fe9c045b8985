import type { StaffRole } from '@second-steep/domain/contracts/staff/account'

import type { ServerContext } from '../context'
import { addMilliseconds, DAY_MS } from '../time'
import { hashSessionToken } from './session-token'

export const STAFF_COOKIE_NAME = 'staff_session'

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

export function getStaffSessionExpiry({
  clock,
  settings,
}: ServerContext): Date {
  return addMilliseconds(clock.now(), settings.STAFF_SESSION_IDLE_DAYS * DAY_MS)
}

/** Restarts the session's lifetime, so a device in use stays signed in. */
export async function renewStaffSession(
  context: ServerContext,
  { sessionTokenHash }: SignedInStaff,
): Promise<void> {
  await context.database
    .updateTable('staffSessions')
    .set({ expiresAt: getStaffSessionExpiry(context) })
    .where('tokenHash', '=', sessionTokenHash)
    .execute()
}

export async function deleteExpiredStaffSessions({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('staffSessions')
    .where('expiresAt', '<=', clock.now())
    .execute()
}
