import {
  REFUSAL_STATUSES,
  type RefusalBody,
} from '@second-steep/domain/refusal'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

import { isDatabaseUnavailable, isDataException } from './database/errors'
import { RateLimitRefusal } from './http/rate-limit'
import { Refusal } from './http/refusal'

function convertToRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error
  const { statusCode = 500 } = error
  if (statusCode === 413) {
    return new Refusal('bodyTooLarge', 'That request is too large.')
  }
  if (statusCode < 500 || isDataException(error)) {
    return new Refusal('invalidRequest', "We couldn't read that request.")
  }
  if (isDatabaseUnavailable(error)) {
    return new Refusal(
      'serviceUnavailable',
      "We can't reach the cafe's system. Try again in a moment.",
    )
  }
  return new Refusal(
    'internalError',
    'Something went wrong on our side. Try again.',
  )
}

export function handleError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = convertToRefusal(error)
  const status = REFUSAL_STATUSES[code]
  if (status >= 500) {
    request.log[status === 500 ? 'error' : 'warn'](
      { err: error },
      'Request failed',
    )
  }
  if (error instanceof RateLimitRefusal)
    reply.header('retry-after', error.retryAfterSeconds)
  // Serialized here, so a route's own content type or schema does not apply.
  reply
    .status(status)
    .type('application/json')
    .send(JSON.stringify({ code, message, details } satisfies RefusalBody))
}

export function handleNotFound(): never {
  throw new Refusal('notFound', "We couldn't find that.")
}
