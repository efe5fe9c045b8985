import type { App } from './app'

const DRAIN_TIMEOUT_MS = 20_000

/** Keeps `app.close()` from waiting on connections that have no work left. */
export function registerConnectionDraining(app: App): void {
  let isClosing = false

  app.addHook('preClose', async () => {
    isClosing = true
    // A phone in the background never answers the closing handshake.
    for (const socket of app.websocketServer.clients) socket.terminate()
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref()
  })

  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close')
    done()
  })
}
