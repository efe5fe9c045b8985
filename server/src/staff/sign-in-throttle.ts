import type { ServerContext } from '../context'
import type { Database } from '../database/database'
import { assertWithinLimits } from '../http/rate-limit'
import { addMilliseconds, MINUTE_MS } from '../time'

const WINDOW_MS = 15 * MINUTE_MS
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10
const MAX_FAILURES_PER_ADDRESS = 50
// Higher than one address can reach, so it cannot lock the cafe out.
const MAX_FAILURES_PER_EMAIL = 100

export interface SignInAttempt {
  email: string
  address: string
  createdAt: Date
}

export async function assertNotThrottled(
  database: Database,
  { email, address, createdAt }: SignInAttempt,
): Promise<void> {
  const failures = await database
    .selectFrom('staffSignInFailures')
    .select(['email', 'address', 'createdAt'])
    .where((eb) => eb.or({ email, address }))
    .execute()
  const byEmail = failures.filter((failure) => failure.email === email)
  const byAddress = failures.filter((failure) => failure.address === address)
  const byBoth = byEmail.filter((failure) => failure.address === address)

  const limit = {
    windowMs: WINDOW_MS,
    code: 'tooManySignIns',
    reason: 'Too many wrong passwords.',
  } as const
  assertWithinLimits(
    [
      {
        ...limit,
        events: byBoth,
        maxCount: MAX_FAILURES_PER_EMAIL_AND_ADDRESS,
      },
      { ...limit, events: byAddress, maxCount: MAX_FAILURES_PER_ADDRESS },
      { ...limit, events: byEmail, maxCount: MAX_FAILURES_PER_EMAIL },
    ],
    createdAt,
  )
}

export async function deleteExpiredFailures({
  database,
  clock,
}: ServerContext): Promise<void> {
  await database
    .deleteFrom('staffSignInFailures')
    .where('createdAt', '<=', addMilliseconds(clock.now(), -WINDOW_MS))
    .execute()
}
