import { LIVE_SILENCE_TIMEOUT_MS } from '@second-steep/domain/live'

import { openLiveConnection } from '@/lib/live-connection'

const options = {
  url: 'ws://127.0.0.1/live',
  token: 'session-token',
  onMessage: jest.fn(),
  onDisconnect: jest.fn(),
}
const HEARTBEAT = { data: '{"type":"heartbeat"}' }
let sockets
let closeConnection

beforeEach(() => {
  jest.useFakeTimers()
  sockets = []
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ send: jest.fn(), close: jest.fn() })
    return sockets.at(-1)
  })
  closeConnection = openLiveConnection(options)
})

afterEach(() => closeConnection())

test('sends the session token as its first message', () => {
  sockets[0].onopen()
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"session-token"}')
})

test('replaces a socket that stays silent', () => {
  jest.advanceTimersByTime(LIVE_SILENCE_TIMEOUT_MS + 1000)
  expect(sockets[0].close).toHaveBeenCalled()
  expect(options.onDisconnect).toHaveBeenCalledTimes(1)
  expect(sockets).toHaveLength(2)
})

test('keeps a socket that receives heartbeats', () => {
  jest.advanceTimersByTime(LIVE_SILENCE_TIMEOUT_MS - 1)
  sockets[0].onmessage(HEARTBEAT)
  jest.advanceTimersByTime(LIVE_SILENCE_TIMEOUT_MS - 1)
  expect(sockets[0].close).not.toHaveBeenCalled()
})

test('doubles the reconnect delay up to 10 s', () => {
  const delaysMs = Array.from({ length: 6 }, () => {
    const closedAtMs = Date.now()
    sockets.at(-1).onclose()
    jest.advanceTimersToNextTimer()
    return Date.now() - closedAtMs
  })
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 10_000, 10_000])
})

test('closing cancels a pending reconnection', () => {
  sockets[0].onclose()
  closeConnection()
  jest.runAllTimers()
  expect(sockets).toHaveLength(1)
})
