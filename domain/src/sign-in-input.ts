import { SIGN_IN_CODE_LENGTH } from './limits'
import { type CountryCode, formatPartialPhone } from './phone'
import { normalizeTypedValue } from './text'

const TRAILING_SEPARATORS = /[\s()-]+$/

function extractDigits(text: string): string {
  return normalizeTypedValue(text).replace(/\D/g, '')
}

/**
 * Formats a phone field whose value changed from `previousText` to `text`.
 * An edit before the end is returned unchanged, so the caret does not move.
 */
export function formatPhoneInput(
  previousText: string,
  text: string,
  country: CountryCode,
): string {
  if (previousText.startsWith(text))
    return text.replace(TRAILING_SEPARATORS, '')
  if (!text.startsWith(previousText)) return text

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
