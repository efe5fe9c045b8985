import { describe, expect, it } from 'vitest'

import {
  countOutcomes,
  createWrongCode,
  getProfile,
  requestCode,
  runConcurrently,
  signIn,
  verifyCode,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { MINUTE_MS } from '../../src/time'

const server = await startTestServer({
  environment: { ALLOWED_COUNTRIES: 'US, CA' },
})

describe('POST /auth/code', () => {
  it('texts a 6-digit code to the number as it was pasted', async () => {
    const response = await server.guest.post('/auth/code', {
      phone: '\u202D(202) 555-0123\u202C',
    })

    expect(response.status).toBe(204)
    expect(server.sms.messages.at(-1)).toEqual({
      phone: '+12025550123',
      code: expect.stringMatching(/^\d{6}$/),
    })
  })

  it('accepts every allowed country', async () => {
    const response = await server.guest.post('/auth/code', {
      phone: '+14165550123',
    })

    expect(response.status).toBe(204)
  })

  it.each([
    ['555-0123', 'invalidPhone'],
    ['+44 20 7946 0018', 'countryNotAllowed'],
    ['+1 876 555 0123', 'countryNotAllowed'],
    ['1'.repeat(101), 'invalidRequest'],
    [2025550123, 'invalidRequest'],
  ])('refuses %j as %s and sends no text', async (phone, expectedCode) => {
    const messageCount = server.sms.messages.length

    const response = await server.guest.post('/auth/code', { phone })

    expect(response).toMatchObject({
      status: 400,
      body: { code: expectedCode },
    })
    expect(server.sms.messages).toHaveLength(messageCount)
  })
})

describe('POST /auth/verify', () => {
  it('creates a Sprout member at the first sign-in', async () => {
    const member = await signIn(server, createPhone())

    expect(member).toMatchObject({ isNewMember: true, referral: null })
    expect(member.user).toMatchObject({
      phone: member.phone,
      name: null,
      coinBalance: 0,
      lifetimeCoins: 0,
      tier: 'sprout',
      memberCode: expect.stringMatching(/^\d{12}$/),
      referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
    })
  })

  it('returns a token that authenticates the member', async () => {
    const member = await signIn(server, createPhone())

    expect(await getProfile(member)).toEqual(member.user)
  })

  it('returns the same account at a later sign-in', async () => {
    const { id, phone } = await signIn(server, createPhone())

    expect(await signIn(server, phone)).toMatchObject({
      id,
      isNewMember: false,
    })
  })

  it('accepts a code pasted with a space', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)

    const response = await verifyCode(
      server,
      phone,
      ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    )

    expect(response.status).toBe(200)
  })

  it('accepts the phone number in another format', async () => {
    const code = await requestCode(server, '+12025550150')

    expect((await verifyCode(server, '202.555.0150', code)).status).toBe(200)
  })

  it('refuses a wrong code', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)

    const response = await verifyCode(server, phone, createWrongCode(code))

    expect(response).toMatchObject({ status: 400, body: { code: 'wrongCode' } })
  })

  it("refuses another phone's code", async () => {
    const code = await requestCode(server, createPhone())

    expect((await verifyCode(server, createPhone(), code)).status).toBe(400)
  })

  it.each([
    [4, { status: 200 }],
    [5, { status: 400, body: { code: 'codeExpired' } }],
  ])(
    'answers a code that is %i minutes old with %j',
    async (minutes, expected) => {
      const phone = createPhone()
      const code = await requestCode(server, phone)
      server.clock.advanceTime(minutes * MINUTE_MS)

      expect(await verifyCode(server, phone, code)).toMatchObject(expected)
    },
  )

  it('accepts a code once among concurrent requests', async () => {
    const phone = createPhone()
    const code = await requestCode(server, phone)

    const responses = await runConcurrently(8, () =>
      verifyCode(server, phone, code),
    )

    expect(countOutcomes(responses)).toEqual({ 200: 1, codeExpired: 7 })
  })

  it('does not fall back to an earlier code once the latest is used', async () => {
    const phone = createPhone()
    const earlierCode = await requestCode(server, phone)
    await signIn(server, phone)

    expect((await verifyCode(server, phone, earlierCode)).status).toBe(400)
  })

  it('stores neither the code nor the token', async () => {
    const { token } = await signIn(server, createPhone())

    const codes = await server.database
      .selectFrom('signInCodes')
      .selectAll()
      .execute()
    const sessions = await server.database
      .selectFrom('memberSessions')
      .selectAll()
      .execute()

    expect(codes.flatMap(Object.values)).not.toContain(
      server.sms.messages.at(-1).code,
    )
    expect(sessions.flatMap(Object.values)).not.toContain(token)
  })
})
