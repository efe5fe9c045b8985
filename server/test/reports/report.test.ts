import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import { sendGift } from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import {
  createLine,
  createTestCafe,
  getSuccessBody,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS } from '../../src/time'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)
const otherCafe = await createTestCafe(owner, { name: 'Other Street' })
const { latte, cookie, mocha } = cafe.items
let dayOfMonth = 10
let today
let member

// Each test has a day of its own.
beforeEach(async () => {
  // The opening balance counts as issued, so it is dated outside every report.
  server.clock.setTime('2026-01-01T12:00Z')
  member = await server.createMember({ coinBalance: 300 })
  today = `2027-01-${dayOfMonth++}`
  server.clock.setTime(new Date(`${today}T12:00:00-05:00`))
})

// Expires the test's unaccepted orders, so their refunds fall on its own day.
afterEach(async () => {
  server.clock.advanceTime(2 * HOUR_MS)
  await server.runDueWork()
})

async function fetchReport(parameters = {}) {
  const query = new URLSearchParams({ from: today, to: today, ...parameters })
  return getSuccessBody(await owner.get(`/staff/report?${query}`))
}

async function refundOrder(order) {
  await cafe.markReady(order)
  await owner.post(`/staff/orders/${order.id}/refund`, {
    reason: 'Wrong order',
  })
  await server.runDueWork()
}

describe('sales', () => {
  test('have one row for each day and location', async () => {
    await cafe.placeOrder(member, [createLine(latte)], { tipCents: 100 })
    await cafe.placeOrder(member, [createLine(cookie)])
    await otherCafe.placeOrder(member)
    expect((await fetchReport()).rows).toMatchObject([
      {
        day: today,
        locationName: 'Other Street',
        orderCount: 1,
        netCents: 450,
      },
      {
        day: today,
        locationName: 'Test Street',
        orderCount: 2,
        salesCents: 650,
        tipCents: 100,
        netCents: 750,
      },
    ])
  })

  test('can be limited to one location', async () => {
    await cafe.placeOrder(member, [createLine(cookie)])
    await otherCafe.placeOrder(member)
    expect(await fetchReport({ locationId: cafe.location.id })).toMatchObject({
      totals: { salesCents: 200 },
      topItems: [{ name: 'Cookie' }],
    })
  })

  test("follow the cafe's days across a clock change", async () => {
    for (const time of [
      '2027-11-06T23:50-04:00',
      '2027-11-07T00:00-04:00',
      '2027-11-07T23:50-05:00',
      '2027-11-08T00:00-05:00',
    ]) {
      server.clock.setTime(new Date(time))
      await cafe.markReady(await cafe.placeOrder(member))
    }
    const { rows } = await fetchReport({ from: '2027-11-07', to: '2027-11-07' })
    expect(rows).toMatchObject([{ day: '2027-11-07', orderCount: 2 }])
  })

  test('count a refund on the day that it settles', async () => {
    server.clock.setTime(new Date('2027-02-01T23:50-05:00'))
    const order = await cafe.placeOrder(member, undefined, { tipCents: 100 })
    server.clock.setTime(new Date('2027-02-02T00:10-05:00'))
    await refundOrder(order)
    expect(
      (await fetchReport({ from: '2027-02-01', to: '2027-02-02' })).rows,
    ).toMatchObject([
      { day: '2027-02-01', refundedCents: 0, netCents: 550 },
      {
        day: '2027-02-02',
        refundedSalesCents: 450,
        refundedTipCents: 100,
        netCents: -550,
      },
    ])
  })

  test('do not count a failed refund', async () => {
    vi.spyOn(server.payments, 'refund').mockResolvedValueOnce({
      status: 'failed',
      message: 'The card account is closed.',
    })
    await refundOrder(await cafe.placeOrder(member))
    expect((await fetchReport()).totals).toMatchObject({
      refundedCents: 0,
      netCents: 450,
    })
  })
})

describe('top items', () => {
  test('are ranked by quantity', async () => {
    await cafe.placeOrder(member, [
      createLine(latte, { qty: 2 }),
      createLine(cookie),
    ])
    await cafe.placeOrder(member, [createLine(cookie, { qty: 2 })])
    expect((await fetchReport()).topItems).toMatchObject([
      { name: 'Cookie', quantity: 3, salesCents: 600 },
      { name: 'Latte', quantity: 2, salesCents: 900 },
    ])
  })

  test('omit cancelled and refunded orders', async () => {
    const cancelledOrder = await cafe.placeOrder(member)
    await member.post(`/orders/${cancelledOrder.id}/cancel`)
    await refundOrder(await cafe.placeOrder(member))
    expect((await fetchReport()).topItems).toEqual([])
  })

  test('include an item archived since', async () => {
    const item = await cafe.createItem({ name: 'Winter Chai', priceCents: 500 })
    await cafe.placeOrder(member, [createLine(item)])
    await owner.delete(`/staff/items/${item.id}`)
    expect((await fetchReport()).topItems).toMatchObject([
      { name: 'Winter Chai' },
    ])
  })
})

test('the menu value of a reward leaves out its paid options', async () => {
  await cafe.placeOrder(member, [
    createLine(mocha, {
      options: [cafe.options.oatMilk],
      reward: cafe.rewards.drink,
    }),
  ])
  expect((await fetchReport()).rewards).toEqual({
    count: 1,
    menuValueCents: 550,
  })
})

describe('coins', () => {
  const lines = [
    createLine(latte),
    createLine(latte, { reward: cafe.rewards.drink }),
  ]

  test('are counted as issued and redeemed', async () => {
    await cafe.markReady(await cafe.placeOrder(member, lines))
    expect((await fetchReport()).coins).toMatchObject({
      issued: 45,
      redeemed: 100,
    })
  })

  test('of a refunded order net to zero', async () => {
    await refundOrder(await cafe.placeOrder(member, lines))
    expect((await fetchReport()).coins).toMatchObject({
      issued: 0,
      redeemed: 0,
    })
  })

  test('outstanding change by issued less redeemed', async () => {
    const { outstanding } = (await fetchReport()).coins
    await cafe.markReady(await cafe.placeOrder(member, lines))
    expect((await fetchReport()).coins.outstanding).toBe(outstanding + 45 - 100)
  })

  test('in a held gift are still outstanding', async () => {
    const { coins } = await fetchReport()
    getSuccessBody(await sendGift(member, { toPhone: createPhone() }))
    expect((await fetchReport()).coins).toEqual(coins)
  })
})

test.each([
  [
    { from: '2027-02-02', to: '2027-02-01' },
    'The first day is after the last day.',
  ],
  [{ from: '2026-01-01', to: '2027-01-02' }, 'A report covers up to 366 days.'],
  [{ from: '2027-02-30', to: '2027-03-01' }, 'Choose a date.'],
])('refuses the range %j', async (range, expectedMessage) => {
  await expect(fetchReport(range)).rejects.toThrow(expectedMessage)
})
