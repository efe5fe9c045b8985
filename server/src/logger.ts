import { type FastifyReply, type FastifyRequest, LogController } from 'fastify'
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

/** Logs one line per request, where Fastify's default is two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request')
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime }
    if (error) reply.log.error({ ...fields, err: error }, 'request errored')
    else reply.log.info(fields, 'request completed')
  }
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
