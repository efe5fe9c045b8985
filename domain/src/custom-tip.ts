import * as z from 'zod'

import { formatCents, MAX_CUSTOM_TIP_CENTS } from './money'
import { parseDollarsToCents } from './number-input'

// Matches an empty field, and the start of an amount such as "$.50".
const NO_DIGITS_YET = /^\s*\$?\s*[.,]?\s*$/

/** Parses a typed tip into cents. */
export const customTipSchema = z
  .string()
  .transform((text) =>
    NO_DIGITS_YET.test(text) ? 0 : parseDollarsToCents(text),
  )
  .pipe(
    z
      .number('Enter an amount such as 2.50.')
      .min(0, "A tip can't be negative.")
      .max(
        MAX_CUSTOM_TIP_CENTS,
        `A custom tip can be up to ${formatCents(MAX_CUSTOM_TIP_CENTS)}.`,
      ),
  )
