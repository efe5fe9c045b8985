import { describe, expect, it } from 'vitest'

import {
  countOutcomes,
  getProfile,
  runConcurrently,
} from '../../../test/support/membership'
import { createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const cafe = await createTestCafe(await server.createStaff('owner'))

describe('PATCH /me', () => {
  it.each([
    ['  Zoë 🍵 ', 'Zoë 🍵'],
    ["<b>O'Neil</b>", "<b>O'Neil</b>"],
    ['   ', null],
    [null, null],
  ])('stores the name %j as %j', async (name, expectedName) => {
    const member = await server.createMember({ name: 'Sam' })

    await member.patch('/me', { name })

    expect((await getProfile(member)).name).toBe(expectedName)
  })

  it.each([
    ['x'.repeat(61), 'Your name can be up to 60 characters.'],
    ['Sam\u0000', "Your name has a character that we can't save."],
  ])('refuses the name %j with its reason', async (name, message) => {
    const member = await server.createMember()

    expect(await member.patch('/me', { name })).toMatchObject({
      status: 400,
      body: { message },
    })
  })

  it('keeps the fields that are omitted', async () => {
    const profile = { name: 'Sam', pushToken: 'kept', pushPlatform: 'android' }
    const member = await server.createMember(profile)

    const { body } = await member.patch('/me', { notificationsEnabled: false })

    expect(body).toMatchObject({ ...profile, notificationsEnabled: false })
    expect(await getProfile(member)).toEqual(body)
  })

  it('ignores fields that a member cannot set', async () => {
    const member = await server.createMember()
    const originalProfile = await getProfile(member)

    await member.patch('/me', {
      coinBalance: 9000,
      tier: 'goldSpoon',
      phone: '+12025550199',
    })

    expect(await getProfile(member)).toEqual(originalProfile)
  })
})

describe('a push token', () => {
  it('is cleared together with its platform', async () => {
    const member = await server.createMember({
      pushToken: 'cleared',
      pushPlatform: 'ios',
    })

    const { body } = await member.patch('/me', { pushToken: null })

    expect(body).toMatchObject({ pushToken: null, pushPlatform: null })
  })

  it('stays with a member who registers it again', async () => {
    const member = await server.createMember({ pushToken: 'repeated' })

    await member.patch('/me', { pushToken: 'repeated' })

    expect((await getProfile(member)).pushToken).toBe('repeated')
  })

  it('receives only the orders of the member who registered it last', async () => {
    const previousOwner = await server.createMember({ pushToken: 'shared' })
    const currentOwner = await server.createMember()
    await currentOwner.patch('/me', {
      pushToken: 'shared',
      pushPlatform: 'ios',
    })

    await cafe.markReady(await cafe.placeOrder(previousOwner))
    const order = await cafe.markReady(await cafe.placeOrder(currentOwner))
    await server.runDueWork()

    expect(server.push.messages).toMatchObject([
      { token: 'shared', orderId: order.id },
    ])
  })

  it('has one owner after concurrent registrations', async () => {
    const members = await runConcurrently(6, () => server.createMember())

    const responses = await Promise.all(
      members.map((member) => member.patch('/me', { pushToken: 'contended' })),
    )

    const profiles = await Promise.all(members.map(getProfile))
    expect(countOutcomes(responses)).toEqual({ 200: 6 })
    expect(profiles.filter(({ pushToken }) => pushToken)).toHaveLength(1)
  })
})
