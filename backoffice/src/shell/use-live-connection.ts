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

function invalidateQueries(queryKey?: string[]): void {
  void queryClient.invalidateQueries({ queryKey })
}

function handleLiveMessage({ type }: LiveMessage): void {
  if (type === 'resync') invalidateQueries()
  if (type === 'catalog') invalidateQueries(CATALOG_KEY)
  if (type === 'order') invalidateQueries(ORDERS_KEY)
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
    invalidateQueries()
  }

  function handleMessage({ data }: MessageEvent<string>) {
    restartSilenceTimer()
    handleLiveMessage(JSON.parse(data))
  }

  function handleClose() {
    setIsOffline(true)
    // The server also closes the socket when the session is revoked.
    invalidateQueries(SESSION_KEY)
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
