import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { prepTimeSchema } from '../src/contracts/order'
import {
  extendPrepMinutes,
  getRemainingMinutes,
  getWaitedMinutes,
  isTicketLate,
} from '../src/ticket-timing'

const MINUTE_MS = 60_000
const paidAt = new Date(0).toISOString()
const newOrder = { status: 'paid', paidAt, readyAt: null, prepMinutes: null }

function createPreparingOrder(prepMinutes) {
  const readyAt = new Date(prepMinutes * MINUTE_MS).toISOString()
  return { status: 'preparing', paidAt, readyAt, prepMinutes }
}

test.each([
  [-500, 0],
  [59_999, 0],
  [MINUTE_MS, 1],
])('%i ms after payment the wait is %i minutes', (nowMs, expectedMinutes) => {
  expect(getWaitedMinutes(newOrder, nowMs)).toBe(expectedMinutes)
})

test.each([
  [-500, 8],
  [7.5 * MINUTE_MS, 1],
  [10.5 * MINUTE_MS, -2],
])('%i ms into 8 minutes, %i minutes remain', (nowMs, expectedMinutes) => {
  expect(getRemainingMinutes(createPreparingOrder(8), nowMs)).toBe(
    expectedMinutes,
  )
})

describe('isTicketLate', () => {
  test('is true once a new order has waited 3 minutes', () => {
    expect(isTicketLate(newOrder, 3 * MINUTE_MS - 1)).toBe(false)
    expect(isTicketLate(newOrder, 3 * MINUTE_MS)).toBe(true)
  })

  test('is true once the prep time has elapsed', () => {
    expect(isTicketLate(createPreparingOrder(8), 8 * MINUTE_MS - 1)).toBe(false)
    expect(isTicketLate(createPreparingOrder(8), 8 * MINUTE_MS)).toBe(true)
  })

  test('is false for a ready order', () => {
    expect(
      isTicketLate(
        { ...createPreparingOrder(8), status: 'ready' },
        30 * MINUTE_MS,
      ),
    ).toBe(false)
  })
})

describe('extendPrepMinutes', () => {
  test('adds to the time remaining', () => {
    expect(extendPrepMinutes(createPreparingOrder(8), 2, 5 * MINUTE_MS)).toBe(5)
  })

  test('counts from now for a late order', () => {
    expect(extendPrepMinutes(createPreparingOrder(8), 2, 20 * MINUTE_MS)).toBe(
      2,
    )
  })

  test('always gives a prep time that the server accepts', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 120 }),
      fc.nat(200 * MINUTE_MS),
      (initialMinutes, nowMs) => {
        const prepMinutes = extendPrepMinutes(
          createPreparingOrder(initialMinutes),
          2,
          nowMs,
        )
        return prepTimeSchema.safeParse({ prepMinutes }).success
      },
    )
    fc.assert(property, { seed: 8 })
  })
})
