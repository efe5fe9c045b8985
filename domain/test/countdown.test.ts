import fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  formatCountdown,
  getRemainingFraction,
  getRemainingSeconds,
} from '../src/countdown'

const ORDER = { readyAt: '2027-01-08T13:20:00.000Z', prepMinutes: 8 }
const READY_AT_MS = Date.parse(ORDER.readyAt)

test.each([
  [480_300, '08:00'],
  [479_001, '08:00'],
  [384_000, '06:24'],
  [1, '00:01'],
  [0, '00:00'],
  [-60_000, '00:00'],
])('%i ms before readyAt reads %s', (remainingMs, expectedText) => {
  expect(
    formatCountdown(getRemainingSeconds(ORDER, READY_AT_MS - remainingMs)),
  ).toBe(expectedText)
})

test('the longest prep time is shown in minutes', () => {
  expect(formatCountdown(120 * 60)).toBe('120:00')
})

test('the remaining fraction stays within 0 to 1 and never rises', () => {
  const getFraction = (nowMs) =>
    getRemainingFraction(ORDER, getRemainingSeconds(ORDER, nowMs))
  fc.assert(
    fc.property(fc.nat(600_000), fc.nat(600_000), (remainingMs, elapsedMs) => {
      const earlierFraction = getFraction(READY_AT_MS - remainingMs)
      const laterFraction = getFraction(READY_AT_MS - remainingMs + elapsedMs)
      expect(earlierFraction).toBeLessThanOrEqual(1)
      expect(laterFraction).toBeLessThanOrEqual(earlierFraction)
      expect(laterFraction).toBeGreaterThanOrEqual(0)
    }),
    { seed: 1 },
  )
})
