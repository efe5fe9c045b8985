import { expect, test } from 'vitest'

import { submitOrder } from '../../../test/support/test-cafe'
import { startOrderFixture } from './order-fixture'

const { server, cafe } = await startOrderFixture()

test('a replay uses no order number', async () => {
  const member = await server.createMember()
  const { body: order } = await submitOrder(member, cafe.buildRequest(), 'key')
  await submitOrder(member, cafe.buildRequest(), 'key')

  const nextOrder = await cafe.placeOrder(member)

  expect(nextOrder.number).toBe(order.number + 1)
})
