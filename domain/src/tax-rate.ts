import { parseScaledDecimal } from './number-input'
import { normalizeTypedValue } from './text'

const PERCENT_DECIMALS = 4
const RATE_DECIMALS = PERCENT_DECIMALS + 2

function trimTrailingZeros(decimal: string): string {
  return decimal.replace(/\.?0*$/, '')
}

/**
 * Parses a typed percentage such as "8.875 %" or "8,875" into the rate
 * "0.08875". Returns null unless the percentage is at least 0 and below 100.
 */
export function parseTaxPercentage(text: string): string | null {
  const scaledRate = parseScaledDecimal(
    normalizeTypedValue(text).replace(/\s*%$/, ''),
    PERCENT_DECIMALS,
  )
  if (scaledRate === null || scaledRate < 0) return null
  const digits = String(scaledRate).padStart(RATE_DECIMALS, '0')
  return digits.length > RATE_DECIMALS ? null : trimTrailingZeros(`0.${digits}`)
}

/** Formats the rate "0.08875" as "8.875%". */
export function formatTaxPercentage(taxRate: string): string {
  const percentage = (Number(taxRate) * 100).toFixed(PERCENT_DECIMALS)
  return `${trimTrailingZeros(percentage)}%`
}
