import { areHashesEqual, createKeyedHash } from '../accounts/keyed-hash'
import type { Transaction } from '../database/database'
import { Refusal } from '../http/refusal'
import type { Settings } from '../settings'
import { assertAttemptAllowed } from './rate-limits'

const MAX_ATTEMPTS_PER_CODE = 5

function findLatestCode(transaction: Transaction, phoneHash: string) {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .where('deliveryFailed', '=', false)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
}

async function recordFailure(
  transaction: Transaction,
  { id, phoneHash }: { id: string; phoneHash: string },
  createdAt: Date,
) {
  await transaction
    .updateTable('signInCodes')
    .set((eb) => ({ wrongAttemptCount: eb('wrongAttemptCount', '+', 1) }))
    .where('id', '=', id)
    .execute()
  await transaction
    .insertInto('signInFailures')
    .values({ phoneHash, createdAt })
    .execute()
}

/**
 * Marks the phone's latest code as used if `code` matches it. A mismatch returns
 * false rather than throwing, so that the failure count commits. The caller
 * holds the advisory lock on the phone.
 */
export async function consumeCode(
  transaction: Transaction,
  settings: Settings,
  { phone, code, now }: { phone: string; code: string; now: Date },
): Promise<boolean> {
  const phoneHash = createKeyedHash(settings, 'phone', phone)
  await assertAttemptAllowed(transaction, phoneHash, now)

  const storedCode = await findLatestCode(transaction, phoneHash)
  if (!storedCode || storedCode.usedAt || storedCode.expiresAt <= now) {
    throw new Refusal(
      'codeExpired',
      'That code has expired. Ask for a new one.',
    )
  }
  if (storedCode.wrongAttemptCount >= MAX_ATTEMPTS_PER_CODE) {
    throw new Refusal(
      'codeExhausted',
      'Too many wrong tries. Ask for a new code.',
    )
  }

  const codeHash = createKeyedHash(settings, 'signInCode', phone + code)
  if (!areHashesEqual(codeHash, storedCode.codeHash)) {
    await recordFailure(transaction, storedCode, now)
    return false
  }
  await transaction
    .updateTable('signInCodes')
    .set({ usedAt: now })
    .where('id', '=', storedCode.id)
    .execute()
  return true
}
