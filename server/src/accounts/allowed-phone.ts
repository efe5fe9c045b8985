import { INVALID_PHONE_MESSAGE, parsePhone } from '@second-steep/domain/phone'

import { Refusal } from '../http/refusal'
import type { Settings } from '../settings'

/** Returns the E.164 form of `text`, if that number can sign in. */
export function parseAllowedPhone(
  text: string,
  { CAFE_COUNTRY, ALLOWED_COUNTRIES = [CAFE_COUNTRY] }: Settings,
): string {
  const phone = parsePhone(text, CAFE_COUNTRY)
  if (!phone) throw new Refusal('invalidPhone', INVALID_PHONE_MESSAGE)
  if (!phone.country || !ALLOWED_COUNTRIES.includes(phone.country)) {
    throw new Refusal(
      'countryNotAllowed',
      "Phone numbers from that country can't join Second Steep.",
    )
  }
  return phone.e164
}
