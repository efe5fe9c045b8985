import * as z from 'zod'

import { ALLERGENS, DIETS, REWARD_CLASSES } from '../menu-attributes'
import { idSchema } from './common'

export const modifierOptionSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceDeltaCents: z.int(),
  allergens: z.array(z.enum(ALLERGENS)),
  available: z.boolean(),
})
export type ModifierOption = z.infer<typeof modifierOptionSchema>

export const modifierGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  required: z.boolean(),
  maxSelect: z.int(),
  options: z.array(modifierOptionSchema),
})
export type ModifierGroup = z.infer<typeof modifierGroupSchema>

export const menuItemSchema = z.object({
  id: idSchema,
  locationIds: z.array(idSchema),
  category: z.string(),
  name: z.string(),
  description: z.string(),
  priceCents: z.int(),
  imageUrl: z.string().nullable().describe('Detail size; a path on the API'),
  thumbnailUrl: z.string().nullable().describe('Row size; a path on the API'),
  imageColor: z.string().nullable().describe('Placeholder, as #RRGGBB'),
  rewardClass: z.enum([...REWARD_CLASSES, 'none']),
  allergens: z
    .array(z.enum(ALLERGENS))
    .describe('Of the item itself; each option lists its own'),
  diets: z.array(z.enum(DIETS)).describe('With the default options'),
  available: z.boolean(),
  modifierGroupIds: z.array(idSchema),
})
export type MenuItem = z.infer<typeof menuItemSchema>

export const menuQuerySchema = z.object({ locationId: idSchema })

export const menuSchema = z.object({
  categories: z.array(z.string()),
  items: z.array(menuItemSchema),
  modifierGroups: z.array(modifierGroupSchema),
  otherLocationItemIds: z
    .array(idSchema)
    .describe('Items that only other locations serve'),
})
export type Menu = z.infer<typeof menuSchema>
