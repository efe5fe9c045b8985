import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { parsePhone } from '../src/phone'
import { formatPhoneInput, parseCodeInput } from '../src/sign-in-input'

const PROPERTY_OPTIONS = { seed: 7 }

function typePhone(keys) {
  return [...keys].reduce(
    (text, key) => formatPhoneInput(text, text + key, 'US'),
    '',
  )
}

function pressBackspace(text) {
  return formatPhoneInput(text, text.slice(0, -1), 'US')
}

const extractDigits = (text) => text.replace(/\D/g, '')

describe('formatPhoneInput', () => {
  test.each([
    ['2025550123', '(202) 555-0123'],
    ['202-555-0123', '(202) 555-0123'],
    ['+12025550123', '+1 202 555 0123'],
  ])('formats the keys %s as %s', (keys, expected) => {
    expect(typePhone(keys)).toBe(expected)
  })

  test.each([
    '\u202D(202) 555-0123\u202C',
    'tel:+1-202-555-0123',
    ' 202.555.0123\n',
    '２０２５５５０１２３',
    '202‑555‑0123',
    '(+1) 202 555 0123',
  ])('keeps the pasted number %j', (text) => {
    expect(parsePhone(formatPhoneInput('', text, 'US'), 'US').e164).toBe(
      '+12025550123',
    )
  })

  test.each(['202-555-0123 ext. 5', '202-555-0123, 202-555-0124'])(
    'drops no digit of %j',
    (text) => {
      expect(formatPhoneInput('', text, 'US')).toBe(text)
    },
  )

  test('does not reformat after an edit in the middle', () => {
    expect(formatPhoneInput('(202) 555-0123', '(22) 555-0123', 'US')).toBe(
      '(22) 555-0123',
    )
  })

  test('each backspace removes exactly the last typed digit', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\+?\d{1,14}$/), (keys) => {
        expect(extractDigits(pressBackspace(typePhone(keys)))).toBe(
          extractDigits(keys).slice(0, -1),
        )
      }),
      PROPERTY_OPTIONS,
    )
  })
})

describe('parseCodeInput', () => {
  test.each([
    '012 345',
    '012-345',
    '０１２３４５',
    '012345 is your code. It expires in 5 minutes.',
  ])('reads %j', (text) => {
    expect(parseCodeInput('', text)).toBe('012345')
  })

  test('appends a typed digit', () => {
    expect(parseCodeInput('01234', '012345')).toBe('012345')
  })

  test('replaces a partly typed code with a pasted one', () => {
    expect(parseCodeInput('01', '01012345')).toBe('012345')
  })

  test('returns at most six digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.nat(), (text, number) => {
        expect(parseCodeInput('', text + number)).toMatch(/^\d{1,6}$/)
      }),
      PROPERTY_OPTIONS,
    )
  })
})
