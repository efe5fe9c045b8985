import * as z from 'zod'

import { TIERS } from '../../coins'
import { LEDGER_REASONS } from '../../ledger-reasons'
import { MAX_REASON_LENGTH } from '../../limits'
import { formatCents, formatInteger } from '../../money'
import { parseDollarsToCents, parseTypedInteger } from '../../number-input'
import { normalizeTypedValue } from '../../text'
import { createRequiredTextSchema, idSchema, timestampSchema } from '../common'
import { staffOrderSchema } from './order-search'

export const MAX_DAILY_TILL_CENTS = 20_000
const MAX_ADJUSTMENT_COINS = 100_000

export const memberLookupSchema = z.object({
  text: createRequiredTextSchema('A member code or phone number', 100),
})

export const counterMemberSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  phone: z.string().describe('Formatted for display'),
  coinBalance: z.int(),
  lifetimeCoins: z.int(),
  tier: z.enum(TIERS),
  remainingTillCents: z.int().describe('Of the daily limit on till purchases'),
  openOrders: z.array(staffOrderSchema),
  activity: z.array(
    z.object({
      id: idSchema,
      delta: z.int(),
      reason: z.enum(LEDGER_REASONS),
      createdAt: timestampSchema,
    }),
  ),
})
export type CounterMember = z.infer<typeof counterMemberSchema>

/** "#0042", "42" and " 4 2" are one receipt, so they normalize alike. */
function normalizeReceiptNumber(text: string): string {
  return normalizeTypedValue(text)
    .toUpperCase()
    .replace(/[#\s]/g, '')
    .replace(/^0+(?=.)/, '')
}

export const tillPurchaseSchema = z.object({
  locationId: idSchema,
  receiptNumber: z
    .string()
    .overwrite(normalizeReceiptNumber)
    .pipe(createRequiredTextSchema('The receipt number', 40)),
  amountCents: z
    .int('Enter an amount, such as 12.40.')
    .min(10, 'A purchase earns coins from $0.10.')
    .max(
      MAX_DAILY_TILL_CENTS,
      `Till purchases earn coins on up to ${formatCents(MAX_DAILY_TILL_CENTS)} a day.`,
    )
    .describe('Before tax and tip'),
})
export type TillPurchase = z.infer<typeof tillPurchaseSchema>

export const tillPurchaseFormSchema = z.object({
  receiptNumber: tillPurchaseSchema.shape.receiptNumber,
  amountCents: z.preprocess(
    parseDollarsToCents,
    tillPurchaseSchema.shape.amountCents,
  ),
})

export const tillCreditSchema = z.object({ coinsEarned: z.int() })
export type TillCredit = z.infer<typeof tillCreditSchema>

export const adjustmentSchema = z.object({
  delta: z
    .int('Enter a whole number of coins, such as 50 or -50.')
    .refine((delta) => delta !== 0, 'Enter a number other than 0.')
    .refine(
      (delta) => Math.abs(delta) <= MAX_ADJUSTMENT_COINS,
      `An adjustment can be up to ${formatInteger(MAX_ADJUSTMENT_COINS)} coins.`,
    ),
  reason: createRequiredTextSchema('A reason', MAX_REASON_LENGTH),
})
export type Adjustment = z.infer<typeof adjustmentSchema>

export const adjustmentFormSchema = adjustmentSchema.extend({
  delta: z.preprocess(parseTypedInteger, adjustmentSchema.shape.delta),
})
