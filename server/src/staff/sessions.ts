import type { StaffRole } from '@second-steep/domain/contracts/staff/account'

import type { ServerContext } from '../context'
import { hashSessionToken } from '../http/session-token'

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
