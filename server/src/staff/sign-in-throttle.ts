import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import { Refusal } from '../http/refusal'
import { addMilliseconds, MINUTE_MS } from '../time'

const WINDOW_MINUTES = 15
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10
const MAX_FAILURES_PER_ADDRESS = 50
// Higher than one address can reach, so it cannot lock the cafe out.
const MAX_FAILURES_PER_EMAIL = 100

export interface SignInAttempt {
  email: string
  address: string
  createdAt: Date
}

function getWindowStart(now: Date): Date {
  return addMilliseconds(now, -WINDOW_MINUTES * MINUTE_MS)
}

export async function assertNotThrottled(
  database: Database,
  { email, address, createdAt }: SignInAttempt,
): Promise<void> {
  const failures = await database
    .selectFrom('staffSignInFailures')
    .select(['email', 'address'])
    .where((eb) => eb.or({ email, address }))
    .where('createdAt', '>', getWindowStart(createdAt))
    .execute()
  const byEmail = failures.filter((failure) => failure.email === email)
  const byAddress = failures.filter((failure) => failure.address === address)
  const byBoth = byEmail.filter((failure) => failure.address === address)

  if (
    byBoth.length >= MAX_FAILURES_PER_EMAIL_AND_ADDRESS ||
    byAddress.length >= MAX_FAILURES_PER_ADDRESS ||
    byEmail.length >= MAX_FAILURES_PER_EMAIL
  ) {
    throw new Refusal(
      'tooManySignIns',
      `Too many wrong passwords. Try again in ${WINDOW_MINUTES} minutes.`,
    )
  }
}

export async function deleteExpiredFailures({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('staffSignInFailures')
    .where('createdAt', '<=', getWindowStart(clock.now()))
    .execute()
}
