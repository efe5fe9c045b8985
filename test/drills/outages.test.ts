import { randomUUID } from 'node:crypto'

import { describe, expect, test, vi } from 'vitest'

import { countOutcomes, runConcurrently } from '../support/membership'
import { createPhone } from '../support/test-accounts'
import { createLine, createTestCafe, submitOrder } from '../support/test-cafe'
import { startTestServer } from '../support/test-server'
import { DRILL_SIZE } from './support/drill-size'
import { expectInvariantsToHold } from './support/invariants'

const { outageCallCount } = DRILL_SIZE

const FAULTS = [
  ['hangs', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('Outage'))],
]

const server = await startTestServer({
  environment: { ADAPTER_TIMEOUT_MS: '200' },
})
const cafe = await createTestCafe(await server.createStaff('owner'))
const member = await server.createMember({
  coinBalance: 10_000,
  pushToken: randomUUID(),
})

const requestCode = () =>
  server.guest.post('/auth/code', { phone: createPhone() })
const placeOrders = () =>
  runConcurrently(outageCallCount, () => cafe.placeOrder(member))

/** A reward order goes from the menu to the counter without SMS or the processor. */
async function expectCafeToKeepServing() {
  const menuResponse = await server.guest.get(
    `/menu?locationId=${cafe.location.id}`,
  )
  const order = await cafe.placeOrder(member, [
    createLine(cafe.items.latte, { reward: cafe.rewards.drink }),
  ])

  expect(menuResponse.status).toBe(200)
  expect((await cafe.markReady(order)).status).toBe('ready')
}

/** Lets background work meet the outage once, ends it, and checks the recovery. */
async function expectRecovery() {
  await Promise.all([server.runDueWork(), expectCafeToKeepServing()])
  vi.restoreAllMocks()
  server.clock.advanceTime(120_000)
  await server.runDueWork()
  await expectInvariantsToHold(server)
}

describe.each(FAULTS)(
  'the cafe keeps serving and recovers when an adapter %s',
  (_name, fault) => {
    test('SMS', async () => {
      vi.spyOn(server.sms, 'sendCode').mockImplementation(fault)

      const [responses] = await Promise.all([
        runConcurrently(outageCallCount, requestCode),
        placeOrders(),
      ])

      expect(countOutcomes(responses)).toEqual({
        smsUnavailable: outageCallCount,
      })
      await expectRecovery()
      expect((await requestCode()).status).toBe(204)
    })

    test('push', async () => {
      const send = vi.spyOn(server.push, 'send').mockImplementation(fault)

      await Promise.all((await placeOrders()).map(cafe.markReady))

      await expectRecovery()
      expect(send.mock.calls.length).toBeGreaterThanOrEqual(outageCallCount)
    })

    test('the processor', async () => {
      const paidOrders = await placeOrders()
      for (const methodName of ['charge', 'findCharge', 'refund']) {
        vi.spyOn(server.payments, methodName).mockImplementation(fault)
      }

      const [checkouts, cancellations] = await Promise.all([
        runConcurrently(outageCallCount, () =>
          submitOrder(member, cafe.buildRequest()),
        ),
        Promise.all(
          paidOrders.map(({ id }) => member.post(`/orders/${id}/cancel`)),
        ),
        expectCafeToKeepServing(),
      ])

      expect(countOutcomes(checkouts)).toEqual({ 202: outageCallCount })
      expect(countOutcomes(cancellations)).toEqual({ 200: outageCallCount })
      await expectRecovery()
    })
  },
)
