import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { specialRequestSchema } from '../src/contracts/checkout'
import { formatCents } from '../src/money'
import { parseDollarsToCents, parseTypedInteger } from '../src/number-input'

describe('parseDollarsToCents', () => {
  test.each([
    '4,35',
    '4.35',
    '$4.35',
    ' 4.35 ',
    '４．３５',
    '\u202D4.35\u202C',
  ])('reads %j as 435 cents', (text) => {
    expect(parseDollarsToCents(text)).toBe(435)
  })

  test.each(['', '.', '$', '4.355', '4 35', '1e3', '4.3.5'])(
    'rejects %j',
    (text) => {
      expect(parseDollarsToCents(text)).toBeNull()
    },
  )

  test('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer(), (cents) => {
        expect(parseDollarsToCents(formatCents(cents))).toBe(cents)
      }),
      { seed: 71 },
    )
  })
})

test.each([
  [' 50 ', 50],
  ['1,000', 1000],
  ['−20', -20],
  ['1.5', null],
  ['1,5', null],
  ['ten', null],
])('parseTypedInteger reads %j as %j', (text, expectedValue) => {
  expect(parseTypedInteger(text)).toBe(expectedValue)
})

describe('a special request', () => {
  test.each(['no nuts 🥜', `${'a'.repeat(139)}🥜`])(
    'is kept as typed: %s',
    (text) => {
      expect(specialRequestSchema.parse(text)).toBe(text)
    },
  )

  test('is refused at 141 code points', () => {
    expect(() => specialRequestSchema.parse(`${'a'.repeat(140)}🥜`)).toThrow(
      'up to 140 characters',
    )
  })

  test.each(['a\0b', 'a\uD83E'])(
    'is refused with the unstorable text %j',
    (text) => {
      expect(() => specialRequestSchema.parse(text)).toThrow("can't save")
    },
  )
})
