import { afterAll, beforeEach, describe, expect, it } from 'vitest'

import { createApiClient } from '../../../test/support/api-client'
import {
  countOutcomes,
  createWrongCode,
  requestCode,
  runConcurrently,
  signIn,
  verifyCode,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { buildServer } from '../../src/build-server'
import { closeContext, createContext } from '../../src/context'
import { HOUR_MS, MINUTE_MS } from '../../src/time'

// Unset counts take their production defaults.
const server = await startTestServer({
  environment: {
    CODES_PER_PHONE_AND_ADDRESS_PER_DAY: undefined,
    CODES_PER_PHONE_PER_DAY: undefined,
    CODES_PER_ADDRESS_PER_HOUR: undefined,
    TRUSTED_PROXIES: '127.0.0.1',
  },
})

/** Starts a server with its own pool and memory on the same database. */
async function startSecondServer() {
  const context = await createContext(
    server,
    server.context.settings,
    server.context.logger,
  )
  const app = await buildServer(context)
  const url = await app.listen({ host: '127.0.0.1', port: 0 })
  afterAll(async () => {
    await app.close()
    await closeContext(context)
  })
  return { guest: createApiClient(url) }
}

const servers = [server, await startSecondServer()]

function requestCodeFrom(address, phone, { guest } = server) {
  return guest.post('/auth/code', { phone }, { 'x-forwarded-for': address })
}

async function requestCodeEachMinute(count, address, phone) {
  const responses = []
  for (let index = 0; index < count; index++) {
    responses.push(await requestCodeFrom(address, phone))
    server.clock.advanceTime(MINUTE_MS)
  }
  return responses
}

function submitWrongCodes(count, phone, code) {
  return runConcurrently(count, (index) =>
    verifyCode(servers[index % 2], phone, createWrongCode(code)),
  )
}

async function exhaustHourlyAttempts(phone) {
  for (const attemptCount of [4, 4, 2]) {
    await submitWrongCodes(
      attemptCount,
      phone,
      await requestCode(server, phone),
    )
    server.clock.advanceTime(MINUTE_MS)
  }
}

beforeEach(() => server.clock.advanceTime(48 * HOUR_MS))

describe('the resend delay', () => {
  it('sends one code among concurrent requests to two servers', async () => {
    const phone = createPhone()

    const responses = await runConcurrently(8, (index) =>
      requestCodeFrom(`192.0.2.${index}`, phone, servers[index % 2]),
    )

    expect(countOutcomes(responses)).toEqual({ 204: 1, resendTooSoon: 7 })
    expect(
      server.sms.messages.filter((sms) => sms.phone === phone),
    ).toHaveLength(1)
  })

  it('states the same delay in the header, the details and the message', async () => {
    const phone = createPhone()
    await requestCode(server, phone)

    const { status, headers, body } = await requestCodeFrom('192.0.2.1', phone)

    const { retryAfterSeconds } = body.details
    expect(status).toBe(429)
    expect(retryAfterSeconds).toBeLessThanOrEqual(30)
    expect(headers['retry-after']).toBe(String(retryAfterSeconds))
    expect(body.message).toContain(`Try again in ${retryAfterSeconds} second`)
  })

  it('does not outlast a clock that is set back', async () => {
    const { id, phone } = await signIn(server, createPhone())
    server.clock.advanceTime(-12 * HOUR_MS)

    expect((await signIn(server, phone)).id).toBe(id)
  })
})

describe('wrong codes', () => {
  it('accepts the right code at the fifth attempt', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)
    await submitWrongCodes(4, phone, code)

    expect((await verifyCode(server, phone, code)).status).toBe(200)
  })

  it('refuses the right code at the sixth attempt', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)
    await submitWrongCodes(5, phone, code)

    expect((await verifyCode(server, phone, code)).body.code).toBe(
      'codeExhausted',
    )
  })

  it('compares only 5 of 30 concurrent attempts on two servers', async () => {
    const phone = createPhone()

    const responses = await submitWrongCodes(
      30,
      phone,
      await requestCode(server, phone),
    )

    expect(countOutcomes(responses)).toEqual({
      wrongCode: 5,
      codeExhausted: 25,
    })
  })

  it('refuses a resent code after 10 failures in an hour', async () => {
    const phone = createPhone()
    await exhaustHourlyAttempts(phone)

    const response = await verifyCode(
      server,
      phone,
      await requestCode(server, phone),
    )

    expect(response).toMatchObject({
      status: 429,
      body: {
        code: 'tooManyAttempts',
        message:
          'Too many wrong codes for this number. Try again in 57 minutes.',
      },
    })
  })

  it('allows sign-in once the failures are an hour old', async () => {
    const phone = createPhone()
    await exhaustHourlyAttempts(phone)
    server.clock.advanceTime(HOUR_MS)

    expect((await signIn(server, phone)).user.phone).toBe(phone)
  })
})

describe('code counts', () => {
  it('allows a phone 10 codes a day from one address', async () => {
    const responses = await requestCodeEachMinute(
      11,
      '192.0.2.1',
      createPhone(),
    )

    expect(countOutcomes(responses)).toEqual({ 204: 10, tooManyCodes: 1 })
  })

  it('allows a phone 30 codes a day from all addresses', async () => {
    const phone = createPhone()
    const responses = []

    for (const host of [1, 2, 3, 4]) {
      responses.push(
        ...(await requestCodeEachMinute(8, `192.0.2.${host}`, phone)),
      )
    }

    expect(countOutcomes(responses)).toEqual({ 204: 30, tooManyCodes: 2 })
  })

  it('allows another code after the stated delay', async () => {
    const phone = createPhone()
    await requestCodeEachMinute(10, '192.0.2.1', phone)
    const refusal = await requestCodeFrom('192.0.2.1', phone)

    server.clock.advanceTime(refusal.body.details.retryAfterSeconds * 1000)

    expect((await requestCodeFrom('192.0.2.1', phone)).status).toBe(204)
  })

  it('allows an address 120 codes an hour, concurrently on two servers', async () => {
    const responses = []

    for (let batch = 0; batch < 9; batch++) {
      responses.push(
        ...(await runConcurrently(14, (index) =>
          requestCodeFrom('192.0.2.1', createPhone(), servers[index % 2]),
        )),
      )
    }

    expect(countOutcomes(responses)).toEqual({ 204: 120, tooManyCodes: 6 })
  })

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['192.0.2.1', '::ffff:192.0.2.1'],
  ])('counts %s and %s as one address', async (firstAddress, secondAddress) => {
    const phone = createPhone()
    await requestCodeEachMinute(10, firstAddress, phone)

    expect((await requestCodeFrom(secondAddress, phone)).body.code).toBe(
      'tooManyCodes',
    )
  })
})

describe('the sweep', () => {
  it('keeps the codes that still count toward a limit', async () => {
    const phone = createPhone()
    await requestCodeEachMinute(10, '192.0.2.1', phone)
    server.clock.advanceTime(23 * HOUR_MS)

    await server.runDueWork()

    expect((await requestCodeFrom('192.0.2.1', phone)).body.code).toBe(
      'tooManyCodes',
    )
  })

  it.each(['signInCodes', 'signInFailures'])(
    'empties %s after a day',
    async (table) => {
      await exhaustHourlyAttempts(createPhone())
      server.clock.advanceTime(24 * HOUR_MS)

      await server.runDueWork()

      expect(
        await server.database.selectFrom(table).selectAll().execute(),
      ).toEqual([])
    },
  )
})
