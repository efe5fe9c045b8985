import { createHmac, hash } from 'node:crypto'

import type {
  OptionalIdempotencyHeaders,
  ReusedKeyDetails,
} from '@second-steep/domain/contracts/staff/idempotency'
import type { FastifyRequest } from 'fastify'

import { getStaff } from '../access/guards'
import { acquireAdvisoryLock } from '../database/advisory-lock'
import type { Transaction } from '../database/database'
import { Refusal } from '../http/refusal'

export type CreationRequest = Pick<FastifyRequest, 'staff' | 'url' | 'body'> & {
  headers: OptionalIdempotencyHeaders
}

/**
 * Runs `createRecord` and returns its record's id. A repeat of the request's
 * optional Idempotency-Key returns the first id, and creates nothing.
 */
export async function createRecordOnce(
  transaction: Transaction,
  request: CreationRequest,
  createRecord: () => Promise<string>,
): Promise<string> {
  const idempotencyKey = request.headers['idempotency-key']
  if (!idempotencyKey) return createRecord()

  const staffId = getStaff(request).id
  const keyHash = hash('sha256', idempotencyKey, 'base64url')
  // A body can hold a password, so its hash depends on the key, which is not stored.
  const requestHash = createHmac('sha256', idempotencyKey)
    .update(JSON.stringify([request.url, request.body]))
    .digest('base64url')

  await acquireAdvisoryLock(transaction, 'staffRequest', keyHash)
  const firstRequest = await transaction
    .selectFrom('staffRequests')
    .select(['requestHash', 'recordId'])
    .where((eb) => eb.and({ staffId, keyHash }))
    .executeTakeFirst()
  if (firstRequest?.requestHash === requestHash) return firstRequest.recordId
  if (firstRequest) {
    throw new Refusal(
      'idempotencyKeyReused',
      "Your earlier attempt went through, so these changes weren't saved. Close this form to see the result.",
      { recordId: firstRequest.recordId } satisfies ReusedKeyDetails,
    )
  }

  const recordId = await createRecord()
  await transaction
    .insertInto('staffRequests')
    .values({ staffId, keyHash, requestHash, recordId })
    .execute()
  return recordId
}
