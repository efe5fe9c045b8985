import { normalizeTypedValue } from './text'

const THOUSANDS_GROUPED = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/
const DECIMAL_NUMBER = /^([+-]?)(\d{0,9})(?:[.,](\d*))?$/

/**
 * Parses a typed decimal into an integer scaled by 10 ** `decimalCount`.
 * Accepts "." or "," as the decimal mark. Returns null for any other text and
 * for values that would need rounding.
 */
export function parseScaledDecimal(
  text: string,
  decimalCount: number,
): number | null {
  const match = DECIMAL_NUMBER.exec(text)
  if (!match || !/\d/.test(text)) return null
  const [, sign, wholeDigits = '', typedFraction = ''] = match
  if (typedFraction.length > decimalCount) return null
  const magnitude = Number(
    wholeDigits + typedFraction.padEnd(decimalCount, '0'),
  )
  return sign === '-' && magnitude > 0 ? -magnitude : magnitude
}

function stripNumberFormatting(text: string): string {
  const bareText = normalizeTypedValue(text)
    .replace(/[$\s]/g, '')
    .replace('−', '-')
  return THOUSANDS_GROUPED.test(bareText)
    ? bareText.replace(/,/g, '')
    : bareText
}

/** Parses "4.35", "4,35", "$4.35" or "1,200" into cents, else null. */
export function parseDollarsToCents(text: string): number | null {
  if (/\d\s+\d/.test(text)) return null
  return parseScaledDecimal(stripNumberFormatting(text), 2)
}

/** Parses "50", " 50 ", "-20" or "1,000" into an integer, else null. */
export function parseTypedInteger(text: string): number | null {
  return parseScaledDecimal(stripNumberFormatting(text), 0)
}
