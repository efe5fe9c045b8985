import { randomInt } from 'node:crypto'

import { SIGN_IN_CODE_LENGTH } from '@second-steep/domain/limits'

import { createKeyedHash } from '../accounts/keyed-hash'
import type { ServerContext } from '../context'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import { getNetworkKey } from '../http/network-key'
import { Refusal } from '../http/refusal'
import { addMilliseconds, MINUTE_MS } from '../time'
import { assertCodeAllowed } from './rate-limits'

const CODE_LIFETIME_MS = 5 * MINUTE_MS

function createCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  )
}

function storeCode(
  { database, settings, clock }: ServerContext,
  { phone, address, code }: { phone: string; address: string; code: string },
) {
  const phoneHash = createKeyedHash(settings, 'phone', phone)
  const addressHash = createKeyedHash(
    settings,
    'address',
    getNetworkKey(address),
  )
  return database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'phone', phone)
    await acquireAdvisoryLock(transaction, 'address', addressHash)
    const request = { phoneHash, addressHash, createdAt: clock.now() }
    await assertCodeAllowed(transaction, settings, request)
    return transaction
      .insertInto('signInCodes')
      .values({
        ...request,
        codeHash: createKeyedHash(settings, 'signInCode', phone + code),
        expiresAt: addMilliseconds(request.createdAt, CODE_LIFETIME_MS),
      })
      .returning('id')
      .executeTakeFirstOrThrow()
  })
}

/** `phone` is E.164 and `address` is the client's IP address. */
export async function sendSignInCode(
  context: ServerContext,
  phone: string,
  address: string,
): Promise<void> {
  const code = createCode()
  const { id } = await storeCode(context, { phone, address, code })
  try {
    await context.sms.sendCode(phone, code)
  } catch {
    await context.database
      .updateTable('signInCodes')
      .set({ deliveryFailed: true })
      .where('id', '=', id)
      .execute()
    throw new Refusal(
      'smsUnavailable',
      "We couldn't text that number. Check it and try again.",
    )
  }
}
