import { SIGN_IN_CODE_LENGTH } from './limits'
import { type CountryCode, formatPartialPhone, parsePhone } from './phone'
import { normalizeTypedValue } from './text'

const LAST_CHARACTER_WITH_SEPARATORS = /[\s()-]*.[\s()-]*$/

function extractDigits(text: string): string {
  return normalizeTypedValue(text).replace(/\D/g, '')
}

/**
 * Formats a phone field whose value changed from `previousText` to `text`.
 * An unfinished edit before the end is not reformatted, so the caret stays.
 */
export function formatPhoneInput(
  previousText: string,
  text: string,
  country: CountryCode,
): string {
  if (text === previousText.slice(0, -1))
    return previousText.replace(LAST_CHARACTER_WITH_SEPARATORS, '')
  if (!text.startsWith(previousText) && !parsePhone(text, country)) return text

  // The formatter drops an extension or a second number; validation names those.
  const formattedText = formatPartialPhone(text, country)
  return extractDigits(formattedText) === extractDigits(text)
    ? formattedText
    : text
}

/** Keeps digits only. A whole pasted code replaces a partly typed one. */
export function parseCodeInput(previousCode: string, text: string): string {
  const digits = extractDigits(text)
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : digits
  const isWholeCodePasted = addedDigits.length >= SIGN_IN_CODE_LENGTH
  return (isWholeCodePasted ? addedDigits : digits).slice(
    0,
    SIGN_IN_CODE_LENGTH,
  )
}
