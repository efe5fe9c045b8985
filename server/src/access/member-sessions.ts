import type { NotNull } from 'kysely'

import type { ServerContext } from '../context'
import type { Database, Transaction } from '../database/database'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import { type MemberRow, USER_COLUMNS } from '../database/tables/accounts'
import { addMilliseconds, DAY_MS } from '../time'
import { createSessionToken, hashSessionToken } from './session-token'

// A session's `lastUsedAt` lags its last use by up to this long.
const USE_RESOLUTION_MS = DAY_MS

export interface SignedInMember extends MemberRow {
  sessionTokenHash: string
}

/** Returns the bearer token, of which only a hash is stored. */
export async function createMemberSession(
  transaction: Transaction,
  userId: string,
  createdAt: Date,
): Promise<string> {
  const token = createSessionToken()
  await transaction
    .insertInto('memberSessions')
    .values({
      tokenHash: hashSessionToken(token),
      userId,
      createdAt,
      lastUsedAt: createdAt,
    })
    .execute()
  return token
}

const selectSessionMember = prepareQuery(
  'selectSessionMember',
  (database, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
    database
      .selectFrom('memberSessions')
      .innerJoin('users', 'users.id', 'memberSessions.userId')
      .select([...USER_COLUMNS, 'tokenHash as sessionTokenHash', 'lastUsedAt'])
      .where('tokenHash', '=', tokenHash)
      .$narrowType<{ phone: NotNull }>(),
)

/** Also records the session's use, which costs one write a day. */
export async function findMemberByToken(
  { database, clock }: ServerContext,
  token: string,
): Promise<SignedInMember | undefined> {
  const [member] = await selectSessionMember(database, {
    tokenHash: hashSessionToken(token),
  })

  const now = clock.now()
  if (member && addMilliseconds(member.lastUsedAt, USE_RESOLUTION_MS) < now) {
    await database
      .updateTable('memberSessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', member.sessionTokenHash)
      .execute()
  }
  return member
}

/** Drops the push token too, unless another of the member's phones registered it. */
export async function revokeMemberSession(
  database: Database,
  userId: string,
  tokenHash: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ pushToken: null, pushPlatform: null })
      .where('id', '=', userId)
      .where((eb) =>
        eb('pushSessionHash', '=', tokenHash).or('pushSessionHash', 'is', null),
      )
      .execute()
    await transaction
      .deleteFrom('memberSessions')
      .where('tokenHash', '=', tokenHash)
      .execute()
  })
}

export async function revokeIdleMemberSessions({
  database,
  clock,
  settings,
}: ServerContext): Promise<void> {
  const maxAgeMs =
    settings.MEMBER_SESSION_IDLE_DAYS * DAY_MS + USE_RESOLUTION_MS
  const idleSessions = await database
    .selectFrom('memberSessions')
    .select(['userId', 'tokenHash'])
    .where('lastUsedAt', '<', addMilliseconds(clock.now(), -maxAgeMs))
    .execute()
  for (const { userId, tokenHash } of idleSessions) {
    await revokeMemberSession(database, userId, tokenHash)
  }
}
