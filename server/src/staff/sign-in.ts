import { hash, verify } from '@node-rs/argon2'
import type { StaffCredentials } from '@second-steep/domain/contracts/staff/account'
import { sql } from 'kysely'

import { createSessionToken, hashSessionToken } from '../access/session-token'
import { STAFF_SESSION_LIFETIME_MS } from '../access/staff-sessions'
import type { ServerContext } from '../context'
import type { Database, Transaction } from '../database/database'
import { getNetworkKey } from '../http/network-key'
import { Refusal } from '../http/refusal'
import { addMilliseconds } from '../time'
import { assertNotThrottled, type SignInAttempt } from './sign-in-throttle'

/** Returns the stored hash that `password` matches, else null. */
async function verifyPassword(
  database: Database,
  { email, password }: StaffCredentials,
): Promise<string | null> {
  const account = await database
    .selectFrom('staffAccounts')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst()
  if (!account) {
    // Takes as long as `verify`, so timing does not reveal who has an account.
    await hash(password)
    return null
  }
  const isMatch = await verify(account.passwordHash, password)
  return isMatch ? account.passwordHash : null
}

/** Returns null when the account is disabled or its password has changed. */
async function createSession(
  transaction: Transaction,
  { email, createdAt }: SignInAttempt,
  verifiedHash: string,
): Promise<string | null> {
  const account = await transaction
    .selectFrom('staffAccounts')
    .select('id')
    .where('email', '=', email)
    .where('passwordHash', '=', verifiedHash)
    .where('disabledAt', 'is', null)
    .forShare()
    .executeTakeFirst()
  if (!account) return null

  const token = createSessionToken()
  await transaction
    .insertInto('staffSessions')
    .values({
      tokenHash: hashSessionToken(token),
      staffId: account.id,
      createdAt,
      expiresAt: addMilliseconds(createdAt, STAFF_SESSION_LIFETIME_MS),
    })
    .execute()
  return token
}

/** Returns the token of a new session. */
export async function signInStaff(
  { database, clock }: ServerContext,
  credentials: StaffCredentials,
  address: string,
): Promise<string> {
  const attempt = {
    email: credentials.email,
    address: getNetworkKey(address),
    createdAt: clock.now(),
  }
  await assertNotThrottled(database, attempt)
  const verifiedHash = await verifyPassword(database, credentials)

  const token = await database.transaction().execute(async (transaction) => {
    // Checked again under a lock, so parallel attempts cannot exceed the limit.
    await sql`select pg_advisory_xact_lock(hashtext(${attempt.email}))`.execute(
      transaction,
    )
    await assertNotThrottled(transaction, attempt)
    const token =
      verifiedHash && (await createSession(transaction, attempt, verifiedHash))
    if (!token)
      await transaction
        .insertInto('staffSignInFailures')
        .values(attempt)
        .execute()
    return token
  })
  if (!token) {
    throw new Refusal(
      'wrongCredentials',
      "That email and password don't match an active account.",
    )
  }
  return token
}

export async function deleteExpiredSessions({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('staffSessions')
    .where('expiresAt', '<=', clock.now())
    .execute()
}
