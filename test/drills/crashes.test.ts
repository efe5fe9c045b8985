import { setTimeout as sleep } from 'node:timers/promises'

import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import { executeAdminStatement } from '../../dev/server/local-database'
import { createDeployment } from '../support/release/deployment'
import { createLine } from '../support/test-cafe'
import { startCheckoutLoad } from './support/checkout-load'
import {
  countValues,
  DRILL_SEED,
  DRILL_SIZE,
  reportFigures,
} from './support/drill-size'
import { countRecords, expectInvariantsToHold } from './support/invariants'

const PROCESSOR_LATENCY_MS = 30

/** The processor takes the money and then delays its answer, so faults land in between. */
async function createDeploymentWithLatency() {
  const deployment = await createDeployment({ ADAPTER_TIMEOUT_MS: '1000' })
  const { payments } = deployment
  for (const methodName of ['charge', 'refund', 'saveCard']) {
    const callProcessor = payments[methodName].bind(payments)
    vi.spyOn(payments, methodName).mockImplementation(async (...args) =>
      sleep(PROCESSOR_LATENCY_MS, await callProcessor(...args)),
    )
  }
  return deployment
}

/** Calls `injectFault` `faultCount` times, each after a random number of charges. */
async function injectFaults({ payments }, faultCount, injectFault) {
  const chargeCounts = fc.sample(fc.integer({ min: 1, max: 30 }), {
    seed: DRILL_SEED,
    numRuns: faultCount,
  })
  for (const chargeCount of chargeCounts) {
    const targetCount = payments.charges.length + chargeCount
    await expect
      .poll(() => payments.charges.length, { interval: 5 })
      .toBeGreaterThanOrEqual(targetCount)
    await injectFault()
  }
}

async function disconnectDatabase({ url, name, terminateConnections }, server) {
  const getHealthStatus = async () => (await server.guest.get('/health')).status
  await executeAdminStatement(
    url,
    `alter database ${name} allow_connections false`,
  )
  await terminateConnections()
  await expect
    .poll(() => terminateConnections().then(getHealthStatus))
    .toBe(503)
  await executeAdminStatement(
    url,
    `alter database ${name} allow_connections true`,
  )
  await expect.poll(getHealthStatus).toBe(204)
}

test('SIGKILL during checkouts loses no money, coin or notification', async () => {
  const deployment = await createDeploymentWithLatency()
  let runningServer = deployment.startServer()
  const load = await startCheckoutLoad(() => runningServer)

  await injectFaults(deployment, DRILL_SIZE.killCount, async () => {
    const server = await runningServer
    runningServer = server
      .sendSignal('SIGKILL')
      .then(() => deployment.startServer())
    await runningServer
  })
  await load.stop()

  await expectInvariantsToHold(deployment)
  expect(load.statuses).toContain('noResponse')
  expect(load.statuses).not.toContain(500)
  reportFigures('SIGKILL', {
    ...(await countRecords(deployment)),
    responses: countValues(load.statuses),
  })
})

test('lost database connections answer 503, and everything recovers without a restart', async () => {
  const deployment = await createDeploymentWithLatency()
  const server = await deployment.startServer()
  const member = await server.createMember({
    pushToken: 'device',
    coinBalance: 100,
  })
  const phone = await member.connectLive()
  const load = await startCheckoutLoad(() => server)

  await injectFaults(deployment, DRILL_SIZE.disconnectionCount, () =>
    disconnectDatabase(deployment.testDatabase, server),
  )
  await load.stop()

  await expectInvariantsToHold(deployment)
  expect(new Set(load.statuses.filter((status) => !(status < 500)))).toEqual(
    new Set([503]),
  )

  const { items, rewards, placeOrder, markReady } = load.cafe
  const freeLatte = createLine(items.latte, { reward: rewards.drink })
  const order = await markReady(await placeOrder(member, [freeLatte]))
  await expect
    .poll(() => phone.messages)
    .toContainEqual({ type: 'order', orderId: order.id })
  await expectInvariantsToHold(deployment)
  reportFigures('Database disconnections', {
    ...(await countRecords(deployment)),
    responses: countValues(load.statuses),
  })
})
