import { randomUUID } from 'node:crypto'

import { beforeEach, expect, test } from 'vitest'

import {
  createCardPayment,
  createTestCafe,
  getSuccessBody,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { MINUTE_MS } from '../../src/time'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const member = await server.createMember({ name: 'Sam' })
let cafe

beforeEach(async () => {
  cafe = await createTestCafe(owner, { name: randomUUID() })
})

async function fetchBoard() {
  return getSuccessBody(
    await owner.get(`/staff/board?locationId=${cafe.location.id}`),
  )
}

test("lists open orders with the member's name, oldest first", async () => {
  await cafe.markReady(await cafe.placeOrder(member))
  await cafe.placeOrder(member)
  expect(await fetchBoard()).toMatchObject([
    { status: 'ready', memberName: 'Sam' },
    { status: 'paid', memberName: 'Sam' },
  ])
})

test('identifies a member with no name by the end of their phone number', async () => {
  await cafe.placeOrder(await server.createMember({ phone: '+12025550123' }))
  expect(await fetchBoard()).toMatchObject([
    { memberName: 'Phone ending 0123' },
  ])
})

test("omits another location's orders", async () => {
  const otherCafe = await createTestCafe(owner)
  await otherCafe.placeOrder(member)
  expect(await fetchBoard()).toEqual([])
})

test.each(['decline', 'timeout'])(
  'omits an order whose payment outcome is %s',
  async (outcome) => {
    await submitOrder(
      member,
      cafe.buildRequest(undefined, { payment: createCardPayment(outcome) }),
    )
    expect(await fetchBoard()).toEqual([])
  },
)

test('omits an order that has been handed over', async () => {
  const order = await cafe.markReady(await cafe.placeOrder(member))
  await owner.post(`/staff/orders/${order.id}/complete`)
  expect(await fetchBoard()).toEqual([])
})

test('lists a cancelled order for five minutes', async () => {
  const order = await cafe.placeOrder(member)
  await member.post(`/orders/${order.id}/cancel`)
  expect(await fetchBoard()).toMatchObject([{ status: 'cancelled' }])
  server.clock.advanceTime(5 * MINUTE_MS)
  expect(await fetchBoard()).toEqual([])
})
