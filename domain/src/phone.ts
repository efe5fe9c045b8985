import {
  AsYouType,
  type CountryCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min'
import * as z from 'zod'

import { normalizeTypedValue } from './text'

export type { CountryCode }

export const INVALID_PHONE_MESSAGE =
  'Enter a valid phone number, with its area code.'

export function isCountryCode(text: string): text is CountryCode {
  return isSupportedCountry(text)
}

function stripPhoneWrapping(text: string): string {
  return normalizeTypedValue(text)
    .replace(/^tel:[/\s]*/i, '')
    .replace(/^\(\+(\d+)\)/, '+$1')
}

/**
 * Parses a phone number as typed or pasted. Returns null unless the whole
 * text is one valid number.
 */
export function parsePhone(
  text: string,
  defaultCountry: CountryCode,
): { e164: string; country: CountryCode | undefined } | null {
  const phone = parsePhoneNumberFromString(stripPhoneWrapping(text), {
    defaultCountry,
    extract: false,
  })
  if (!phone?.isValid() || phone.ext) return null
  return { e164: phone.number, country: phone.country }
}

/** A form field that parses typed or pasted text into E.164. */
export function createPhoneSchema(defaultCountry: CountryCode) {
  return z
    .string()
    .transform((text) => parsePhone(text, defaultCountry)?.e164)
    .pipe(z.string(INVALID_PHONE_MESSAGE))
}

/** Uses the national format inside `homeCountry`, else the international. */
export function formatPhone(e164: string, homeCountry: CountryCode): string {
  const phone = parsePhoneNumberFromString(e164)
  if (!phone) return e164
  return phone.country === homeCountry
    ? phone.formatNational()
    : phone.formatInternational()
}

export function formatPartialPhone(
  text: string,
  defaultCountry: CountryCode,
): string {
  return new AsYouType(defaultCountry).input(stripPhoneWrapping(text))
}
