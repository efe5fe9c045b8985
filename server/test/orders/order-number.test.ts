import { expect, test } from 'vitest'

import { submitOrder } from '../../../test/support/test-cafe'
import { startOrderFixture } from './order-fixture'

const { server, cafe } = await startOrderFixture()

test('a replay uses no order number', async () => {
  // Numbers restart at the location's midnight.
  server.clock.setTime('2030-01-15T17:30Z')
  const member = await server.createMember()
  const { body: order } = await submitOrder(member, cafe.buildRequest(), 'key')
  await submitOrder(member, cafe.buildRequest(), 'key')

  const nextOrder = await cafe.placeOrder(member)

  expect(nextOrder.number).toBe(order.number + 1)
})
