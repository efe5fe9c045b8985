import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { startTestServer } from '../../../test/support/test-server'

const PUBLIC_ROUTES = [
  'POST /staff/session',
  'GET /staff/session',
  'DELETE /staff/session',
]

// Listed here, not read from the server, so that widening access fails a test.
const BARISTA_ROUTES = [
  'GET /staff/board',
  'GET /staff/orders',
  'GET /staff/orders/{id}',
  'GET /staff/refund-summary',
  'POST /staff/orders/{id}/prepare',
  'POST /staff/orders/{id}/ready',
  'POST /staff/orders/{id}/complete',
  'POST /staff/orders/{id}/cancel',
  'GET /staff/member-lookup',
  'GET /staff/members/{id}',
  'POST /staff/members/{id}/purchases',
  'GET /staff/menu',
  'PATCH /staff/locations/{id}',
  'PUT /staff/locations/{id}/items/{itemId}',
  'PUT /staff/locations/{id}/options/{optionId}',
]

const server = await startTestServer()
const member = await server.createMember()
const barista = await server.createStaff('barista')
const owner = await server.createStaff('owner')

const guardedRoutes = server
  .listRoutes()
  .filter(({ path }) => path.startsWith('/staff'))
  .map(({ method, path }) => `${method} ${path}`)
  .filter((route) => !PUBLIC_ROUTES.includes(route))
const ownerRoutes = guardedRoutes.filter(
  (route) => !BARISTA_ROUTES.includes(route),
)

async function requestStatus(client, route) {
  const [method, path] = route.split(' ')
  const response = await client.request(
    method,
    path.replace(/\{\w+\}/g, randomUUID()),
  )
  return response.status
}

test('the server has every route listed for baristas', () => {
  expect(guardedRoutes).toEqual(expect.arrayContaining(BARISTA_ROUTES))
})

describe.each(guardedRoutes)('%s', (route) => {
  test('refuses a request with no session', async () => {
    expect(await requestStatus(server.guest, route)).toBe(401)
  })

  test('refuses a member', async () => {
    expect(await requestStatus(member, route)).toBe(401)
  })

  test('admits an owner', async () => {
    expect(await requestStatus(owner, route)).toBeOneOf([200, 400, 404])
  })
})

test.each(ownerRoutes)('%s refuses a barista', async (route) => {
  expect(await requestStatus(barista, route)).toBe(403)
})

test.each(BARISTA_ROUTES)('%s admits a barista', async (route) => {
  expect(await requestStatus(barista, route)).toBeOneOf([200, 400, 404])
})

test('the staff WebSocket refuses a member', async () => {
  await expect(member.connectLive('/staff/live')).rejects.toThrow('401')
})
