import { readFile } from 'node:fs/promises'

import cors from '@fastify/cors'
import websocket from '@fastify/websocket'
import { parsePhone } from '@second-steep/domain/phone'
import fastify from 'fastify'
import * as z from 'zod'

import type { ServerContext } from '../../../server/src/context'
import { handleError } from '../../../server/src/error-handler'
import type { App } from '../../../server/src/http/app'
import { registerValidation } from '../../../server/src/http/validation'
import { MEMBER_LOGINS, STAFF_LOGINS } from '../../demo/logins'
import { FAULT_MODES, type FaultSwitch } from '../fault-switch'
import { runDueWork } from '../run-due-work'
import type { StandIns } from '../stand-ins/stand-ins'

interface ConsoleTarget {
  context: ServerContext
  standIns: StandIns
  faultSwitch: FaultSwitch
}

const PAGE_FILES = [
  { url: '/', fileName: 'page.html', type: 'text/html' },
  { url: '/page.css', fileName: 'page.css', type: 'text/css' },
]

const clockSchema = z.object({
  now: z.union([
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
    z.null(),
  ]),
})

function registerRecordRoutes(app: App, { context, standIns }: ConsoleTarget) {
  const { sms, push, payments } = standIns
  app.get('/logins', async () => ({
    staff: Object.values(STAFF_LOGINS),
    members: Object.values(MEMBER_LOGINS),
  }))
  app.get(
    '/sms',
    { schema: { querystring: z.object({ phone: z.string().optional() }) } },
    async ({ query: { phone } }) => {
      if (!phone) return sms.messages.toReversed()
      // An unencoded "+" in a query string arrives as a space.
      const e164 = parsePhone(
        phone.replace(/^ /, '+'),
        context.settings.CAFE_COUNTRY,
      )?.e164
      return sms.messages.filter((message) => message.phone === e164).reverse()
    },
  )
  app.get('/push', async () =>
    push.messages.map(({ token, kind, orderId }) => ({ token, kind, orderId })),
  )
  app.get('/payments', async () => ({
    charges: payments.charges,
    refunds: payments.refunds,
  }))
}

function registerSwitchRoutes(
  app: App,
  { context, standIns: { clock }, faultSwitch }: ConsoleTarget,
) {
  app.get('/switches', async () => ({
    mode: faultSwitch.mode,
    now: clock.now(),
  }))
  app.put(
    '/fault',
    { schema: { body: z.object({ mode: z.enum(FAULT_MODES) }) } },
    (request, reply) => {
      faultSwitch.setMode(request.body.mode)
      return reply.status(204).send()
    },
  )
  app.put('/clock', { schema: { body: clockSchema } }, (request, reply) => {
    clock.setTime(request.body.now)
    return reply.status(204).send()
  })
  app.post('/sweep', async (_request, reply) => {
    await runDueWork(context)
    return reply.status(204).send()
  })
}

/** Relays each text and push to the dev app, which draws them as banners. */
function registerEventRelay(app: App, { sms, push }: StandIns) {
  function broadcastEvent(event: object) {
    for (const socket of app.websocketServer.clients)
      socket.send(JSON.stringify(event))
  }
  sms.on('message', (message) => broadcastEvent({ type: 'sms', ...message }))
  push.on('message', (message) => broadcastEvent({ type: 'push', ...message }))
  app.get('/events', { websocket: true }, () => {})
}

export async function buildConsole(target: ConsoleTarget): Promise<App> {
  const app: App = fastify({
    forceCloseConnections: true,
    logger: { level: 'error' },
  })
  app.setErrorHandler(handleError)
  registerValidation(app)
  await app.register(cors, { methods: ['GET', 'POST', 'PUT'] })
  await app.register(websocket)

  for (const { url, fileName, type } of PAGE_FILES) {
    const content = await readFile(new URL(fileName, import.meta.url), 'utf8')
    app.get(url, (_request, reply) => reply.type(type).send(content))
  }
  registerRecordRoutes(app, target)
  registerSwitchRoutes(app, target)
  registerEventRelay(app, target.standIns)
  return app
}
