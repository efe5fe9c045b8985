import { SIGN_IN_RESEND_SECONDS } from '@second-steep/domain/limits'

import type { ServerContext } from '../context'
import type { Transaction } from '../database/database'
import { assertWithinLimits, type RateLimit } from '../http/rate-limit'
import type { Settings } from '../settings'
import { addMilliseconds, DAY_MS, HOUR_MS } from '../time'

const MAX_FAILURES_PER_PHONE_PER_HOUR = 10

async function loadFailureLimit(
  transaction: Transaction,
  phoneHash: string,
): Promise<RateLimit> {
  const failures = await transaction
    .selectFrom('signInFailures')
    .select('createdAt')
    .where('phoneHash', '=', phoneHash)
    .execute()
  return {
    events: failures,
    maxCount: MAX_FAILURES_PER_PHONE_PER_HOUR,
    windowMs: HOUR_MS,
    code: 'tooManyAttempts',
    reason: 'Too many wrong codes for this number.',
  }
}

interface CodeRequest {
  phoneHash: string
  addressHash: string
  createdAt: Date
}

/** Undelivered codes are not counted, so an SMS outage locks no phone out. */
async function loadPhoneLimits(
  transaction: Transaction,
  settings: Settings,
  { phoneHash, addressHash }: CodeRequest,
): Promise<RateLimit[]> {
  const codes = await transaction
    .selectFrom('signInCodes')
    .select(['addressHash', 'createdAt'])
    .where('phoneHash', '=', phoneHash)
    .where('deliveryFailed', '=', false)
    .execute()
  const dailyLimit = {
    windowMs: DAY_MS,
    code: 'tooManyCodes',
    reason: "We've sent too many codes to this number.",
  } as const
  return [
    {
      events: codes,
      maxCount: 1,
      windowMs: SIGN_IN_RESEND_SECONDS * 1000,
      code: 'resendTooSoon',
      reason: "We've just sent you a code.",
    },
    {
      ...dailyLimit,
      events: codes.filter((code) => code.addressHash === addressHash),
      maxCount: settings.CODES_PER_PHONE_AND_ADDRESS_PER_DAY,
    },
    {
      ...dailyLimit,
      events: codes,
      maxCount: settings.CODES_PER_PHONE_PER_DAY,
    },
  ]
}

/** Undelivered codes are counted: a send that timed out may still be billed. */
async function loadAddressLimit(
  transaction: Transaction,
  settings: Settings,
  { addressHash, createdAt }: CodeRequest,
): Promise<RateLimit> {
  const codes = await transaction
    .selectFrom('signInCodes')
    .select('createdAt')
    .where('addressHash', '=', addressHash)
    .where('createdAt', '>', addMilliseconds(createdAt, -HOUR_MS))
    .execute()
  return {
    events: codes,
    maxCount: settings.CODES_PER_ADDRESS_PER_HOUR,
    windowMs: HOUR_MS,
    code: 'tooManyCodes',
    reason: 'Too many codes were asked for from this network.',
  }
}

/** The caller holds the advisory locks on the phone and the address. */
export async function assertCodeAllowed(
  transaction: Transaction,
  settings: Settings,
  request: CodeRequest,
): Promise<void> {
  const phoneLimits = await loadPhoneLimits(transaction, settings, request)
  const addressLimit = await loadAddressLimit(transaction, settings, request)
  assertWithinLimits([...phoneLimits, addressLimit], request.createdAt)
}

/** The caller holds the advisory lock on the phone. */
export async function assertAttemptAllowed(
  transaction: Transaction,
  phoneHash: string,
  now: Date,
): Promise<void> {
  assertWithinLimits([await loadFailureLimit(transaction, phoneHash)], now)
}

/** Deletes the rows that are older than the longest window. */
export async function deleteOldSignInRecords({
  database,
  clock,
}: ServerContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -DAY_MS)
  for (const table of ['signInCodes', 'signInFailures'] as const) {
    await database.deleteFrom(table).where('createdAt', '<', cutoff).execute()
  }
}
