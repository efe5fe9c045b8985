import {
  LIVE_SILENCE_TIMEOUT_MS,
  type LiveHandshake,
  type LiveMessage,
} from '@second-steep/domain/live'

const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 10_000

interface LiveConnectionOptions extends LiveHandshake {
  url: string
  onMessage(message: LiveMessage): void
  onDisconnect(): void
}

/**
 * Keeps a WebSocket open, and returns the function that closes it. partysocket
 * is not usable here: it needs a global MessageEvent, which React Native lacks.
 */
export function openLiveConnection({
  url,
  token,
  onMessage,
  onDisconnect,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket
  let timer: ReturnType<typeof setTimeout> | undefined
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS

  function openSocket() {
    socket = new WebSocket(url)
    socket.onopen = () => socket.send(JSON.stringify({ token }))
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS
      restartSilenceTimer()
      onMessage(JSON.parse(data))
    }
    socket.onclose = scheduleReconnect
    restartSilenceTimer()
  }

  function closeSocket() {
    clearTimeout(timer)
    socket.onopen = null
    socket.onmessage = null
    socket.onclose = null
    socket.close()
  }

  // A dropped network does not close a WebSocket; only the silence reveals it.
  function restartSilenceTimer() {
    clearTimeout(timer)
    timer = setTimeout(scheduleReconnect, LIVE_SILENCE_TIMEOUT_MS)
  }

  function scheduleReconnect() {
    closeSocket()
    timer = setTimeout(openSocket, reconnectDelayMs)
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS)
    onDisconnect()
  }

  openSocket()
  return closeSocket
}
