import { randomUUID } from 'node:crypto'

import { beforeEach, expect, test } from 'vitest'

import { createTestCafe, getSuccessBody } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const DAY = '2027-01-10'
const ONE_LATTE = [{ name: 'Latte', quantity: 1, salesCents: 450 }]

const server = await startTestServer()
server.clock.setTime(`${DAY}T12:00:00-05:00`)
const owner = await server.createStaff('owner')
let cafe, member, order

beforeEach(async () => {
  cafe = await createTestCafe(owner, { name: randomUUID() })
  member = await server.createMember()
  order = await cafe.placeOrder(member)
})

async function fetchTopItems() {
  const query = `from=${DAY}&to=${DAY}&locationId=${cafe.location.id}`
  return getSuccessBody(await owner.get(`/staff/report?${query}`)).topItems
}

async function sendAction(action, body?) {
  getSuccessBody(await owner.post(`/staff/orders/${order.id}/${action}`, body))
}

async function completeOrder() {
  await cafe.markReady(order)
  await sendAction('complete')
}

test('an order being prepared counts once', async () => {
  await sendAction('prepare', { prepMinutes: 5 })
  expect(await fetchTopItems()).toMatchObject(ONE_LATTE)
})

test('a ready order counts once', async () => {
  await cafe.markReady(order)
  expect(await fetchTopItems()).toMatchObject(ONE_LATTE)
})

test('a completed order counts once', async () => {
  await completeOrder()
  expect(await fetchTopItems()).toMatchObject(ONE_LATTE)
})

test('a completed order counts once after its account is deleted', async () => {
  await completeOrder()
  getSuccessBody(await member.delete('/me'))
  expect(await fetchTopItems()).toMatchObject(ONE_LATTE)
})

test('a completed order stops counting when it is refunded', async () => {
  await completeOrder()
  await sendAction('refund', { reason: 'Spilled' })
  expect(await fetchTopItems()).toEqual([])
})
