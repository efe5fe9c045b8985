import { expect, test } from 'vitest'

import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'

const environment = { CODES_PER_ADDRESS_PER_HOUR: '1' }
const directServer = await startTestServer({ environment })
const proxiedServer = await startTestServer({
  environment: { ...environment, TRUSTED_PROXIES: '127.0.0.1' },
})

/** With one code per address, a 429 shows that two requests shared an address. */
async function requestCodes({ guest }, forwardedHeaders) {
  const statuses = []
  for (const forwardedFor of forwardedHeaders) {
    const response = await guest.post(
      '/auth/code',
      { phone: createPhone() },
      { 'x-forwarded-for': forwardedFor },
    )
    statuses.push(response.status)
  }
  return statuses
}

test('X-Forwarded-For is ignored without a trusted proxy', async () => {
  expect(
    await requestCodes(directServer, ['203.0.113.1', '203.0.113.2']),
  ).toEqual([204, 429])
})

test("a trusted proxy's X-Forwarded-For tells clients apart", async () => {
  expect(
    await requestCodes(proxiedServer, ['203.0.113.1', '203.0.113.2']),
  ).toEqual([204, 204])
})

test('an address that the client prepends is ignored behind a proxy', async () => {
  expect(
    await requestCodes(proxiedServer, [
      '192.0.2.1, 203.0.113.9',
      '192.0.2.2, 203.0.113.9',
    ]),
  ).toEqual([204, 429])
})
