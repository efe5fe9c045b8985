import { afterEach, expect, test } from 'vitest'

import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const { guest } = server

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
