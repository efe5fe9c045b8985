import * as z from 'zod'

import { MODES } from '../fulfilment'
import { MAX_PREP_MINUTES, MAX_REASON_LENGTH } from '../limits'
import { REWARD_CLASSES } from '../menu-attributes'
import { ORDER_STATUSES } from '../order-status'
import { createRequiredTextSchema, idSchema, timestampSchema } from './common'

const orderLineSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  name: z.string(),
  thumbnailUrl: z.string().nullable(),
  qty: z.int(),
  optionIds: z.array(idSchema),
  options: z.array(
    z.object({ id: idSchema, name: z.string(), priceDeltaCents: z.int() }),
  ),
  request: z.string().nullable(),
  menuPriceCents: z.int().describe("The item's price, before options"),
  unitCents: z.int().describe('Charged per unit; only options on a reward'),
  isReward: z.boolean(),
  rewardId: idSchema.nullable(),
  rewardClass: z.enum(REWARD_CLASSES).nullable(),
  costCoins: z.int(),
})
export type OrderLine = z.infer<typeof orderLineSchema>

const orderPaymentSchema = z.object({
  method: z.enum(['wallet', 'card', 'savedCard']),
  brand: z.string().nullable(),
  last4: z.string().nullable(),
})
export type OrderPayment = z.infer<typeof orderPaymentSchema>

const orderRefundSchema = z.object({
  status: z.enum(['pending', 'done', 'failed']),
  amountCents: z.int(),
  reason: z.string(),
  requestedAt: timestampSchema,
})
export type OrderRefund = z.infer<typeof orderRefundSchema>

export const orderSchema = z.object({
  id: idSchema,
  number: z.int().describe('Called out at the counter; per location and day'),
  userId: idSchema.nullable().describe('Null after account deletion'),
  locationId: idSchema,
  locationName: z.string(),
  locationAddress: z.string(),
  mode: z.enum(MODES),
  tableNumber: z.int().nullable(),
  lines: z.array(orderLineSchema),
  taxRate: z.string(),
  subtotalCents: z.int(),
  taxCents: z.int(),
  tipCents: z.int(),
  totalCents: z.int(),
  coinsEarned: z.int().describe('Credited at `ready`; 0 once cancelled'),
  coinsSpent: z.int(),
  status: z.enum(ORDER_STATUSES),
  prepMinutes: z.int().nullable(),
  readyAt: timestampSchema.nullable().describe("The kitchen's estimate"),
  cancelReason: z.string().nullable(),
  paymentRef: z.string().nullable(),
  payment: orderPaymentSchema.nullable().describe('Null for a $0.00 total'),
  refund: orderRefundSchema.nullable(),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
  acceptedAt: timestampSchema.nullable(),
  markedReadyAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
})
export type Order = z.infer<typeof orderSchema>

const PREP_TIME_MESSAGE = `Enter a prep time from 1 to ${MAX_PREP_MINUTES} minutes.`

export const prepTimeSchema = z.object({
  prepMinutes: z
    .int(PREP_TIME_MESSAGE)
    .min(1, PREP_TIME_MESSAGE)
    .max(MAX_PREP_MINUTES, PREP_TIME_MESSAGE),
  expectedStatus: z
    .enum(['paid', 'preparing'])
    .optional()
    .describe('Refuse the action if the order has left this status'),
})
export type PrepTime = z.infer<typeof prepTimeSchema>

export const orderReasonSchema = z.object({
  reason: createRequiredTextSchema('A reason', MAX_REASON_LENGTH),
})
