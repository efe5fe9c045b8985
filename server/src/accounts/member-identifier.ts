import { type CountryCode, parsePhone } from '@second-steep/domain/phone'
import { normalizeTypedValue } from '@second-steep/domain/text'

// A scanner may put "]C0", the AIM identifier of Code 128, before the digits.
const MEMBER_CODE = /^(?:\]C\d)?(\d{12})$/

/**
 * Returns the `users` columns that `text` can be a value of, else null. Twelve
 * digits can be both a member code and an international phone number.
 */
export function parseMemberIdentifier(
  text: string,
  country: CountryCode,
): { memberCode?: string; phone?: string } | null {
  const compactText = normalizeTypedValue(text).replace(/[\s-]/g, '')
  const memberCode = MEMBER_CODE.exec(compactText)?.[1]
  const phone = parsePhone(text, country)?.e164
  return memberCode || phone ? { memberCode, phone } : null
}
