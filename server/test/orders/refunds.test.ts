import { expect, test, vi } from 'vitest'

import { getBalance, getProfile } from '../../../test/support/membership'
import { createLine } from '../../../test/support/test-cafe'
import { MINUTE_MS } from '../../src/time'
import { fetchOrder, sendAction, startOrderFixture } from './order-fixture'

const {
  server,
  owner,
  barista,
  cafe,
  freeLatte,
  paidCookie,
  listRefundedCents,
  runDueWorkAfter,
} = await startOrderFixture()

async function createReadyOrder(memberOptions?, lines?, overrides?) {
  const member = await server.createMember(memberOptions)
  const order = await cafe.markReady(
    await cafe.placeOrder(member, lines, overrides),
  )
  return { member, order }
}

async function refundOrder(order, staff = owner) {
  const response = await sendAction(staff, order, 'refund', {
    reason: 'Wrong drink',
  })
  await server.runDueWork()
  return response
}

test('a refund returns the whole total, tip included', async () => {
  const { member, order } = await createReadyOrder({}, [paidCookie], {
    tipCents: 100,
  })

  await refundOrder(order)

  expect((await fetchOrder(member, order)).refund).toMatchObject({
    status: 'done',
    amountCents: 300,
    reason: 'Wrong drink',
  })
  expect(listRefundedCents(order)).toEqual([300])
})

test('a refund reverses the earnings, and the tier falls', async () => {
  const { member, order } = await createReadyOrder({ lifetimeCoins: 990 }, [
    paidCookie,
  ])

  await refundOrder(order)

  expect(await getProfile(member)).toMatchObject({
    coinBalance: 0,
    lifetimeCoins: 990,
    tier: 'sprout',
  })
})

test('a refund of spent earnings takes the balance below zero', async () => {
  const { member, order } = await createReadyOrder({}, [
    createLine(cafe.items.matcha, { qty: 2 }),
  ])
  await cafe.placeOrder(member, [freeLatte])

  await refundOrder(order)

  expect(await getBalance(member)).toBe(-100)
})

test('a refund of a $0.00 order returns its coins without the processor', async () => {
  const { member, order } = await createReadyOrder({ coinBalance: 100 }, [
    freeLatte,
  ])

  await refundOrder(order)

  expect(await getBalance(member)).toBe(100)
  expect(listRefundedCents(order)).toEqual([])
})

test('a second refund is refused', async () => {
  const { order } = await createReadyOrder()
  await refundOrder(order)

  const response = await refundOrder(order)

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'alreadyRefunded' },
  })
})

test('an order that is not ready cannot be refunded', async () => {
  const order = await cafe.placeOrder(await server.createMember())

  expect((await refundOrder(order)).status).toBe(409)
})

test('a barista cannot refund', async () => {
  const { order } = await createReadyOrder()

  expect((await refundOrder(order, barista)).status).toBe(403)
})

test('a refund is recorded in the audit log', async () => {
  const { order } = await createReadyOrder()

  await refundOrder(order)

  const [entry] = (await owner.get('/staff/audit-log')).body.items
  expect(entry.summary).toBe(
    `Refunded order ${order.number} at Test Street ($4.50): Wrong drink`,
  )
})

test('a refund whose answer is lost stays pending, then completes once', async () => {
  const { member, order } = await createReadyOrder()
  vi.spyOn(server.payments, 'refund').mockImplementationOnce(
    async (request) => {
      await server.payments.refund(request)
      throw new Error('Connection reset')
    },
  )

  await refundOrder(order)
  expect((await fetchOrder(member, order)).refund.status).toBe('pending')

  await runDueWorkAfter(MINUTE_MS)
  expect((await fetchOrder(member, order)).refund.status).toBe('done')
  expect(listRefundedCents(order)).toEqual([450])
})

test("an owner's retry of a failed refund moves the money and no more coins", async () => {
  const { member, order } = await createReadyOrder()
  const refund = vi
    .spyOn(server.payments, 'refund')
    .mockResolvedValueOnce({ status: 'failed', message: 'Account frozen' })
  await refundOrder(order)
  expect((await fetchOrder(member, order)).refund.status).toBe('failed')

  await refundOrder(order)

  const [[firstRequest], [secondRequest]] = refund.mock.calls
  expect(secondRequest.idempotencyKey).not.toBe(firstRequest.idempotencyKey)
  expect(listRefundedCents(order)).toEqual([450])
  expect(await getBalance(member)).toBe(0)
})

test('an order can be refunded after its member deletes their account', async () => {
  const { member, order } = await createReadyOrder()
  await sendAction(barista, order, 'complete')
  await member.delete('/me')

  const { body } = await refundOrder(order)

  expect(body.userId).toBeNull()
  expect(listRefundedCents(order)).toEqual([450])
})

test('a refund requested before the clock is set back is not delayed', async () => {
  const { order } = await createReadyOrder()
  server.clock.advanceTime(600 * MINUTE_MS)
  await sendAction(owner, order, 'refund', { reason: 'Wrong drink' })
  server.clock.setTime(null)

  await server.runDueWork()

  expect(listRefundedCents(order)).toEqual([450])
})
