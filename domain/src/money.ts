const TAX_RATE_DECIMALS = 6
const TAX_RATE_SCALE = 10 ** TAX_RATE_DECIMALS

export const TIP_PERCENTAGES = [0, 10, 15, 20] as const
export const MAX_CUSTOM_TIP_CENTS = 5000

/** Formats a non-negative or negative integer with thousands separators. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',')
}

export function formatCents(cents: number): string {
  const absoluteCents = Math.abs(cents)
  const dollars = formatInteger(Math.floor(absoluteCents / 100))
  const fraction = String(absoluteCents % 100).padStart(2, '0')
  return `${cents < 0 ? '-' : ''}$${dollars}.${fraction}`
}

function divideRoundingHalfUp(dividend: number, divisor: number): number {
  const biasedDividend = dividend + divisor / 2
  return (biasedDividend - (biasedDividend % divisor)) / divisor
}

/** `taxRate` is a decimal string below 1, such as "0.08875". */
export function calculateTaxCents(
  subtotalCents: number,
  taxRate: string,
): number {
  const fractionDigits = taxRate.split('.')[1] ?? ''
  const scaledRate = Number(fractionDigits.padEnd(TAX_RATE_DECIMALS, '0'))
  return divideRoundingHalfUp(subtotalCents * scaledRate, TAX_RATE_SCALE)
}

export function calculateTipCents(
  subtotalCents: number,
  percentage: number,
): number {
  return divideRoundingHalfUp(subtotalCents * percentage, 100)
}

/** Only a percentage tip may exceed MAX_CUSTOM_TIP_CENTS. */
export function isTipAllowed(subtotalCents: number, tipCents: number): boolean {
  return (
    tipCents <= MAX_CUSTOM_TIP_CENTS ||
    TIP_PERCENTAGES.some(
      (percentage) => calculateTipCents(subtotalCents, percentage) === tipCents,
    )
  )
}
