import * as z from 'zod'

import { MAX_NAME_LENGTH, MAX_PRICE_CENTS } from '../../limits'
import { ALLERGENS, DIETS } from '../../menu-attributes'
import { formatCents, formatInteger } from '../../money'
import {
  createRequiredTextSchema,
  createTextSchema,
  hasNoDuplicates,
  idSchema,
} from '../common'
import { menuItemSchema } from '../menu'
import { createSetSchema, versionSchema } from './catalog-fields'

const MAX_ITEM_NAME_LENGTH = 100
const MAX_DESCRIPTION_LENGTH = 300
const MAX_GROUP_OPTIONS = 30
const MAX_REWARD_COST_COINS = 100_000

const PRICE_MESSAGE = `Enter a price such as 4.50, from $0.00 to ${formatCents(MAX_PRICE_CENTS)}.`
const MAX_SELECT_MESSAGE = `Enter a number from 1 to ${MAX_GROUP_OPTIONS}.`
const COST_MESSAGE = `Enter a whole number of coins from 1 to ${formatInteger(MAX_REWARD_COST_COINS)}.`

const nameSchema = createRequiredTextSchema('A name', MAX_NAME_LENGTH)
const allergensSchema = createSetSchema(z.enum(ALLERGENS))

export const priceCentsSchema = z
  .int(PRICE_MESSAGE)
  .min(0, PRICE_MESSAGE)
  .max(MAX_PRICE_CENTS, PRICE_MESSAGE)

export const categoryInputSchema = z.object({
  name: nameSchema,
  version: versionSchema,
})
export type CategoryInput = z.infer<typeof categoryInputSchema>

export const itemInputSchema = z.object({
  locationIds: createSetSchema(idSchema),
  category: createRequiredTextSchema('A category', MAX_NAME_LENGTH).describe(
    'A category name; an unknown one is created',
  ),
  name: createRequiredTextSchema('A name', MAX_ITEM_NAME_LENGTH),
  description: createTextSchema('A description', MAX_DESCRIPTION_LENGTH),
  priceCents: priceCentsSchema,
  rewardClass: menuItemSchema.shape.rewardClass,
  modifierGroupIds: createSetSchema(idSchema),
  allergens: allergensSchema.optional(),
  diets: createSetSchema(z.enum(DIETS)).optional(),
  pictureId: idSchema.nullish(),
})
export type ItemInput = z.infer<typeof itemInputSchema>

export const itemUpdateSchema = itemInputSchema
  .partial()
  .extend({ version: versionSchema })
export type ItemUpdate = z.infer<typeof itemUpdateSchema>

export const optionInputSchema = z.object({
  id: idSchema.optional().describe('Omitted for a new option'),
  name: nameSchema,
  priceDeltaCents: priceCentsSchema,
  allergens: allergensSchema.optional(),
})
export type OptionInput = z.infer<typeof optionInputSchema>

export const modifierGroupInputSchema = z
  .object({
    name: nameSchema,
    required: z.boolean(),
    maxSelect: z
      .int(MAX_SELECT_MESSAGE)
      .min(1, MAX_SELECT_MESSAGE)
      .max(MAX_GROUP_OPTIONS, MAX_SELECT_MESSAGE),
    options: z
      .array(optionInputSchema)
      .min(1, 'Add at least one option.')
      .max(
        MAX_GROUP_OPTIONS,
        `A group holds up to ${MAX_GROUP_OPTIONS} options.`,
      )
      .refine(
        (options) => hasNoDuplicates(options.flatMap(({ id }) => id ?? [])),
        'Each option can be listed only once.',
      )
      .describe('In display order; an omitted option is removed'),
    version: versionSchema,
  })
  .refine((group) => !group.required || group.maxSelect === 1, {
    message: 'A required group takes exactly one option.',
    path: ['maxSelect'],
  })
export type ModifierGroupInput = z.infer<typeof modifierGroupInputSchema>

export const rewardUpdateSchema = z.object({
  costCoins: z
    .int(COST_MESSAGE)
    .min(1, COST_MESSAGE)
    .max(MAX_REWARD_COST_COINS, COST_MESSAGE),
  version: versionSchema,
})
export type RewardUpdate = z.infer<typeof rewardUpdateSchema>
