import { afterEach, expect, test } from 'vitest'

import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const { guest } = server
const JSON_HEADERS = { 'content-type': 'application/json' }

afterEach(() => server.clock.setTime(null))

test.each(['GET', 'HEAD'])('%s /health answers 204', async (method) => {
  expect((await guest.request(method, '/health')).status).toBe(204)
})

test("GET /cafe states the processor's minimum charge", async () => {
  const { body } = await guest.get('/cafe')

  expect(body).toMatchObject({ country: 'US', minimumChargeCents: 50 })
})

test('an unknown path is a notFound refusal', async () => {
  expect(await guest.get('/missing')).toMatchObject({
    status: 404,
    body: { code: 'notFound' },
  })
})

test('a response carries the handed-in clock in an exposed header', async () => {
  server.clock.setTime('2031-05-06T07:00:00Z')

  const { headers } = await guest.get('/cafe', { origin: 'http://app.test' })

  expect(headers['x-server-time']).toMatch(/^2031-05-06T07:0/)
  expect(headers['access-control-expose-headers']).toContain('x-server-time')
})

test('every route that is not public answers 401 before validation', async () => {
  const guardedRoutes = server
    .listRoutes()
    .filter(({ access }) => access !== 'public')

  const responses = await Promise.all(
    guardedRoutes.map(({ method, path }) => guest.request(method, path)),
  )

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]))
})

test('a JSON content type with no body is accepted', async () => {
  const member = await server.createMember()

  const response = await member.post('/auth/sign-out', undefined, JSON_HEADERS)

  expect(response.status).toBe(204)
})

test('malformed JSON is an invalidRequest refusal', async () => {
  const response = await guest.post(
    '/auth/code',
    Buffer.from('{"phone":'),
    JSON_HEADERS,
  )

  expect(response).toMatchObject({
    status: 400,
    body: { code: 'invalidRequest' },
  })
})

test('a body over 64 KB is a 413', async () => {
  const response = await guest.post('/auth/code', { phone: '1'.repeat(65_536) })

  expect(response).toMatchObject({
    status: 413,
    body: { code: 'bodyTooLarge' },
  })
})

test('a schema error without its own message names the field in words', async () => {
  const member = await server.createMember()

  const { body } = await member.patch('/me', { notificationsEnabled: 'yes' })

  expect(body.message).toBe(
    'The value for "notifications enabled" is not valid.',
  )
})

test('a preflight allows PATCH and can be cached', async () => {
  const { headers } = await guest.request('OPTIONS', '/me', undefined, {
    origin: 'http://app.test',
    'access-control-request-method': 'PATCH',
  })

  expect(headers['access-control-allow-methods']).toContain('PATCH')
  expect(headers['access-control-max-age']).toBe('7200')
})

test('the OpenAPI description is generated from the route schemas', async () => {
  const { body } = await guest.get('/openapi.json')

  const { requestBody, responses, security } = body.paths['/orders'].post
  expect(requestBody.content['application/json'].schema.required).toContain(
    'expectedTotalCents',
  )
  expect(Object.keys(responses)).toEqual(['201', '202', '4XX'])
  expect(security).toEqual([{ member: [] }])
})
