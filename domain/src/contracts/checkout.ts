import * as z from 'zod'

import { MODES } from '../fulfilment'
import {
  MAX_LINE_QUANTITY,
  MAX_ORDER_LINES,
  MAX_REQUEST_LENGTH,
  MAX_TABLE_NUMBER,
} from '../limits'
import type { LineProblem, OrderTotals } from '../pricing'
import {
  amountSchema,
  createRequiredTextSchema,
  createTextSchema,
  hasNoDuplicates,
  idSchema,
} from './common'

const QUANTITY_MESSAGE = `Choose a quantity from 1 to ${MAX_LINE_QUANTITY}.`
const TABLE_MESSAGE = `Enter a table number from 1 to ${MAX_TABLE_NUMBER}.`

export const tableNumberSchema = z
  .int(TABLE_MESSAGE)
  .min(1, TABLE_MESSAGE)
  .max(MAX_TABLE_NUMBER, TABLE_MESSAGE)

export const specialRequestSchema = createTextSchema(
  'A special request',
  MAX_REQUEST_LENGTH,
)

const lineRequestSchema = z
  .object({
    itemId: idSchema,
    qty: z
      .int(QUANTITY_MESSAGE)
      .min(1, QUANTITY_MESSAGE)
      .max(MAX_LINE_QUANTITY, QUANTITY_MESSAGE),
    optionIds: z
      .array(idSchema)
      .max(100)
      .refine(hasNoDuplicates, 'Each option can be chosen only once.'),
    request: specialRequestSchema.nullish(),
    rewardId: idSchema.nullish(),
  })
  .refine((line) => !line.rewardId || line.qty === 1, {
    message: 'A reward covers one item.',
    path: ['qty'],
  })

const paymentRequestSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.enum(['wallet', 'card']),
    token: createRequiredTextSchema('The payment token', 8192),
    save: z.boolean().optional(),
  }),
  z.object({ method: z.literal('savedCard'), cardId: idSchema }),
])
export type PaymentRequest = z.infer<typeof paymentRequestSchema>

export const orderRequestSchema = z.object({
  locationId: idSchema,
  mode: z.enum(MODES),
  tableNumber: tableNumberSchema.nullish(),
  lines: z
    .array(lineRequestSchema)
    .min(1, 'Your bag is empty.')
    .max(MAX_ORDER_LINES, `An order holds up to ${MAX_ORDER_LINES} lines.`),
  tipCents: z.int32().min(0, "A tip can't be negative."),
  expectedTotalCents: amountSchema,
  expectedCoinsSpent: amountSchema,
  payment: paymentRequestSchema.nullish(),
})
export type OrderRequest = z.infer<typeof orderRequestSchema>

/** `details` of a `totalChanged` refusal. */
export interface TotalChangedDetails extends OrderTotals {
  coinsSpent: number
  lines: { name: string; unitCents: number }[]
}

/** `details` of `lineUnavailable`, `invalidOptions` and `rewardIneligible`. */
export interface LineProblemDetails {
  problems: (LineProblem & { lineIndex: number })[]
}
