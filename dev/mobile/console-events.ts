import { consoleUrl } from './dev-urls'

const RECONNECT_DELAY_MS = 1000

export type ConsoleEvent =
  | { type: 'sms'; phone: string; code: string }
  | {
      type: 'push'
      token: string
      kind: 'ready' | 'cancelled'
      orderId: string
      title: string
      body: string
    }

/** Receives every text and push that the dev server's stand-ins send. */
export function subscribeToConsoleEvents(
  listener: (event: ConsoleEvent) => void,
) {
  const socket = new WebSocket(`${consoleUrl.replace('http', 'ws')}/events`)
  socket.onmessage = (message) => listener(JSON.parse(message.data))
  socket.onclose = () =>
    setTimeout(() => subscribeToConsoleEvents(listener), RECONNECT_DELAY_MS)
}
