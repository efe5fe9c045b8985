import { hash, verify } from '@node-rs/argon2'
import type { StaffCredentials } from '@second-steep/domain/contracts/staff/account'

import { createSessionToken, hashSessionToken } from '../access/session-token'
import { getStaffSessionExpiry } from '../access/staff-sessions'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Database, Transaction } from '../database/database'
import { getNetworkKey } from '../http/network-key'
import { Refusal } from '../http/refusal'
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
  expiresAt: Date,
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
      expiresAt,
    })
    .execute()
  return token
}

/** Returns the token of a new session. */
export async function signInStaff(
  context: ServerContext,
  credentials: StaffCredentials,
  address: string,
): Promise<string> {
  const { database, clock } = context
  const attempt = {
    email: credentials.email,
    address: getNetworkKey(address),
    createdAt: clock.now(),
  }
  await assertNotThrottled(database, attempt)
  const verifiedHash = await verifyPassword(database, credentials)

  const token = await database.transaction().execute(async (transaction) => {
    // Checked again under a lock, so parallel attempts cannot exceed the limit.
    await acquireAdvisoryLock(transaction, 'staffEmail', attempt.email)
    await assertNotThrottled(transaction, attempt)
    const token =
      verifiedHash &&
      (await createSession(
        transaction,
        attempt,
        verifiedHash,
        getStaffSessionExpiry(context),
      ))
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
