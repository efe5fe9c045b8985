import { priceCentsSchema } from '@second-steep/domain/contracts/staff/menu-input'
import { formatCents } from '@second-steep/domain/money'
import { parseDollarsToCents } from '@second-steep/domain/number-input'
import * as z from 'zod'

export const priceTextSchema = z
  .string()
  .transform(parseDollarsToCents)
  .pipe(priceCentsSchema)

/** Omits the dollar sign, which the field shows as its prefix. */
export function formatPriceText(cents: number): string {
  return formatCents(cents).replace('$', '')
}
