import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import { createTestCafe } from '../support/test-cafe'
import { startTestServer } from '../support/test-server'
import { CafeModel } from './support/cafe-model'
import {
  countValues,
  DRILL_SEED,
  DRILL_SIZE,
  reportFigures,
} from './support/drill-size'
import { countRecords, expectInvariantsToHold } from './support/invariants'
import { createOperations } from './support/model-operations'

const OPERATION_WEIGHTS = {
  order: 16,
  redeem: 14,
  decline: 6,
  timeOut: 8,
  ready: 24,
  cancel: 7,
  refund: 6,
  gift: 13,
  signUp: 2,
  expire: 4,
}

// Every other operation needs a member, and some need an order.
const FIRST_STEPS = [
  { name: 'signUp', choices: [0, 0, 0] },
  { name: 'order', choices: [0, 0, 0] },
]

const server = await startTestServer()

function generateSteps() {
  const names = Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  }))
  const step = fc.record({
    name: fc.oneof(...names),
    choices: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
  })
  return fc.sample(fc.noBias(step), {
    seed: DRILL_SEED,
    numRuns: DRILL_SIZE.operationCount,
  })
}

async function expectCoinsToMatch(model, message) {
  const indexTotals = (members) =>
    Object.fromEntries(
      members.map(({ phone, coinBalance, lifetimeCoins }) => [
        phone,
        `${coinBalance}/${lifetimeCoins}`,
      ]),
    )
  const users = await server.database
    .selectFrom('users')
    .select(['phone', 'coinBalance', 'lifetimeCoins'])
    .execute()
  expect(indexTotals(users), message).toEqual(indexTotals(model.members))
}

async function expectOrdersToMatch(model) {
  const indexStatuses = (orders) =>
    Object.fromEntries(orders.map(({ id, status }) => [id, status]))
  const orders = await server.database
    .selectFrom('orders')
    .select(['id', 'status'])
    .where('paymentStatus', '!=', 'declined')
    .execute()
  expect(indexStatuses(orders)).toEqual(indexStatuses(model.orders))
}

test('random operations agree with the model', async () => {
  const model = new CafeModel()
  vi.spyOn(server.clock, 'now').mockImplementation(() => new Date(model.nowMs))
  const owner = await server.createStaff('owner')
  const operations = createOperations({
    server,
    owner,
    model,
    cafe: await createTestCafe(owner),
  })

  for (const [index, { name, choices }] of [
    ...FIRST_STEPS,
    ...generateSteps(),
  ].entries()) {
    const [actualStatus, expectedStatus] = await operations[name](choices)
    const message = `step ${index} (${name}) with DRILL_SEED=${DRILL_SEED}`
    expect(actualStatus, message).toBe(expectedStatus)
    await expectCoinsToMatch(model, message)
  }
  model.advanceAndSweep(3_600_000)
  await server.runDueWork()

  await expectCoinsToMatch(model, 'the final sweep')
  await expectOrdersToMatch(model)
  await expectInvariantsToHold(server)
  const entries = await server.database
    .selectFrom('ledgerEntries')
    .select('reason')
    .execute()
  reportFigures('Random operations', {
    members: model.members.length,
    goldSpoonMembers: model.members.filter(
      ({ lifetimeCoins }) => lifetimeCoins >= 3000,
    ).length,
    ...(await countRecords(server)),
    ledgerEntries: countValues(entries.map(({ reason }) => reason)),
  })
})
