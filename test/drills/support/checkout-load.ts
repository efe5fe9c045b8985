import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'

import fc from 'fast-check'
import { onTestFinished } from 'vitest'

import { runConcurrently } from '../../support/membership'
import {
  createCardPayment,
  createLine,
  createTestCafe,
  submitOrder,
} from '../../support/test-cafe'
import { DRILL_SEED } from './drill-size'

const CUSTOMER_COUNT = 8
const RETRY_DELAY_MS = 20

const visitArbitrary = fc.record({
  outcome: fc.constantFrom(
    'approve',
    'approve',
    'approve',
    'decline',
    'timeout',
  ),
  staffActions: fc.constantFrom(
    ['prepare', 'ready'],
    ['prepare', 'ready', 'refund'],
    ['cancel'],
  ),
  isRedeeming: fc.boolean(),
  isSavingCard: fc.boolean(),
  // A customer who never retries leaves recovery wholly to the server.
  isRetrying: fc.boolean(),
})

const isInconclusive = ({ status }) => status === 'noResponse' || status >= 500

/**
 * Keeps customers ordering, and staff acting on their orders, until `stop`.
 * `getServer` resolves to the process that is currently serving.
 */
export async function startCheckoutLoad(getServer) {
  const firstServer = await getServer()
  const owner = await firstServer.createStaff('owner')
  const cafe = await createTestCafe(owner)
  const members = await runConcurrently(CUSTOMER_COUNT, () =>
    firstServer.createMember({
      coinBalance: 1_000_000,
      pushToken: randomUUID(),
    }),
  )
  const visits = fc.sample(visitArbitrary, { seed: DRILL_SEED, numRuns: 1000 })
  const statuses = []
  let visitCount = 0
  let isRunning = true

  async function sendRequest(client, send) {
    const server = await getServer()
    const response = await send(server.connectClient(client)).catch(() => ({
      status: 'noResponse',
    }))
    statuses.push(response.status)
    if (isInconclusive(response)) await sleep(RETRY_DELAY_MS)
    return response
  }

  async function runVisit(member, visit) {
    const reward = visit.isRedeeming ? cafe.rewards.drink : undefined
    const request = cafe.buildRequest(
      [createLine(cafe.items.latte, { reward }), createLine(cafe.items.cookie)],
      {
        payment: createCardPayment(visit.outcome, { save: visit.isSavingCard }),
      },
    )
    const idempotencyKey = randomUUID()
    let response
    do {
      response = await sendRequest(member, (client) =>
        submitOrder(client, request, idempotencyKey),
      )
    } while (isRunning && visit.isRetrying && isInconclusive(response))

    if (!response.body?.id) return
    for (const action of visit.staffActions) {
      const path = `/staff/orders/${response.body.id}/${action}`
      await sendRequest(owner, (client) =>
        client.post(path, { prepMinutes: 5, reason: 'Drill' }),
      )
    }
  }

  const customerLoops = members.map(async (member) => {
    while (isRunning)
      await runVisit(member, visits[visitCount++ % visits.length])
  })
  async function stop() {
    isRunning = false
    await Promise.all(customerLoops)
  }
  onTestFinished(stop)
  return { cafe, statuses, stop }
}
