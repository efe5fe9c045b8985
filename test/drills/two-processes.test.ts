import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { countOutcomes, runConcurrently } from '../support/membership'
import { createDeployment } from '../support/release/deployment'
import {
  createCardPayment,
  createLine,
  createTestCafe,
  submitOrder,
} from '../support/test-cafe'
import { DRILL_SIZE, reportFigures } from './support/drill-size'
import { countRecords, expectInvariantsToHold } from './support/invariants'

const PAID_ORDERS_PER_MEMBER = 4
// The member's 100 coins cover exactly one of these.
const REDEMPTION_ATTEMPTS_PER_MEMBER = 4

async function startTwoServers(environment?) {
  const deployment = await createDeployment(environment)
  const servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ])
  const owner = await servers[0].createStaff('owner')
  return { deployment, servers, owner, cafe: await createTestCafe(owner) }
}

/** Sends all of one member's orders at once, each three times across both servers. */
async function submitDuplicatedOrders(servers, cafe) {
  const member = await servers[0].createMember({ coinBalance: 100 })
  const clients = servers.map((server) => server.connectClient(member))
  const rewardLines = [
    createLine(cafe.items.latte, { reward: cafe.rewards.drink }),
    createLine(cafe.items.cookie),
  ]

  const responses = await runConcurrently(
    REDEMPTION_ATTEMPTS_PER_MEMBER + PAID_ORDERS_PER_MEMBER,
    (orderIndex) => {
      const request = cafe.buildRequest(
        orderIndex < REDEMPTION_ATTEMPTS_PER_MEMBER ? rewardLines : undefined,
      )
      const idempotencyKey = randomUUID()
      return runConcurrently(3, (copyIndex) =>
        submitOrder(
          clients[(orderIndex + copyIndex) % 2],
          request,
          idempotencyKey,
        ),
      )
    },
  )
  return responses.flat()
}

test('orders sent three times at once to two processes are each made once', async () => {
  const { deployment, servers, cafe } = await startTwoServers()
  const orderCount = DRILL_SIZE.duplicatedOrderCount
  const memberCount = orderCount / (PAID_ORDERS_PER_MEMBER + 1)

  const responses = []
  for (let index = 0; index < memberCount; index++) {
    responses.push(...(await submitDuplicatedOrders(servers, cafe)))
  }

  await expectInvariantsToHold(deployment)
  const records = await countRecords(deployment)
  expect(records).toMatchObject({ orders: orderCount, charges: orderCount })
  expect(responses.filter(({ status }) => status < 300)).toHaveLength(
    3 * orderCount,
  )
  expect(responses.filter(({ status }) => status >= 500)).toEqual([])
  reportFigures('Two processes', {
    ...records,
    responses: countOutcomes(responses),
  })
})

test('of Ready on one process and Cancel on the other, exactly one wins', async () => {
  const { deployment, servers, owner, cafe } = await startTwoServers()
  const member = await servers[0].createMember({ pushToken: 'device' })
  const secondTablet = servers[1].connectClient(owner)

  for (let index = 0; index < DRILL_SIZE.conflictCount; index++) {
    const path = `/staff/orders/${(await cafe.placeOrder(member)).id}`
    await owner.post(`${path}/prepare`, { prepMinutes: 5 })
    const responses = await Promise.all([
      owner.post(`${path}/ready`),
      secondTablet.post(`${path}/cancel`, { reason: 'Drill' }),
    ])
    expect(countOutcomes(responses)).toEqual({ 200: 1, orderStatusConflict: 1 })
  }

  await expectInvariantsToHold(deployment)
})

test('the limit on declined payments holds across two processes', async () => {
  // The unset limit takes its production default of 20.
  const { servers, cafe } = await startTwoServers({
    DECLINES_PER_MEMBER_PER_DAY: undefined,
  })
  const member = await servers[0].createMember()

  const responses = await runConcurrently(30, (index) =>
    submitOrder(
      servers[index % 2].connectClient(member),
      cafe.buildRequest(undefined, { payment: createCardPayment('decline') }),
    ),
  )

  expect(countOutcomes(responses)).toEqual({
    paymentDeclined: 20,
    tooManyDeclines: 10,
  })
})

test.each([
  {
    name: 'a staff action',
    sendChange: ({ owner }, order) =>
      owner.post(`/staff/orders/${order.id}/prepare`, { prepMinutes: 8 }),
    getMessage: (order) => ({ type: 'order', orderId: order.id }),
  },
  {
    name: 'a menu edit',
    sendChange: ({ owner, cafe }) =>
      owner.patch(`/staff/items/${cafe.items.latte.id}`, { priceCents: 500 }),
    getMessage: () => ({ type: 'catalog' }),
  },
])(
  '$name on one process reaches a phone and a board on the other',
  async ({ sendChange, getMessage }) => {
    const system = await startTwoServers()
    const [firstServer, secondServer] = system.servers
    const member = await firstServer.createMember()
    const order = await system.cafe.placeOrder(member)
    const phone = await secondServer.connectClient(member).connectLive()
    const board = await secondServer
      .connectClient(system.owner)
      .connectLive('/staff/live')

    await sendChange(system, order)

    await expect.poll(() => phone.messages).toContainEqual(getMessage(order))
    await expect.poll(() => board.messages).toContainEqual(getMessage(order))
  },
)
