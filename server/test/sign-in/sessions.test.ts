import { randomUUID } from 'node:crypto'

import { describe, expect, it } from 'vitest'

import { getProfile, signIn } from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { DAY_MS } from '../../src/time'

// The unset idle period takes its production default of 365 days.
const server = await startTestServer({
  environment: { MEMBER_SESSION_IDLE_DAYS: undefined },
})

async function signInWithPushToken(phone = createPhone()) {
  const session = await signIn(server, phone)
  const pushToken = randomUUID()
  await session.patch('/me', { pushToken, pushPlatform: 'ios' })
  return { ...session, pushToken }
}

async function runDueWorkAfterDays(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS)
  await server.runDueWork()
}

describe('POST /auth/sign-out', () => {
  it('revokes only its own session', async () => {
    const firstSession = await signIn(server, createPhone())
    const secondSession = await signIn(server, firstSession.phone)

    expect((await firstSession.post('/auth/sign-out')).status).toBe(204)

    expect((await firstSession.get('/me')).status).toBe(401)
    expect((await secondSession.get('/me')).status).toBe(200)
  })

  it.each([
    ['its session', signInWithPushToken],
    [
      'an unrecorded session',
      () => server.createMember({ pushToken: 'device', pushPlatform: 'ios' }),
    ],
  ])('drops a push token that %s registered', async (_name, createSession) => {
    const session = await createSession()

    await session.post('/auth/sign-out')

    const { user } = await signIn(server, session.phone)
    expect(user).toMatchObject({ pushToken: null, pushPlatform: null })
  })

  it("keeps the push token of the member's newer phone", async () => {
    const oldSession = await signInWithPushToken()
    const newSession = await signInWithPushToken(oldSession.phone)

    await oldSession.post('/auth/sign-out')

    expect((await getProfile(newSession)).pushToken).toBe(newSession.pushToken)
  })
})

describe('the sweep', () => {
  it('keeps a session that is used once a year', async () => {
    const session = await signIn(server, createPhone())
    await runDueWorkAfterDays(365)
    await session.get('/me')

    await runDueWorkAfterDays(365)

    expect((await session.get('/me')).status).toBe(200)
  })

  it('revokes a session that is unused for over a year', async () => {
    const session = await signIn(server, createPhone())

    await runDueWorkAfterDays(367)

    expect((await session.get('/me')).status).toBe(401)
  })

  it('drops the push token of a session that it revokes', async () => {
    const { phone } = await signInWithPushToken()

    await runDueWorkAfterDays(367)

    expect((await signIn(server, phone)).user.pushToken).toBeNull()
  })
})
