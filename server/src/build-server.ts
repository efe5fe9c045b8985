import cookie from '@fastify/cookie'
import cors from '@fastify/cors'
import websocket from '@fastify/websocket'
import { SERVER_TIME_HEADER } from '@second-steep/domain/live'
import fastify, { type FastifyBaseLogger } from 'fastify'
import helmet from 'helmet'

import { registerGuards } from './access/guards'
import type { ServerContext } from './context'
import { handleError, handleNotFound } from './error-handler'
import type { App } from './http/app'
import { registerBackOffice } from './http/back-office'
import { registerConnectionDraining } from './http/drain-connections'
import { registerValidation } from './http/validation'
import { RequestLogController } from './logger'
import { registerOpenApi } from './openapi'
import { registerRoutes } from './routes'

const BODY_LIMIT_BYTES = 64 * 1024
const SOCKET_MESSAGE_LIMIT_BYTES = 1024
const PREFLIGHT_CACHE_SECONDS = 7200
// Fits a percent-encoded idempotency key of the maximum length.
const MAX_PARAM_LENGTH = 600
const REQUEST_TIMEOUT_MS = 120_000

async function registerHeaders(app: App, { settings, clock }: ServerContext) {
  const isHttps = settings.PUBLIC_URL.startsWith('https:')
  // Built once: @fastify/helmet parses these options again on every request.
  const setSecurityHeaders = helmet({
    strictTransportSecurity: isHttps,
    // The app loads menu pictures from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  })
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  )
  // Credentials are not allowed, so another origin cannot use the staff cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  })
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, clock.now().toISOString())
    done()
  })
}

/** Builds the HTTP server without listening or starting background work. */
export async function buildServer(
  context: ServerContext,
  backOfficeDirectory?: string,
): Promise<App> {
  const loggerInstance: FastifyBaseLogger = context.logger
  const app: App = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
    routerOptions: { maxParamLength: MAX_PARAM_LENGTH },
    frameworkErrors: handleError,
    return503OnClosing: false,
  })
  app.setErrorHandler(handleError)
  app.setNotFoundHandler(handleNotFound)
  registerValidation(app)

  await registerHeaders(app, context)
  await app.register(cookie)
  await app.register(websocket, {
    options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES },
  })
  registerConnectionDraining(app)
  registerGuards(app, context)
  await registerOpenApi(app)

  await registerRoutes(app, context)
  if (backOfficeDirectory) await registerBackOffice(app, backOfficeDirectory)
  return app
}
