import {
  LIVE_SILENCE_TIMEOUT_MS,
  type LiveMessage,
} from '@second-steep/domain/live'
import ReconnectingWebSocket from 'partysocket/ws'
import { useEffect, useState } from 'react'

import {
  CATALOG_KEY,
  ORDERS_KEY,
  queryClient,
  SESSION_KEY,
} from '../api/query-client'

async function refetchQueries(queryKey?: string[]): Promise<void> {
  // Invalidation alone reuses a first fetch that began before the change.
  await queryClient.cancelQueries({ queryKey })
  await queryClient.invalidateQueries({ queryKey })
}

function handleLiveMessage({ type }: LiveMessage): void {
  if (type === 'resync') void refetchQueries()
  if (type === 'catalog') void refetchQueries(CATALOG_KEY)
  if (type === 'order') void refetchQueries(ORDERS_KEY)
}

/** Connects to `/staff/live` and returns the function that disconnects. */
function openLiveConnection(setIsOffline: (isOffline: boolean) => void) {
  const url = `${window.location.origin.replace(/^http/, 'ws')}/staff/live`
  const socket = new ReconnectingWebSocket(url, null, {
    minReconnectionDelay: 500,
    maxReconnectionDelay: 3000,
  })
  const subscription = new AbortController()
  const listenerOptions = { signal: subscription.signal }
  let silenceTimer: number | undefined

  // A dropped network does not close a WebSocket; only the silence reveals it.
  function restartSilenceTimer() {
    window.clearTimeout(silenceTimer)
    silenceTimer = window.setTimeout(reconnect, LIVE_SILENCE_TIMEOUT_MS)
  }

  function reconnect() {
    socket.reconnect()
  }

  function handleOpen() {
    setIsOffline(false)
    restartSilenceTimer()
  }

  function handleMessage({ data }: MessageEvent<string>) {
    restartSilenceTimer()
    handleLiveMessage(JSON.parse(data))
  }

  function handleClose() {
    setIsOffline(true)
    // An expired session fails the handshake, which looks the same as an outage.
    void queryClient.invalidateQueries({ queryKey: SESSION_KEY })
  }

  socket.addEventListener('open', handleOpen, listenerOptions)
  socket.addEventListener('message', handleMessage, listenerOptions)
  socket.addEventListener('close', handleClose, listenerOptions)
  window.addEventListener('online', reconnect, listenerOptions)
  window.addEventListener('offline', reconnect, listenerOptions)

  return () => {
    subscription.abort()
    window.clearTimeout(silenceTimer)
    socket.close()
  }
}

export function useLiveConnection(): { isOffline: boolean } {
  const [isOffline, setIsOffline] = useState(false)
  useEffect(() => openLiveConnection(setIsOffline), [])
  return { isOffline }
}
