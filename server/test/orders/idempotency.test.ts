import { expect, test, vi } from 'vitest'

import { getBalance } from '../../../test/support/membership'
import {
  createCardPayment,
  createTestCafe,
  submitOrder,
} from '../../../test/support/test-cafe'
import { fetchItems, sendAction, startOrderFixture } from './order-fixture'

const { server, owner, cafe, freeLatte, paidCookie, listChargedCents } =
  await startOrderFixture()

test('simultaneous requests with one key make one order, charge and coin debit', async () => {
  const member = await server.createMember({ coinBalance: 100 })
  const request = cafe.buildRequest([freeLatte, paidCookie])

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => submitOrder(member, request, 'key')),
  )

  const orders = await fetchItems(member, '/orders')
  expect(orders).toMatchObject([{ status: 'paid' }])
  expect(responses.map(({ body }) => body.id)).toEqual(
    Array(10).fill(orders[0].id),
  )
  expect(listChargedCents(orders[0])).toEqual([200])
  expect(await getBalance(member)).toBe(0)
})

test('a replay with a new card token returns the order as it now stands', async () => {
  const member = await server.createMember()
  const { body: order } = await submitOrder(member, cafe.buildRequest(), 'key')
  await sendAction(owner, order, 'prepare', { prepMinutes: 8 })

  const replay = await submitOrder(member, cafe.buildRequest(), 'key')

  expect(replay).toMatchObject({
    status: 201,
    body: { id: order.id, status: 'preparing' },
  })
  expect(listChargedCents(order)).toEqual([450])
})

test('a replay succeeds after the cafe closes and the price changes', async () => {
  const member = await server.createMember()
  const { location, items, buildRequest } = await createTestCafe(owner)
  const { body: order } = await submitOrder(member, buildRequest(), 'key')
  await owner.patch(`/staff/locations/${location.id}`, { hours: [] })
  await owner.patch(`/staff/items/${items.latte.id}`, { priceCents: 900 })

  const replay = await submitOrder(member, buildRequest(), 'key')

  expect(replay).toMatchObject({ status: 201, body: order })
})

test('a replay of a decline is the same decline', async () => {
  const member = await server.createMember()
  const payment = createCardPayment('decline')
  const decline = await submitOrder(
    member,
    cafe.buildRequest(undefined, { payment }),
    'key',
  )
  const charge = vi.spyOn(server.payments, 'charge')

  const replay = await submitOrder(member, cafe.buildRequest(), 'key')

  expect(replay).toMatchObject({ status: 402, body: decline.body })
  expect(charge).not.toHaveBeenCalled()
})

test('the same key with another body is a 409 that names the order', async () => {
  const member = await server.createMember()
  const { body: order } = await submitOrder(member, cafe.buildRequest(), 'key')

  const response = await submitOrder(
    member,
    cafe.buildRequest([paidCookie]),
    'key',
  )

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'idempotencyKeyReused', details: { orderId: order.id } },
  })
})

test('two members can use the same key', async () => {
  const first = await submitOrder(
    await server.createMember(),
    cafe.buildRequest(),
    'key',
  )

  const second = await submitOrder(
    await server.createMember(),
    cafe.buildRequest(),
    'key',
  )

  expect(second.status).toBe(201)
  expect(second.body.id).not.toBe(first.body.id)
})

test('an order without a key is refused', async () => {
  const member = await server.createMember()

  const response = await member.post('/orders', cafe.buildRequest())

  expect(response).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('Idempotency-Key') },
  })
})

test.each(['plain', 'a/b?c=%d #e', '/'.repeat(200)])(
  'key %# finds its order',
  async (key) => {
    const member = await server.createMember()
    const { body: order } = await submitOrder(member, cafe.buildRequest(), key)

    const response = await member.get(
      `/orders/by-key/${encodeURIComponent(key)}`,
    )

    expect(response.body).toEqual(order)
  },
)

test("another member's key finds nothing", async () => {
  await submitOrder(await server.createMember(), cafe.buildRequest(), 'key')
  const otherMember = await server.createMember()

  expect((await otherMember.get('/orders/by-key/key')).status).toBe(404)
})

test("a declined order is found as cancelled, with the processor's message", async () => {
  const member = await server.createMember()
  const payment = createCardPayment('decline')
  const decline = await submitOrder(
    member,
    cafe.buildRequest(undefined, { payment }),
    'key',
  )

  const { body } = await member.get('/orders/by-key/key')

  expect(body).toMatchObject({
    status: 'cancelled',
    paidAt: null,
    cancelReason: decline.body.message,
  })
})
