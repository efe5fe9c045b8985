import { afterEach } from 'vitest'

import { createLine, createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

/** A server with staff and one cafe, and queries on what an order caused. */
export async function startOrderFixture(serverOptions?) {
  const server = await startTestServer(serverOptions)
  const owner = await server.createStaff('owner')
  const barista = await server.createStaff('barista')
  const cafe = await createTestCafe(owner)
  afterEach(() => server.clock.setTime(null))

  const selectByOrder = (records, order) =>
    records.filter(({ orderId }) => orderId === order.id)
  const listAmounts = (records, order) =>
    selectByOrder(records, order).map(({ amountCents }) => amountCents)

  return {
    server,
    owner,
    barista,
    cafe,
    freeLatte: createLine(cafe.items.latte, { reward: cafe.rewards.drink }),
    paidCookie: createLine(cafe.items.cookie),
    listChargedCents: (order) => listAmounts(server.payments.charges, order),
    listRefundedCents: (order) => listAmounts(server.payments.refunds, order),
    listPushes: (order) => selectByOrder(server.push.messages, order),
    async runDueWorkAfter(milliseconds) {
      server.clock.advanceTime(milliseconds)
      await server.runDueWork()
    },
  }
}

export async function fetchOrder(member, order) {
  return (await member.get(`/orders/${order.id}`)).body
}

export async function fetchItems(member, pagePath) {
  return (await member.get(pagePath)).body.items
}

export function sendAction(staff, order, action, body?) {
  return staff.post(`/staff/orders/${order.id}/${action}`, body)
}
