import { expect, test, vi } from 'vitest'

import { getBalance } from '../../../test/support/membership'
import { createCardPayment, submitOrder } from '../../../test/support/test-cafe'
import { MINUTE_MS } from '../../src/time'
import { fetchOrder, sendAction, startOrderFixture } from './order-fixture'

const {
  server,
  barista,
  cafe,
  freeLatte,
  paidCookie,
  listChargedCents,
  listRefundedCents,
  runDueWorkAfter,
} = await startOrderFixture({ environment: { ADAPTER_TIMEOUT_MS: '30000' } })

const UNKNOWN = { status: 'unknown' }

async function placeTimedOutOrder() {
  const member = await server.createMember({ coinBalance: 100 })
  const request = cafe.buildRequest([freeLatte, paidCookie], {
    payment: createCardPayment('timeout'),
  })
  const { status, body: order } = await submitOrder(member, request)
  return { member, order, status }
}

/** Starts a checkout whose call to the processor waits for `releaseCharge`. */
async function startSlowCheckout() {
  const member = await server.createMember()
  let releaseCharge
  const charge = vi
    .spyOn(server.payments, 'charge')
    .mockImplementationOnce(async (...args) => {
      await new Promise((resolve) => (releaseCharge = resolve))
      return server.payments.charge(...args)
    })
  const pendingResponse = submitOrder(member, cafe.buildRequest(), 'key')
  await expect.poll(() => releaseCharge).toBeDefined()
  const { body: order } = await member.get('/orders/by-key/key')
  return {
    member,
    order,
    countChargeCalls: () =>
      charge.mock.calls.filter(([orderId]) => orderId === order.id).length,
    finishCheckout() {
      releaseCharge()
      return pendingResponse
    },
  }
}

test('a timeout answers 202 and keeps the coins reserved', async () => {
  const { member, order, status } = await placeTimedOutOrder()

  expect(status).toBe(202)
  expect(order.status).toBe('pendingPayment')
  expect(await getBalance(member)).toBe(0)
})

test('a charge that took the money and timed out becomes paid, once', async () => {
  const { member, order } = await placeTimedOutOrder()

  await server.runDueWork()

  expect((await fetchOrder(member, order)).status).toBe('paid')
  expect(listChargedCents(order)).toEqual([200])
})

test('a recovered order reaches the kitchen board', async () => {
  const { order } = await placeTimedOutOrder()

  await server.runDueWork()

  const board = await barista.get(`/staff/board?locationId=${order.locationId}`)
  expect(board.body.map(({ id }) => id)).toContain(order.id)
})

test('an adapter that throws leaves the outcome unknown', async () => {
  vi.spyOn(server.payments, 'charge').mockRejectedValueOnce(
    new Error('Connection reset'),
  )

  const response = await submitOrder(
    await server.createMember(),
    cafe.buildRequest(),
  )

  expect(response.status).toBe(202)
})

test('a decline during recovery returns the coins', async () => {
  const { member } = await placeTimedOutOrder()
  vi.spyOn(server.payments, 'charge').mockResolvedValue({
    status: 'declined',
    message: 'No funds.',
  })

  await server.runDueWork()

  expect(await getBalance(member)).toBe(100)
})

test("recovery waits for the request's own attempt to time out", async () => {
  const checkout = await startSlowCheckout()

  await server.runDueWork()

  expect(checkout.countChargeCalls()).toBe(1)
  await checkout.finishCheckout()
})

test('an approved charge leaves nothing to recover', async () => {
  const { countChargeCalls, finishCheckout } = await startSlowCheckout()
  await finishCheckout()
  const callCount = countChargeCalls()
  await runDueWorkAfter(2 * MINUTE_MS)
  expect(countChargeCalls()).toBe(callCount)
})

test('a late duplicate approval leaves an accepted order as it is', async () => {
  const { order, finishCheckout } = await startSlowCheckout()
  await runDueWorkAfter(2 * MINUTE_MS)
  await barista.post(`/staff/orders/${order.id}/prepare`, { prepMinutes: 5 })
  expect((await finishCheckout()).body).toMatchObject({
    status: 'preparing',
    refund: null,
  })
})

test('the charge is still repeated after four minutes', async () => {
  const { member, order } = await placeTimedOutOrder()
  vi.spyOn(server.payments, 'charge').mockResolvedValueOnce(UNKNOWN)
  await server.runDueWork()

  await runDueWorkAfter(4 * MINUTE_MS)

  expect((await fetchOrder(member, order)).status).toBe('paid')
})

test('after five minutes the order is cancelled, and money and coins return', async () => {
  const { member, order } = await placeTimedOutOrder()

  await runDueWorkAfter(5 * MINUTE_MS)

  expect(await fetchOrder(member, order)).toMatchObject({
    status: 'cancelled',
    paidAt: null,
    refund: { status: 'done' },
  })
  expect(listRefundedCents(order)).toEqual([200])
  expect(await getBalance(member)).toBe(100)
})

test('an order past its deadline is never charged', async () => {
  vi.spyOn(server.payments, 'charge').mockResolvedValueOnce(UNKNOWN)
  const { member, order } = await placeTimedOutOrder()

  await runDueWorkAfter(5 * MINUTE_MS)
  await runDueWorkAfter(20 * MINUTE_MS)

  expect(await fetchOrder(member, order)).toMatchObject({
    status: 'cancelled',
    refund: null,
  })
  expect(listChargedCents(order)).toEqual([])
})

test('the look-up is repeated until its answer is definite', async () => {
  const { order } = await placeTimedOutOrder()
  const findCharge = vi
    .spyOn(server.payments, 'findCharge')
    .mockResolvedValue(UNKNOWN)
  await runDueWorkAfter(5 * MINUTE_MS)
  await runDueWorkAfter(600 * MINUTE_MS)
  findCharge.mockRestore()

  await runDueWorkAfter(MINUTE_MS)

  expect(listRefundedCents(order)).toEqual([200])
})

test('a charge that lands after the first look-up is refunded', async () => {
  const charge = vi
    .spyOn(server.payments, 'charge')
    .mockResolvedValueOnce(UNKNOWN)
  const { order } = await placeTimedOutOrder()
  await runDueWorkAfter(5 * MINUTE_MS)

  await server.payments.charge(...charge.mock.calls[0])
  await runDueWorkAfter(MINUTE_MS)

  expect(listRefundedCents(order)).toEqual([200])
})

test("a late approval adds no card details to a deleted member's order", async () => {
  const { member, order } = await placeTimedOutOrder()
  await sendAction(barista, order, 'cancel', { reason: 'Closing early' })
  await member.delete('/me')

  await server.runDueWork()

  expect((await barista.get(`/staff/orders/${order.id}`)).body).toMatchObject({
    userId: null,
    payment: { brand: null, last4: null },
    refund: { status: 'done' },
  })
})

test('an approval that reaches a cancelled order is refunded', async () => {
  const { order, finishCheckout } = await startSlowCheckout()
  await sendAction(barista, order, 'cancel', { reason: 'Closing early' })

  const response = await finishCheckout()
  await server.runDueWork()

  expect(response.body).toMatchObject({
    status: 'cancelled',
    refund: { status: 'pending' },
  })
  expect(listRefundedCents(order)).toEqual([450])
})
