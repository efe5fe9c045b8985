import * as z from 'zod'

import { MAX_GIFT_MESSAGE_LENGTH, MIN_GIFT_COINS } from '../limits'
import { phoneTextSchema } from './auth'
import { createTextSchema, idSchema, timestampSchema } from './common'

export const giftAmountSchema = z
  .int32('Enter a whole number of coins.')
  .min(MIN_GIFT_COINS, `The smallest gift is ${MIN_GIFT_COINS} coins.`)

export const giftMessageSchema = createTextSchema(
  'A message',
  MAX_GIFT_MESSAGE_LENGTH,
)

export const giftRequestSchema = z.object({
  toPhone: phoneTextSchema,
  amount: giftAmountSchema,
  message: giftMessageSchema.nullish(),
})
export type GiftRequest = z.infer<typeof giftRequestSchema>

export const giftSchema = z.object({
  id: idSchema,
  direction: z.enum(['sent', 'received']),
  counterparty: z
    .string()
    .nullable()
    .describe(
      "The recipient's phone, or the sender's name or phone; null once deleted",
    ),
  amount: z.int(),
  message: z.string().nullable(),
  status: z.enum(['sent', 'held', 'claimed', 'expired']),
  createdAt: timestampSchema,
  claimedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
})
export type Gift = z.infer<typeof giftSchema>
