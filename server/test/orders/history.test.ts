import { describe, expect, test } from 'vitest'

import { createLine } from '../../../test/support/test-cafe'
import {
  fetchItems,
  fetchOrder,
  sendAction,
  startOrderFixture,
} from './order-fixture'

const { server, owner, cafe, paidCookie } = await startOrderFixture()
const { items } = cafe

const listIds = (orders) => orders.map(({ id }) => id)

function placeOrders(member, orderCount) {
  return Promise.all(
    Array.from({ length: orderCount }, () => cafe.placeOrder(member)),
  )
}

test('an order reads as it did after its item is renamed, repriced and removed', async () => {
  const member = await server.createMember()
  const item = await cafe.createItem({ name: 'Cortado', priceCents: 450 })
  const order = await cafe.placeOrder(member, [createLine(item)])

  await owner.patch(`/staff/items/${item.id}`, {
    name: 'Piccolo',
    priceCents: 500,
  })
  await owner.delete(`/staff/items/${item.id}`)

  expect(await fetchOrder(member, order)).toEqual(order)
})

test("someone else's order is neither listed nor found", async () => {
  const order = await cafe.placeOrder(await server.createMember())
  const otherMember = await server.createMember()

  expect(await fetchItems(otherMember, '/orders')).toEqual([])
  expect((await otherMember.get(`/orders/${order.id}`)).status).toBe(404)
})

describe('paging', () => {
  test('orders are listed newest first', async () => {
    const member = await server.createMember()
    const olderOrder = await cafe.placeOrder(member)
    const newerOrder = await cafe.placeOrder(member)

    expect((await member.get('/orders')).body).toEqual({
      items: [newerOrder, olderOrder],
      nextCursor: null,
    })
  })

  test('orders of one millisecond are each listed once while new ones arrive', async () => {
    const member = await server.createMember()
    const orders = await placeOrders(member, 45)
    await server.database
      .updateTable('orders')
      .set({ createdAt: new Date('2020-01-01') })
      .where('userId', '=', member.id)
      .execute()

    const listedOrders = []
    for (let cursor = ''; cursor !== null;) {
      const { body } = await member.get(`/orders?cursor=${cursor}`)
      listedOrders.push(...body.items)
      cursor = body.nextCursor
      await cafe.placeOrder(member)
    }

    expect(listIds(listedOrders).sort()).toEqual(listIds(orders).sort())
  })

  test('a bad cursor is a 400', async () => {
    const member = await server.createMember()

    expect(await member.get('/orders?cursor=bogus')).toMatchObject({
      status: 400,
      body: { code: 'invalidCursor' },
    })
  })
})

describe('filters', async () => {
  const member = await server.createMember()
  const completedOrder = await cafe.placeOrder(member, [
    createLine(items.brulee),
    createLine(items.matcha),
  ])
  await sendAction(owner, await cafe.markReady(completedOrder), 'complete')
  const cancelledOrder = await cafe.placeOrder(member, [paidCookie])
  await member.post(`/orders/${cancelledOrder.id}/cancel`)
  const activeOrders = await placeOrders(member, 20)

  test.each([
    ['status=active', activeOrders],
    ['status=completed', [completedOrder]],
    ['status=cancelled', [cancelledOrder]],
    ['search=creme', [completedOrder]],
    ['search=CRÈME', [completedOrder]],
    ['search= matcha  brulee ', [completedOrder]],
    ['search=cookie&status=completed', []],
    ['search=cookie matcha', []],
    ['search=%%', []],
    ['search=((', []],
  ])('%s is applied to the whole history', async (query, expectedOrders) => {
    const { body } = await member.get(`/orders?${encodeURI(query)}`)

    expect(listIds(body.items).sort()).toEqual(listIds(expectedOrders).sort())
    expect(body.nextCursor).toBeNull()
  })
})

describe('usuals', () => {
  test('the most repeated order is the usual', async () => {
    const member = await server.createMember()
    await cafe.placeOrder(member)
    const repeatedOrder = await cafe.placeOrder(member)
    await cafe.placeOrder(member, [paidCookie])

    expect((await member.get('/me/usuals')).body).toMatchObject({
      order: repeatedOrder,
      items: [{ itemId: items.latte.id }, { itemId: items.cookie.id }],
    })
  })

  test('a cancelled order does not count', async () => {
    const member = await server.createMember()
    const order = await cafe.placeOrder(member)
    await member.post(`/orders/${order.id}/cancel`)

    expect((await member.get('/me/usuals')).body).toEqual({
      order: null,
      items: [],
    })
  })
})
