import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { getBalance } from '../../../test/support/membership'
import { createCardPayment } from '../../../test/support/test-cafe'
import { HOUR_MS, MINUTE_MS } from '../../src/time'
import { fetchOrder, sendAction, startOrderFixture } from './order-fixture'

const {
  server,
  barista,
  cafe,
  freeLatte,
  paidCookie,
  listRefundedCents,
  runDueWorkAfter,
} = await startOrderFixture()
const member = await server.createMember()

describe('staff actions', () => {
  test('accepting sets readyAt to the prep time from now', async () => {
    const order = await cafe.placeOrder(member)

    const { body } = await sendAction(barista, order, 'prepare', {
      prepMinutes: 8,
    })

    expect(body).toMatchObject({ status: 'preparing', prepMinutes: 8 })
    expect(Date.parse(body.readyAt) - Date.parse(body.acceptedAt)).toBe(
      8 * MINUTE_MS,
    )
  })

  test('a new prep time keeps the time of acceptance', async () => {
    const order = await cafe.placeOrder(member)
    const accepted = await sendAction(barista, order, 'prepare', {
      prepMinutes: 8,
    })
    server.clock.advanceTime(MINUTE_MS)

    const { body } = await sendAction(barista, order, 'prepare', {
      prepMinutes: 15,
    })

    expect(body).toMatchObject({
      prepMinutes: 15,
      acceptedAt: accepted.body.acceptedAt,
    })
  })

  test.each([0, 121, 1.5, '8'])(
    'a prep time of %j is refused',
    async (prepMinutes) => {
      const response = await sendAction(
        barista,
        await cafe.placeOrder(member),
        'prepare',
        { prepMinutes },
      )

      expect(response.body.message).toBe(
        'Enter a prep time from 1 to 120 minutes.',
      )
    },
  )

  test.each(['ready', 'complete'])(
    '%s is refused before acceptance',
    async (action) => {
      const response = await sendAction(
        barista,
        await cafe.placeOrder(member),
        action,
      )

      expect(response).toMatchObject({
        status: 409,
        body: { details: { status: 'paid' } },
      })
    },
  )

  test('an order that is not paid cannot be accepted', async () => {
    const order = await cafe.placeOrder(member, undefined, {
      payment: createCardPayment('timeout'),
    })

    expect(
      (await sendAction(barista, order, 'prepare', { prepMinutes: 8 })).status,
    ).toBe(409)
  })

  test('a cancellation after Ready is told what happened', async () => {
    const order = await cafe.markReady(await cafe.placeOrder(member))

    const response = await sendAction(barista, order, 'cancel', {
      reason: 'Out of milk',
    })

    expect(response).toMatchObject({
      status: 409,
      body: { message: `Order ${order.number} is already ready.` },
    })
  })

  test('hand-over completes a ready order', async () => {
    const order = await cafe.markReady(await cafe.placeOrder(member))

    const { body } = await sendAction(barista, order, 'complete')

    expect(body).toMatchObject({
      status: 'completed',
      completedAt: expect.any(String),
    })
  })

  test('an unknown order is not found', async () => {
    expect(
      (await sendAction(barista, { id: randomUUID() }, 'ready')).status,
    ).toBe(404)
  })
})

describe('cancellation', () => {
  test('a member can cancel a paid order', async () => {
    const order = await cafe.placeOrder(member)

    const { body } = await member.post(`/orders/${order.id}/cancel`)

    expect(body).toMatchObject({
      status: 'cancelled',
      coinsEarned: 0,
      refund: { status: 'pending', amountCents: 450 },
    })
  })

  test('a member cannot cancel once the kitchen accepts', async () => {
    const order = await cafe.placeOrder(member)
    await sendAction(barista, order, 'prepare', { prepMinutes: 8 })

    expect((await member.post(`/orders/${order.id}/cancel`)).status).toBe(409)
  })

  test("a member cannot cancel someone else's order", async () => {
    const order = await cafe.placeOrder(await server.createMember())

    expect((await member.post(`/orders/${order.id}/cancel`)).status).toBe(404)
  })

  test('a decline, then a payment cancelled twice, never add coins', async () => {
    const redeemer = await server.createMember({ coinBalance: 120 })
    const lines = [freeLatte, paidCookie]
    const payment = createCardPayment('decline')
    await expect(cafe.placeOrder(redeemer, lines, { payment })).rejects.toThrow(
      '402',
    )
    expect(await getBalance(redeemer)).toBe(120)

    const order = await cafe.placeOrder(redeemer, lines)
    await redeemer.post(`/orders/${order.id}/cancel`)
    expect(await getBalance(redeemer)).toBe(120)

    await sendAction(barista, order, 'cancel', { reason: 'Out of milk' })
    await server.runDueWork()
    expect(await getBalance(redeemer)).toBe(120)
  })

  test('simultaneous cancellations return money and coins once', async () => {
    const redeemer = await server.createMember({ coinBalance: 120 })
    const order = await cafe.placeOrder(redeemer, [freeLatte, paidCookie])

    await Promise.all([
      redeemer.post(`/orders/${order.id}/cancel`),
      sendAction(barista, order, 'cancel', { reason: 'Out of milk' }),
    ])
    await server.runDueWork()

    expect(await getBalance(redeemer)).toBe(120)
    expect(listRefundedCents(order)).toEqual([200])
  })
})

describe('timeouts', () => {
  test('an order is still waiting after 59 minutes', async () => {
    const order = await cafe.placeOrder(member)

    await runDueWorkAfter(59 * MINUTE_MS)

    expect((await fetchOrder(member, order)).status).toBe('paid')
  })

  test('an order not accepted in an hour is cancelled and refunded', async () => {
    const order = await cafe.placeOrder(member)

    await runDueWorkAfter(HOUR_MS)

    expect(await fetchOrder(member, order)).toMatchObject({
      status: 'cancelled',
      refund: { status: 'done' },
    })
  })

  test('an order being prepared never becomes ready by itself', async () => {
    const order = await cafe.placeOrder(member)
    await sendAction(barista, order, 'prepare', { prepMinutes: 8 })

    await runDueWorkAfter(24 * HOUR_MS)

    expect((await fetchOrder(member, order)).status).toBe('preparing')
  })

  test('a ready order completes after an hour', async () => {
    const order = await cafe.markReady(await cafe.placeOrder(member))

    await runDueWorkAfter(HOUR_MS)

    expect((await fetchOrder(member, order)).status).toBe('completed')
  })
})
