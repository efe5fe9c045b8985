import { calculateTaxCents } from '@second-steep/domain/money'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import {
  createCardPayment,
  createLine,
  createTestCafe,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS } from '../../src/time'

const TAX_RATE = '0.08875'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const member = await server.createMember({ coinBalance: 10_000 })
const cafe = await createTestCafe(owner, { taxRate: TAX_RATE })

async function submitBag(
  { item, qty, hasReward, tipCents },
  paymentOutcome = 'approve',
) {
  const lines = [createLine(item, { qty })]
  if (hasReward)
    lines.push(createLine(cafe.items.latte, { reward: cafe.rewards.drink }))
  const request = cafe.buildRequest(lines, {
    tipCents,
    payment: createCardPayment(paymentOutcome),
  })
  request.expectedTotalCents += calculateTaxCents(
    item.priceCents * qty,
    TAX_RATE,
  )
  return (await submitOrder(member, request)).body
}

function reverseOrder({ id }, action) {
  return owner.post(`/staff/orders/${id}/${action}`, { reason: 'Wrong order' })
}

const SCENARIOS = {
  fulfilled: async (bag) => cafe.markReady(await submitBag(bag)),
  cancelled: async (bag) => reverseOrder(await submitBag(bag), 'cancel'),
  neverAccepted: (bag) => submitBag(bag),
  declined: (bag) => submitBag(bag, 'decline'),
  paymentTimedOut: (bag) => submitBag(bag, 'timeout'),
  approvedAfterCancellation: async (bag) =>
    reverseOrder(await submitBag(bag, 'timeout'), 'cancel'),
  refunded: async (bag) =>
    reverseOrder(await SCENARIOS.fulfilled(bag), 'refund'),
  refundFailed(bag) {
    vi.spyOn(server.payments, 'refund').mockResolvedValueOnce({
      status: 'failed',
      message: 'The card account is closed.',
    })
    return SCENARIOS.refunded(bag)
  },
}

const bagArbitrary = fc.record({
  item: fc.constantFrom(cafe.items.latte, cafe.items.brulee, cafe.items.beans),
  qty: fc.integer({ min: 1, max: 20 }),
  hasReward: fc.boolean(),
  tipCents: fc.integer({ min: 0, max: 5000 }),
})

function sumTransfers(transfers) {
  return transfers.reduce((sum, { amountCents }) => sum + amountCents, 0)
}

test("report totals equal the processor's to the cent", async () => {
  server.clock.setTime(new Date('2027-03-10T09:00-05:00'))
  const scenarios = Object.values(SCENARIOS)
  const bags = fc.sample(bagArbitrary, {
    seed: 8,
    numRuns: 3 * scenarios.length,
  })
  for (const [index, bag] of bags.entries()) {
    await scenarios[index % scenarios.length](bag)
    server.clock.advanceTime(7 * HOUR_MS)
    await server.runDueWork()
  }

  const { body: report } = await owner.get(
    '/staff/report?from=2027-03-01&to=2027-03-31',
  )
  const { salesCents, taxCents, tipCents } = report.totals
  const chargedCents = sumTransfers(server.payments.charges)
  const refundedCents = sumTransfers(server.payments.refunds)
  expect(refundedCents).toBeGreaterThan(0)
  expect(salesCents + taxCents + tipCents).toBe(chargedCents)
  expect(report.totals).toMatchObject({
    chargedCents,
    refundedCents,
    netCents: chargedCents - refundedCents,
  })
})
