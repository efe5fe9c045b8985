import type { WebSocket } from '@fastify/websocket'
import type { LiveMessage } from '@second-steep/domain/live'

export type Audience = 'everyone' | 'staff' | `member:${string}`

/** The open sockets of this process, indexed by audience. */
export class SocketRegistry {
  readonly #socketsByAudience = new Map<Audience, Set<WebSocket>>()

  addSocket(audience: Audience, socket: WebSocket): void {
    if (socket.readyState !== socket.OPEN) return
    const sockets = this.#socketsByAudience.get(audience) ?? new Set()
    this.#socketsByAudience.set(audience, sockets.add(socket))
    socket.once('close', () => {
      sockets.delete(socket)
      if (sockets.size === 0) this.#socketsByAudience.delete(audience)
    })
  }

  sendMessage(audience: Audience, message: LiveMessage): void {
    const text = JSON.stringify(message)
    for (const socket of this.#socketsByAudience.get(audience) ?? []) {
      socket.send(text)
    }
  }
}
