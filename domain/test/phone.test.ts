import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import {
  createPhoneSchema,
  formatPartialPhone,
  formatPhone,
  isCountryCode,
  parsePhone,
} from '../src/phone'

describe('parsePhone', () => {
  it.each([
    ['E.164', '+12025550123'],
    ['bare digits', '2025550123'],
    ['a trunk prefix', '1 202 555 0123'],
    ['the national format', '(202) 555-0123'],
    ['dots', '202.555.0123'],
    ['a slash', '202/555-0123'],
    ['the international format', '+1 (202) 555-0123'],
    ['a space after the plus sign', '+ 1 202 555 0123'],
    ['a parenthesized country code', '(+1) 202 555 0123'],
    ['an international dialling prefix', '011 1 202 555 0123'],
    ['surrounding whitespace', ' \t202 555 0123\r\n'],
    ['directional overrides', '\u202D(202) 555-0123\u202C'],
    ['directional isolates', '\u2066+1 202 555 0123\u2069'],
    ['a byte order mark', '\uFEFF2025550123'],
    ['zero-width spaces', '202\u200B555\u200B0123'],
    ['non-breaking spaces', '+1\u00A0202\u202F555\u00A00123'],
    ['non-breaking hyphens', '202\u2011555\u20110123'],
    ['en dashes', '202–555–0123'],
    ['full-width characters', '＋１（２０２）５５５－０１２３'],
    ['Arabic-Indic digits', '٢٠٢٥٥٥٠١٢٣'],
    ['a tel: URI', 'tel:+1-202-555-0123'],
    ['a "Tel:" label', 'Tel: +1 202 555 0123'],
  ])('reads a number with %s', (_format, text) => {
    expect(parsePhone(text, 'US')).toEqual({
      e164: '+12025550123',
      country: 'US',
    })
  })

  it.each([
    ['empty text', ''],
    ['a missing area code', '555-0123'],
    ['a missing digit', '202 555 012'],
    ['an extra digit', '202 555 01234'],
    ['an unassigned area code', '+1 555 123 4567'],
    ['an extension', '202 555 0123 ext. 4'],
    ['prose around a number', 'call me on 202 555 0123'],
    ['two numbers', '202 555 0123, 202 555 0124'],
    ['a NUL character', '202555\u00000123'],
  ])('rejects %s', (_problem, text) => {
    expect(parsePhone(text, 'US')).toBeNull()
  })

  it('reads a national number in the default country', () => {
    expect(parsePhone('020 7946 0018', 'GB')?.e164).toBe('+442079460018')
  })

  it('drops a parenthesized trunk prefix after the country code', () => {
    expect(parsePhone('+44 (0)20 7946 0018', 'US')?.e164).toBe('+442079460018')
  })

  it('distinguishes countries that share a calling code', () => {
    expect(parsePhone('(416) 555-0123', 'US')?.country).toBe('CA')
  })

  it('returns null or E.164 for arbitrary text', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^\+?[\d ()-]{9,15}$/),
    )
    fc.assert(
      fc.property(texts, (text) => {
        const phone = parsePhone(text, 'US')
        return phone === null || /^\+[1-9]\d{5,16}$/.test(phone.e164)
      }),
      { seed: 1 },
    )
  })
})

describe('formatPhone', () => {
  it('uses the national format in the home country', () => {
    expect(formatPhone('+12025550123', 'US')).toBe('(202) 555-0123')
  })

  it('uses the international format elsewhere', () => {
    expect(formatPhone('+442079460018', 'US')).toBe('+44 20 7946 0018')
  })

  it('produces text that parses back to the same number', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^\+1(202|416|503)55501\d\d$/),
        fc.constantFrom('US', 'CA', 'GB'),
        (e164, country) =>
          parsePhone(formatPhone(e164, country), country)?.e164 === e164,
      ),
      { seed: 1 },
    )
  })
})

describe('formatPartialPhone', () => {
  it.each([
    ['20255', '(202) 55'],
    ['2025550123', '(202) 555-0123'],
    ['\u202D+12025550123\u202C', '+1 202 555 0123'],
    ['(+44) 2079460018', '+44 20 7946 0018'],
  ])('formats %j as %j', (text, expected) => {
    expect(formatPartialPhone(text, 'US')).toBe(expected)
  })
})

describe('createPhoneSchema', () => {
  it('outputs E.164', () => {
    expect(createPhoneSchema('US').parse('202 555 0123')).toBe('+12025550123')
  })

  it('says what an invalid number lacks', () => {
    const { error } = createPhoneSchema('US').safeParse('555-0123')
    expect(error.issues[0].message).toContain('area code')
  })
})

describe('isCountryCode', () => {
  it.each([
    ['GB', true],
    ['UK', false],
  ])('answers %s with %s', (text, expected) => {
    expect(isCountryCode(text)).toBe(expected)
  })
})
