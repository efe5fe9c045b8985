import { once } from 'node:events'

import type { WebSocket } from '@fastify/websocket'
import {
  LIVE_HEARTBEAT_INTERVAL_MS,
  type LiveMessage,
} from '@second-steep/domain/live'
import * as z from 'zod'

import { findMemberByToken } from '../access/member-sessions'
import type { ServerContext } from '../context'
import type { ListenerEvent } from '../database/live-listener'
import type { App } from '../http/app'
import { UNLISTED_PUBLIC_ROUTE } from '../http/route-options'
import { type Audience, SocketRegistry } from './socket-registry'

const HANDSHAKE_TIMEOUT_MS = 10_000
const POLICY_VIOLATION_CLOSE_CODE = 1008

const handshakeSchema = z.object({ token: z.string().nullable() })

function forwardEvent(registry: SocketRegistry, event: ListenerEvent) {
  if (event.type === 'order') {
    const message = { type: event.type, orderId: event.orderId }
    registry.sendMessage('staff', message)
    if (event.userId) registry.sendMessage(`member:${event.userId}`, message)
  } else if (event.type === 'account') {
    registry.sendMessage(`member:${event.userId}`, { type: event.type })
  } else {
    registry.sendMessage('everyone', { type: event.type })
  }
}

/** A revoked token connects as a guest; the refetch after `resync` gets the 401. */
async function readHandshake(
  context: ServerContext,
  socket: WebSocket,
): Promise<Audience[]> {
  const signal = AbortSignal.timeout(HANDSHAKE_TIMEOUT_MS)
  const [data] = await once(socket, 'message', { signal })
  const { token } = handshakeSchema.parse(JSON.parse(String(data)))
  const member = token ? await findMemberByToken(context, token) : undefined
  return member ? ['everyone', `member:${member.id}`] : ['everyone']
}

export function registerLiveRoutes(app: App, context: ServerContext): void {
  const registry = new SocketRegistry()
  context.live.subscribe((event) => forwardEvent(registry, event))

  const heartbeatTimer = setInterval(
    () => registry.sendMessage('everyone', { type: 'heartbeat' }),
    LIVE_HEARTBEAT_INTERVAL_MS,
  )
  app.addHook('onClose', async () => clearInterval(heartbeatTimer))

  function subscribeSocket(socket: WebSocket, audiences: Audience[]) {
    for (const audience of audiences) registry.addSocket(audience, socket)
    socket.send(JSON.stringify({ type: 'resync' } satisfies LiveMessage))
  }

  app.get('/live', { ...UNLISTED_PUBLIC_ROUTE, websocket: true }, (socket) =>
    readHandshake(context, socket).then(
      (audiences) => subscribeSocket(socket, audiences),
      () => socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Handshake failed'),
    ),
  )

  app.get(
    '/staff/live',
    { websocket: true, config: { access: 'barista' }, schema: { hide: true } },
    (socket) => subscribeSocket(socket, ['everyone', 'staff']),
  )
}
