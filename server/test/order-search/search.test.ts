import { beforeAll, describe, expect, test, vi } from 'vitest'

import { runConcurrently } from '../../../test/support/membership'
import {
  createCardPayment,
  createTestCafe,
  getSuccessBody,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)
const otherCafe = await createTestCafe(owner, { name: 'Other Street' })
const zoe = await server.createMember({
  phone: '+12025550123',
  memberCode: '481516234200',
})
const sam = await server.createMember()
await zoe.patch('/me', { name: 'Zoë O’Brien' })
await sam.patch('/me', { name: 'Sam' })

server.clock.setTime(new Date('2027-03-10T23:30:00-05:00'))
const samOrder = await cafe.placeOrder(sam)
const zoeOrder = await cafe.placeOrder(zoe)
server.clock.setTime(new Date('2027-03-11T00:00:00-05:00'))
const otherLocationOrder = await otherCafe.placeOrder(sam)

async function searchOrders(parameters) {
  return getSuccessBody(
    await owner.get(`/staff/orders?${new URLSearchParams(parameters)}`),
  )
}

async function searchOrderIds(parameters) {
  return (await searchOrders(parameters)).items.map(({ id }) => id)
}

test.each(['2', '#2', ' 002 ', 'Order 2', '２'])(
  'finds an order by its number, typed as %j',
  async (text) => {
    expect(await searchOrderIds({ text, day: '2027-03-10' })).toEqual([
      zoeOrder.id,
    ])
  },
)

test.each(['zoe', 'ZOË', "o'brien zoe", '(202) 555-0123', '4815 1623 4200'])(
  "finds a member's orders by %j",
  async (text) => {
    expect(await searchOrderIds({ text })).toEqual([zoeOrder.id])
  },
)

test.each(['%', '_', '\\', '99999999999999999999'])(
  'treats %j as plain text',
  async (text) => {
    expect(await searchOrderIds({ text })).toEqual([])
  },
)

test("finds a day's orders in the cafe's time zone, newest first", async () => {
  expect(await searchOrderIds({ day: '2027-03-10' })).toEqual([
    zoeOrder.id,
    samOrder.id,
  ])
})

test("finds a location's orders", async () => {
  expect(await searchOrderIds({ locationId: otherCafe.location.id })).toEqual([
    otherLocationOrder.id,
  ])
})

test.each(['2027-02-30', '0000-01-01', 'yesterday'])(
  'refuses the day %j',
  async (day) => {
    expect((await owner.get(`/staff/orders?day=${day}`)).status).toBe(400)
  },
)

test('omits a declined order', async () => {
  const member = await server.createMember()
  await submitOrder(
    member,
    cafe.buildRequest(undefined, { payment: createCardPayment('decline') }),
  )
  expect(await searchOrderIds({ memberId: member.id })).toEqual([])
})

test('continues from a cursor', async () => {
  const member = await server.createMember()
  const oldestOrder = await cafe.placeOrder(member)
  await runConcurrently(20, () => cafe.placeOrder(member))
  const { nextCursor: cursor } = await searchOrders({ memberId: member.id })
  expect(await searchOrderIds({ memberId: member.id, cursor })).toEqual([
    oldestOrder.id,
  ])
})

describe('with one settled and one failed refund', () => {
  let failedOrder

  async function placeCancelledOrder() {
    const order = await cafe.placeOrder(sam)
    await sam.post(`/orders/${order.id}/cancel`)
    await server.runDueWork()
    return order
  }

  beforeAll(async () => {
    await placeCancelledOrder()
    vi.spyOn(server.payments, 'refund').mockResolvedValueOnce({
      status: 'failed',
      message: 'The card account is closed.',
    })
    failedOrder = await placeCancelledOrder()
  })

  test('the refunds filter lists both', async () => {
    expect(await searchOrderIds({ filter: 'refunds' })).toHaveLength(2)
  })

  test("the failedRefunds filter gives the processor's message", async () => {
    expect(
      (await searchOrders({ filter: 'failedRefunds' })).items,
    ).toMatchObject([
      { id: failedOrder.id, refundFailure: 'The card account is closed.' },
    ])
  })

  test('the summary counts the failure', async () => {
    expect((await owner.get('/staff/refund-summary')).body).toEqual({
      failedCount: 1,
    })
  })
})
