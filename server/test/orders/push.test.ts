import { randomUUID } from 'node:crypto'

import { expect, test, vi } from 'vitest'

import { getBalance, getProfile } from '../../../test/support/membership'
import { createTestCafe } from '../../../test/support/test-cafe'
import { MINUTE_MS } from '../../src/time'
import { sendAction, startOrderFixture } from './order-fixture'

const { server, owner, cafe, freeLatte, listPushes, runDueWorkAfter } =
  await startOrderFixture()

async function createRegisteredMember(options = {}) {
  const pushToken = randomUUID()
  return {
    ...(await server.createMember({
      pushToken,
      pushPlatform: 'ios',
      ...options,
    })),
    pushToken,
  }
}

test.each([
  [{ mode: 'pickup' }, 'at the counter'],
  [{ mode: 'dineIn', tableNumber: 7 }, 'bring it to table 7'],
  [{ mode: 'downstairs' }, 'coming downstairs'],
])('a ready push for %j says "%s"', async (overrides, expectedText) => {
  const member = await createRegisteredMember()
  const { placeOrder, markReady } = await createTestCafe(owner, {
    modes: [overrides.mode],
  })
  const order = await markReady(await placeOrder(member, undefined, overrides))

  await server.runDueWork()

  expect(listPushes(order)).toMatchObject([
    {
      token: member.pushToken,
      platform: 'ios',
      kind: 'ready',
      body: expect.stringContaining(expectedText),
    },
  ])
})

test('a cancelled reward order notifies the member and returns 100 coins', async () => {
  const member = await createRegisteredMember({ coinBalance: 100 })
  const order = await cafe.placeOrder(member, [freeLatte])

  await sendAction(owner, order, 'cancel', { reason: 'Out of milk' })
  await server.runDueWork()

  expect(listPushes(order)).toMatchObject([
    { kind: 'cancelled', body: 'Out of milk' },
  ])
  expect(await getBalance(member)).toBe(100)
})

test('a failed push is retried', async () => {
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(
    new Error('Connection reset'),
  )
  const order = await cafe.markReady(
    await cafe.placeOrder(await createRegisteredMember()),
  )
  await server.runDueWork()

  await runDueWorkAfter(MINUTE_MS)

  expect(listPushes(order)).toHaveLength(1)
})

test('a push repeated after a lost answer keeps its collapse key', async () => {
  vi.spyOn(server.push, 'send').mockImplementationOnce(async (message) => {
    await server.push.send(message)
    throw new Error('Connection reset')
  })
  const order = await cafe.markReady(
    await cafe.placeOrder(await createRegisteredMember()),
  )
  await server.runDueWork()

  await runDueWorkAfter(MINUTE_MS)

  const expectedPush = { collapseKey: `${order.id}-ready` }
  expect(listPushes(order)).toMatchObject([expectedPush, expectedPush])
})

test('nothing is sent to a member who turned notifications off', async () => {
  const member = await createRegisteredMember({ notificationsEnabled: false })
  const order = await cafe.markReady(await cafe.placeOrder(member))

  await server.runDueWork()

  expect(listPushes(order)).toEqual([])
})

test('nothing is sent to a phone that another member has since registered', async () => {
  const firstMember = await createRegisteredMember()
  const order = await cafe.markReady(await cafe.placeOrder(firstMember))
  const secondMember = await server.createMember()

  await secondMember.patch('/me', {
    pushToken: firstMember.pushToken,
    pushPlatform: 'ios',
  })
  await server.runDueWork()

  expect(listPushes(order)).toEqual([])
})

test('a token that the push service rejects is unregistered', async () => {
  vi.spyOn(server.push, 'send').mockResolvedValue({ status: 'invalidToken' })
  const member = await createRegisteredMember()
  await cafe.markReady(await cafe.placeOrder(member))

  await server.runDueWork()

  expect((await getProfile(member)).pushToken).toBeNull()
})
