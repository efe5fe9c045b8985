import { beforeEach, describe, expect, test } from 'vitest'

import {
  countOutcomes,
  runConcurrently,
} from '../../../test/support/membership'
import {
  addStaffAccount,
  getSignedInStaff,
  signInAsStaff,
  submitCredentials,
} from '../../../test/support/staff-sign-in'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS, MINUTE_MS } from '../../src/time'

const server = await startTestServer({
  environment: {
    PUBLIC_URL: 'https://cafe.example.com',
    TRUSTED_PROXIES: '127.0.0.1',
    STAFF_SESSION_IDLE_DAYS: undefined,
  },
})
const owner = await server.createStaff('owner')
let account

beforeEach(async () => {
  server.clock.advanceTime(HOUR_MS)
  account = await addStaffAccount(owner)
})

function submitWrongPassword(email = account.email) {
  return submitCredentials(server, { email, password: 'a wrong password' })
}

describe('signing in', () => {
  test('starts a session for the account', async () => {
    const client = await signInAsStaff(server, account)
    expect(await getSignedInStaff(client)).toEqual({
      id: account.id,
      name: 'Theo',
      email: account.email,
      role: 'barista',
      isDisabled: false,
    })
  })

  test('sets a cookie that scripts and other sites cannot use', async () => {
    const { headers } = await submitCredentials(server, account)
    expect(headers['set-cookie'].split('; ')).toEqual(
      expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Strict']),
    )
  })

  test('ignores case and surrounding spaces in the email', async () => {
    const email = ` ${account.email.toUpperCase()} `
    expect(
      (await submitCredentials(server, { ...account, email })).status,
    ).toBe(200)
  })

  test('accepts either Unicode encoding of an accented password', async () => {
    const { email, password } = await addStaffAccount(owner, {
      password: 'crème brûlée',
    })
    const response = await submitCredentials(server, {
      email,
      password: password.normalize('NFD'),
    })
    expect(response.status).toBe(200)
  })

  test('answers a wrong password and an unknown email alike', async () => {
    const { status, body } = await submitWrongPassword()
    expect(status).toBe(401)
    expect(await submitWrongPassword('nobody@example.com')).toMatchObject({
      status,
      body,
    })
  })
})

describe('a session', () => {
  test('is revoked on the server by signing out', async () => {
    const client = await signInAsStaff(server, account)
    await client.delete('/staff/session')
    expect(await getSignedInStaff(client)).toBeNull()
  })

  test('lasts another 30 days each time it is read', async () => {
    const client = await signInAsStaff(server, account)
    server.clock.advanceTime(29 * 24 * HOUR_MS)
    await getSignedInStaff(client)
    server.clock.advanceTime(29 * 24 * HOUR_MS)

    expect(await getSignedInStaff(client)).toMatchObject({ id: account.id })
  })

  test('renews its cookie when it is read', async () => {
    const client = await signInAsStaff(server, account)
    const { headers } = await client.get('/staff/session')

    expect(headers['set-cookie']).toContain(
      `${client.headers.cookie}; Max-Age=2592000`,
    )
  })

  test('loses its cookie on signing out', async () => {
    const client = await signInAsStaff(server, account)
    const { headers } = await client.delete('/staff/session')

    expect(headers['set-cookie']).toContain('staff_session=; Max-Age=0')
  })

  test('expires after 30 days without use', async () => {
    const client = await signInAsStaff(server, account)
    server.clock.advanceTime(30 * 24 * HOUR_MS)
    expect(await getSignedInStaff(client)).toBeNull()
  })
})

describe('throttling', () => {
  test('allows 10 wrong passwords, even in parallel', async () => {
    const responses = await runConcurrently(15, () => submitWrongPassword())
    expect(countOutcomes(responses)).toEqual({
      wrongCredentials: 10,
      tooManySignIns: 5,
    })
  })

  test('then refuses the right password too', async () => {
    await runConcurrently(10, () => submitWrongPassword())
    expect((await submitCredentials(server, account)).status).toBe(429)
  })

  test('ends after 15 minutes', async () => {
    await runConcurrently(10, () => submitWrongPassword())
    server.clock.advanceTime(15 * MINUTE_MS)
    expect((await submitCredentials(server, account)).status).toBe(200)
  })

  test('does not affect the account at another address', async () => {
    await runConcurrently(10, () => submitWrongPassword())
    const response = await submitCredentials(server, account, {
      'x-forwarded-for': '192.0.2.1',
    })
    expect(response.status).toBe(200)
  })

  test('does not affect a colleague at the same address', async () => {
    await runConcurrently(10, () => submitWrongPassword())
    const colleague = await addStaffAccount(owner)
    expect((await submitCredentials(server, colleague)).status).toBe(200)
  })

  test('limits one address across many emails', async () => {
    await runConcurrently(50, (index) =>
      submitWrongPassword(`person${index}@example.com`),
    )
    expect((await submitWrongPassword()).status).toBe(429)
  })

  test('never counts a successful sign-in', async () => {
    const responses = await runConcurrently(15, () =>
      submitCredentials(server, account),
    )
    expect(countOutcomes(responses)).toEqual({ 200: 15 })
  })

  test('is lifted by a password reset', async () => {
    await runConcurrently(10, () => submitWrongPassword())
    await owner.put(`/staff/accounts/${account.id}/password`, {
      password: account.password,
    })
    expect((await submitCredentials(server, account)).status).toBe(200)
  })
})
