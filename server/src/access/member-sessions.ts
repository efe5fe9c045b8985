import type { NotNull } from 'kysely'

import type { ServerContext } from '../context'
import type { Database, Transaction } from '../database/database'
import type { MemberRow } from '../database/tables/accounts'
import { createSessionToken, hashSessionToken } from './session-token'

export interface SignedInMember extends MemberRow {
  sessionTokenHash: string
}

/** Returns the bearer token, of which only a hash is stored. */
export async function createSession(
  transaction: Transaction,
  userId: string,
  createdAt: Date,
): Promise<string> {
  const token = createSessionToken()
  await transaction
    .insertInto('memberSessions')
    .values({ tokenHash: hashSessionToken(token), userId, createdAt })
    .execute()
  return token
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
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirst()
}

export async function signOut(
  database: Database,
  member: SignedInMember,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ pushToken: null, pushPlatform: null })
      .where('id', '=', member.id)
      .execute()
    await transaction
      .deleteFrom('memberSessions')
      .where('tokenHash', '=', member.sessionTokenHash)
      .execute()
  })
}
