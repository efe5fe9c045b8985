import type { Socket } from 'node:net'

import type { App } from '../../server/src/http/app'
import { Refusal } from '../../server/src/http/refusal'

export const FAULT_MODES = ['none', 'timeout', 'conflict', 'offline'] as const
type FaultMode = (typeof FAULT_MODES)[number]

/** Makes `app` hang, answer 409 or drop connections. Create it before listening. */
export class FaultSwitch {
  #mode: FaultMode = 'none'
  readonly #openSockets = new Set<Socket>()
  readonly #hangingSockets = new WeakSet<Socket>()

  constructor(app: App) {
    app.server.on('connection', (socket) => {
      this.#openSockets.add(socket)
      socket.once('close', () => this.#openSockets.delete(socket))
      if (this.#mode === 'offline') socket.destroy()
    })

    app.addHook('onRequest', (request, _reply, done) => {
      if (this.#mode === 'timeout') {
        this.#hangingSockets.add(request.socket)
      } else if (this.#mode === 'conflict' && request.url !== '/health') {
        done(
          new Refusal(
            'locationClosed',
            "This cafe isn't taking orders right now",
          ),
        )
      } else {
        done()
      }
    })
  }

  get mode(): FaultMode {
    return this.#mode
  }

  /** Requests left hanging by the previous mode are dropped, never processed. */
  setMode(mode: FaultMode): void {
    this.#mode = mode
    for (const socket of this.#openSockets) {
      if (mode === 'offline' || this.#hangingSockets.has(socket))
        socket.destroy()
    }
  }
}
