import { randomUUID } from 'node:crypto'

import { describe, expect, test, vi } from 'vitest'

import {
  createLine,
  createTestCafe,
  submitOrder,
} from '../../../test/support/test-cafe'
import { fetchItems, startOrderFixture } from './order-fixture'

const { server, owner, cafe, listChargedCents } = await startOrderFixture()
const { items, options } = cafe
const member = await server.createMember()

describe('totals', () => {
  test('options and quantity are priced from the menu', async () => {
    const order = await cafe.placeOrder(member, [
      createLine(items.mocha, { qty: 2, options: [options.oatMilk] }),
    ])

    expect(order).toMatchObject({
      subtotalCents: 1240,
      lines: [
        {
          name: 'Mocha',
          menuPriceCents: 550,
          unitCents: 620,
          options: [{ name: 'Oat milk' }],
        },
      ],
    })
  })

  test.each([
    { qty: 1, taxCents: 15 },
    { qty: 15, taxCents: 218 },
  ])(
    '7.25% on $qty x 200 cents is $taxCents cents, with the tip untaxed',
    async ({ qty, taxCents }) => {
      const taxedCafe = await createTestCafe(owner, { taxRate: '0.0725' })
      const expectedTotalCents = qty * 200 + taxCents + 100

      const order = await taxedCafe.placeOrder(
        member,
        [createLine(taxedCafe.items.cookie, { qty })],
        { tipCents: 100, expectedTotalCents },
      )

      expect(order).toMatchObject({ taxCents, taxRate: '0.0725' })
      expect(listChargedCents(order)).toEqual([expectedTotalCents])
    },
  )

  test('a changed price is a 409 with the new total, and no charge', async () => {
    const item = await cafe.createItem({ name: 'Flat White', priceCents: 450 })
    await owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
    const charge = vi.spyOn(server.payments, 'charge')

    const response = await submitOrder(
      member,
      cafe.buildRequest([createLine(item)]),
    )

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'totalChanged',
        message: expect.stringContaining('$5.00'),
        details: {
          totalCents: 500,
          lines: [{ name: 'Flat White', unitCents: 500 }],
        },
      },
    })
    expect(charge).not.toHaveBeenCalled()
  })

  test.each([
    { tipCents: 5000, status: 201 },
    { tipCents: 5001, status: 400 },
    { tipCents: 7200, status: 201 },
    { tipCents: -1, status: 400 },
  ])(
    'a tip of $tipCents cents on $360.00 answers $status',
    async ({ tipCents, status }) => {
      const request = cafe.buildRequest(
        [createLine(items.beans, { qty: 20 })],
        { tipCents },
      )

      expect((await submitOrder(member, request)).status).toBe(status)
    },
  )
})

describe('lines', () => {
  test('a sold-out item is named with its line index', async () => {
    const item = await cafe.createItem({ name: 'Brownie', priceCents: 300 })
    await owner.put(`/staff/locations/${cafe.location.id}/items/${item.id}`, {
      available: false,
    })

    const response = await submitOrder(
      member,
      cafe.buildRequest([createLine(items.latte), createLine(item)]),
    )

    expect(response.body).toEqual({
      code: 'lineUnavailable',
      message: 'Brownie is sold out.',
      details: { problems: [{ reason: 'itemSoldOut', lineIndex: 1 }] },
    })
  })

  test.each([
    [
      'an unknown item',
      createLine({ id: randomUUID(), priceCents: 100 }),
      'lineUnavailable',
    ],
    [
      "another item's option",
      createLine(items.latte, { options: [options.oatMilk] }),
      'lineUnavailable',
    ],
    ['no required choice', createLine(items.mocha), 'invalidOptions'],
    [
      'two milks',
      createLine(items.mocha, { options: Object.values(options) }),
      'invalidOptions',
    ],
    [
      'a quantity of 21',
      createLine(items.latte, { qty: 21 }),
      'invalidRequest',
    ],
    [
      'a request of 141 code points',
      createLine(items.latte, { request: `${'a'.repeat(140)}🥜` }),
      'invalidRequest',
    ],
  ])('a line with %s is refused', async (_name, line, code) => {
    const response = await submitOrder(member, cafe.buildRequest([line]))

    expect(response.body.code).toBe(code)
  })

  test.each(['no nuts 🥜', `${'a'.repeat(139)}🥜`, '<b>hot</b> \\ "\'; --'])(
    'special request %# reads the same in History',
    async (request) => {
      await cafe.placeOrder(member, [createLine(items.latte, { request })])

      const [order] = await fetchItems(member, '/orders')

      expect(order.lines[0].request).toBe(request)
    },
  )
})

describe('location and mode', () => {
  test.each([
    [{ mode: 'dineIn' }, 'tableRequired'],
    [{ mode: 'dineIn', tableNumber: 100 }, 'invalidRequest'],
    [{ mode: 'downstairs' }, 'modeUnavailable'],
    [{ locationId: randomUUID() }, 'notFound'],
  ])('%j is refused with %s', async (overrides, code) => {
    const response = await submitOrder(
      member,
      cafe.buildRequest(undefined, overrides),
    )

    expect(response.body.code).toBe(code)
  })

  test('a table number left over on a pickup order is dropped', async () => {
    const order = await cafe.placeOrder(member, undefined, { tableNumber: 7 })

    expect(order.tableNumber).toBeNull()
  })

  test('a paused location refuses orders', async () => {
    const pausedCafe = await createTestCafe(owner)
    await owner.patch(`/staff/locations/${pausedCafe.location.id}`, {
      accepting: false,
    })

    const response = await submitOrder(member, pausedCafe.buildRequest())

    expect(response).toMatchObject({
      status: 409,
      body: { message: "This cafe isn't taking orders right now" },
    })
  })

  test.each([
    [
      'Friday 18:00-02:00',
      'Saturday 01:30',
      { day: 5, open: '18:00', close: '02:00' },
      '2027-01-16T06:30Z',
      201,
    ],
    [
      'Friday 18:00-02:00',
      'Saturday 02:00',
      { day: 5, open: '18:00', close: '02:00' },
      '2027-01-16T07:00Z',
      409,
    ],
    [
      'from 07:00',
      '06:30 EST',
      { day: 6, open: '07:00', close: '17:00' },
      '2027-03-13T11:30Z',
      409,
    ],
    [
      'from 07:00',
      '07:30 EDT',
      { day: 0, open: '07:00', close: '17:00' },
      '2027-03-14T11:30Z',
      201,
    ],
    [
      'until 17:00',
      '17:01',
      { day: 0, open: '07:00', close: '17:00' },
      '2027-03-14T21:01Z',
      409,
    ],
  ])(
    'hours %s are applied to a payment at %s',
    async (_hours, _time, range, now, status) => {
      const timedCafe = await createTestCafe(owner, { hours: [range] })
      const charge = vi.spyOn(server.payments, 'charge')
      server.clock.setTime(now)

      const response = await submitOrder(member, timedCafe.buildRequest())

      expect(response.status).toBe(status)
      expect(charge).toHaveBeenCalledTimes(status === 201 ? 1 : 0)
    },
  )

  test("order numbers restart at midnight in the location's time zone", async () => {
    const newCafe = await createTestCafe(owner)
    const numbers = []
    for (const now of [
      '2027-02-01T23:00Z',
      '2027-02-02T04:30Z',
      '2027-02-02T05:00Z',
    ]) {
      server.clock.setTime(now)
      numbers.push((await newCafe.placeOrder(member)).number)
    }

    expect(numbers).toEqual([1, 2, 1])
  })
})
