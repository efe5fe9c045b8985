import fc from 'fast-check'
import { expect, test } from 'vitest'

import { subtractOrderedLines } from '../src/ordered-lines'

const LATTE = {
  itemId: 'latte',
  qty: 1,
  optionIds: ['oat'],
  request: null,
  rewardId: null,
}

const linesArbitrary = fc.array(
  fc.record({
    itemId: fc.constantFrom('latte', 'cookie'),
    qty: fc.integer({ min: 1, max: 20 }),
    optionIds: fc.shuffledSubarray(['oat', 'shot']),
    request: fc.constantFrom(null, 'Light ice'),
    rewardId: fc.constantFrom(null, 'drink'),
  }),
)

test('a quantity raised after the order keeps the difference', () => {
  expect(subtractOrderedLines([{ ...LATTE, qty: 3 }], [LATTE])).toEqual([
    { ...LATTE, qty: 2 },
  ])
})

test.each([
  { optionIds: ['whole'] },
  { request: 'Extra hot' },
  { rewardId: 'drink' },
])('a line that differs by %j stays', (difference) => {
  const bagLines = [{ ...LATTE, ...difference }]
  expect(subtractOrderedLines(bagLines, [LATTE])).toEqual(bagLines)
})

test('exactly the lines added after the order stay', () => {
  fc.assert(
    fc.property(linesArbitrary, linesArbitrary, (orderLines, addedLines) => {
      expect(
        subtractOrderedLines([...orderLines, ...addedLines], orderLines),
      ).toEqual(addedLines)
    }),
    { seed: 1 },
  )
})
