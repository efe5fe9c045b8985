import type { FastifyRequest } from 'fastify'
import { type DestinationStream, type Logger, pino } from 'pino'

// PostgreSQL and JSON.parse quote the offending value in their messages.
const QUOTED_VALUE_WITH_DIGITS = /"[^"\n]*\d[^"\n]*"/g

/** Omits every other property: `detail` of a PostgreSQL error holds row values. */
function serializeError(error: NodeJS.ErrnoException) {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(QUOTED_VALUE_WITH_DIGITS, '"[redacted]"'),
  }
}

/** Logs the route pattern: a path or query may hold a token or phone number. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url }
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: serializeError, req: serializeRequest } },
    destination,
  )
}
