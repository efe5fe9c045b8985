import type { ServerContext } from '../context'
import { hashSessionToken } from '../http/session-token'
import type { UserRow } from './tables'

export interface SignedInMember extends UserRow {
  sessionTokenHash: string
}

export function findMemberByToken(
  { database }: ServerContext,
  token: string,
): Promise<SignedInMember | undefined> {
  return database
    .selectFrom('memberSessions')
    .innerJoin('users', 'users.id', 'memberSessions.userId')
    .selectAll('users')
    .select('tokenHash as sessionTokenHash')
    .where('tokenHash', '=', hashSessionToken(token))
    .executeTakeFirst()
}
