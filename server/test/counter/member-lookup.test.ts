import { expect, test } from 'vitest'

import { createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const barista = await server.createStaff('barista')
const cafe = await createTestCafe(await server.createStaff('owner'))
const sam = await server.createMember({
  name: 'Sam',
  phone: '+12025550123',
  memberCode: '481516234200',
  coinBalance: 120,
  lifetimeCoins: 1640,
})

function lookUpMember(text) {
  return barista.get(`/staff/member-lookup?${new URLSearchParams({ text })}`)
}

test.each([
  '481516234200',
  '481516234200\r\n',
  ']C0481516234200',
  '4815 1623 4200',
  '4815-1623-4200',
  '４８１５１６２３４２００',
  '+12025550123',
  '2025550123',
  '1 202 555 0123',
  '202.555.0123',
  '\u202D(202) 555-0123\u202C',
])('finds the member by %j', async (text) => {
  expect((await lookUpMember(text)).body.id).toBe(sam.id)
})

test('shows the name, phone, balance and tier', async () => {
  expect((await lookUpMember(sam.memberCode)).body).toMatchObject({
    name: 'Sam',
    phone: '(202) 555-0123',
    coinBalance: 120,
    tier: 'whisk',
  })
})

test("lists only the member's open orders", async () => {
  const member = await server.createMember()
  const openOrder = await cafe.placeOrder(member)
  const cancelledOrder = await cafe.placeOrder(member)
  await member.post(`/orders/${cancelledOrder.id}/cancel`)
  await cafe.placeOrder(sam)
  expect((await lookUpMember(member.memberCode)).body.openOrders).toMatchObject(
    [{ id: openOrder.id }],
  )
})

test.each(['Sam', '48151623420', '555-0123'])(
  'names the accepted forms when given %j',
  async (text) => {
    expect(await lookUpMember(text)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('12-digit member code') },
    })
  },
)

test('answers 404 for an unknown code', async () => {
  expect((await lookUpMember('000000000000')).status).toBe(404)
})

test('does not find a deleted member', async () => {
  const member = await server.createMember()
  await member.delete('/me')
  expect((await lookUpMember(member.memberCode)).status).toBe(404)
})
