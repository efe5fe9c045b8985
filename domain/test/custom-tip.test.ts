import fc from 'fast-check'
import { expect, test } from 'vitest'

import { customTipSchema } from '../src/custom-tip'
import { formatCents, isTipAllowed } from '../src/money'

test.each([
  ['4,35', 435],
  ['4.35', 435],
  ['$4.35', 435],
  [' 4.35 ', 435],
  ['４．３５', 435],
  ['4.', 400],
  ['.5', 50],
  ['50', 5000],
  ['', 0],
  ['$.', 0],
])('parses the tip %j as %i cents', (text, expectedCents) => {
  expect(customTipSchema.parse(text)).toBe(expectedCents)
})

test.each([
  ['50.01', 'A custom tip can be up to $50.00.'],
  ['1,000', 'A custom tip can be up to $50.00.'],
  ['-1', "A tip can't be negative."],
  ['4.355', 'Enter an amount such as 2.50.'],
  ['15%', 'Enter an amount such as 2.50.'],
  ['five', 'Enter an amount such as 2.50.'],
])('rejects the tip %j with its reason', (text, expectedMessage) => {
  expect(customTipSchema.safeParse(text).error.issues).toMatchObject([
    { message: expectedMessage },
  ])
})

test('a formatted amount is accepted unchanged exactly when the server allows it', () => {
  fc.assert(
    fc.property(fc.nat(10_000), (cents) => {
      const expectedCents = isTipAllowed(0, cents) ? cents : undefined
      expect(customTipSchema.safeParse(formatCents(cents)).data).toBe(
        expectedCents,
      )
    }),
    { seed: 1 },
  )
})
