import { once } from 'node:events'

import { afterAll, afterEach, expect, test } from 'vitest'
import { WebSocket } from 'ws'

import { startDevServer } from '../../dev/server/start-dev-server'
import { createApiClient } from '../support/api-client'
import {
  createMember,
  createPhone,
  createStaff,
} from '../support/test-accounts'
import { createTestCafe } from '../support/test-cafe'
import { createTestDatabase } from '../support/test-database'

const testDatabase = await createTestDatabase()
const server = await startDevServer({
  databaseUrl: testDatabase.url,
  port: 0,
  consolePort: 0,
})
// A connection per request, so that no test reuses one that a fault dropped.
const api = createApiClient(server.apiUrl, { connection: 'close' })
const devConsole = createApiClient(server.consoleUrl)

afterEach(async () => {
  await devConsole.put('/fault', { mode: 'none' })
  await devConsole.put('/clock', { now: null })
})
afterAll(() => server.close().then(testDatabase.drop))

test('a listed member signs in with the code that /sms shows', async () => {
  const [{ phone }] = (await devConsole.get('/logins')).body.members
  await api.post('/auth/code', { phone })

  const [{ code }] = (await devConsole.get(`/sms?phone=${phone}`)).body

  expect((await api.post('/auth/verify', { phone, code })).status).toBe(200)
})

test('/events relays a text', async () => {
  const socket = new WebSocket(`${server.consoleUrl}/events`)
  await once(socket, 'open')
  const phone = createPhone()

  const [[data]] = await Promise.all([
    once(socket, 'message'),
    api.post('/auth/code', { phone }),
  ])

  expect(JSON.parse(data)).toEqual({
    type: 'sms',
    phone,
    code: expect.any(String),
  })
})

test('/sweep answers once the refund and push due by the set clock are done', async () => {
  const cafe = await createTestCafe(
    await createStaff(server.context, server.apiUrl, 'owner'),
  )
  const order = await cafe.placeOrder(
    await createMember(server.context, server.apiUrl, { pushToken: 'device' }),
  )
  await devConsole.put('/clock', { now: new Date(Date.now() + 3_600_000) })

  await devConsole.post('/sweep')

  const transfers = [{ orderId: order.id, amountCents: 450 }]
  expect((await devConsole.get('/payments')).body).toEqual({
    charges: transfers,
    refunds: transfers,
  })
  expect((await devConsole.get('/push')).body).toEqual([
    { token: 'device', kind: 'cancelled', orderId: order.id },
  ])
})

test('/clock accepts a time without seconds', async () => {
  const response = await devConsole.put('/clock', { now: '2027-03-14T11:30Z' })

  expect(response.status).toBe(204)
})

test('the conflict fault answers 409', async () => {
  await devConsole.put('/fault', { mode: 'conflict' })

  expect((await api.get('/locations')).status).toBe(409)
})

test('the timeout fault leaves a request unanswered', async () => {
  await devConsole.put('/fault', { mode: 'timeout' })

  const response = fetch(`${server.apiUrl}/locations`, {
    signal: AbortSignal.timeout(300),
  })

  await expect(response).rejects.toMatchObject({ name: 'TimeoutError' })
})

test('the offline fault drops open sockets and new connections', async () => {
  const socket = new WebSocket(`${server.apiUrl}/live`)
  await once(socket, 'open')

  await Promise.all([
    once(socket, 'close'),
    devConsole.put('/fault', { mode: 'offline' }),
  ])

  await expect(api.get('/health')).rejects.toThrow('fetch failed')
})
