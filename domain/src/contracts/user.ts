import * as z from 'zod'

import { TIERS } from '../coins'
import { MAX_NAME_LENGTH } from '../limits'
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './common'

const pushPlatformSchema = z.enum(['ios', 'android', 'web'])
export type PushPlatform = z.infer<typeof pushPlatformSchema>

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string().nullable(),
  memberCode: z.string(),
  coinBalance: z.int(),
  lifetimeCoins: z.int(),
  tier: z.enum(TIERS),
  referralCode: z.string(),
  referredBy: idSchema.nullable(),
  pushToken: z.string().nullable(),
  pushPlatform: pushPlatformSchema.nullable(),
  notificationsEnabled: z.boolean(),
  createdAt: timestampSchema,
})
export type User = z.infer<typeof userSchema>

export const memberNameSchema = createTextSchema('Your name', MAX_NAME_LENGTH)

export const userUpdateSchema = z.object({
  name: memberNameSchema.nullish(),
  pushToken: createRequiredTextSchema('The push token', 512).nullish(),
  pushPlatform: pushPlatformSchema.nullish(),
  notificationsEnabled: z.boolean().optional(),
})
export type UserUpdate = z.infer<typeof userUpdateSchema>
