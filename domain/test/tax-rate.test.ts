import fc from 'fast-check'
import { expect, test } from 'vitest'

import { taxRateSchema } from '../src/contracts/location'
import { formatTaxPercentage, parseTaxPercentage } from '../src/tax-rate'

test.each([
  ['8.875', '0.08875'],
  ['8.875 %', '0.08875'],
  [' 8,875% ', '0.08875'],
  ['８.２５％', '0.0825'],
  ['8.25\u00A0%', '0.0825'],
  ['10', '0.1'],
  ['.5', '0.005'],
  ['0', '0'],
  ['99.9999', '0.999999'],
])('parses the percentage %j as the rate %s', (text, expectedRate) => {
  expect(parseTaxPercentage(text)).toBe(expectedRate)
})

test.each(['', '%', 'eight', '-1', '100', '8.87501', '8 25', '$8'])(
  'rejects the percentage %j',
  (text) => {
    expect(parseTaxPercentage(text)).toBeNull()
  },
)

test.each([
  ['0.08875', '8.875%'],
  ['0.07', '7%'],
  ['0.1', '10%'],
  ['0', '0%'],
])('formats the rate %s as %s', (taxRate, expectedText) => {
  expect(formatTaxPercentage(taxRate)).toBe(expectedText)
})

test('every rate survives formatting and parsing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999 }), (millionths) => {
      const taxRate = `0.${String(millionths).padStart(6, '0')}`
      const parsedRate = parseTaxPercentage(formatTaxPercentage(taxRate))
      expect(Number(taxRateSchema.parse(parsedRate))).toBe(Number(taxRate))
    }),
    { seed: 8875 },
  )
})
