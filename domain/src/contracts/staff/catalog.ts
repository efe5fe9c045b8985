import * as z from 'zod'

import { idSchema } from '../common'
import { locationSchema } from '../location'
import {
  menuItemSchema,
  modifierGroupSchema,
  modifierOptionSchema,
} from '../menu'
import { rewardSchema } from '../reward'

const versionShape = { version: z.int() }
const archivableShape = { ...versionShape, isArchived: z.boolean() }
const soldOutShape = { soldOutLocationIds: z.array(idSchema) }

export const staffCategorySchema = z.object({
  id: idSchema,
  name: z.string(),
  ...archivableShape,
})
export type StaffCategory = z.infer<typeof staffCategorySchema>

export const staffItemSchema = menuItemSchema.extend({
  available: z.boolean().describe('In stock at one of its locations or more'),
  categoryId: idSchema,
  pictureId: idSchema.nullable(),
  ...soldOutShape,
  ...archivableShape,
})
export type StaffItem = z.infer<typeof staffItemSchema>

const staffOptionSchema = modifierOptionSchema
  .omit({ available: true })
  .extend(soldOutShape)

export const staffModifierGroupSchema = modifierGroupSchema.extend({
  options: z.array(staffOptionSchema),
  ...archivableShape,
})
export type StaffModifierGroup = z.infer<typeof staffModifierGroupSchema>

export const staffRewardSchema = rewardSchema.extend(versionShape)
export type StaffReward = z.infer<typeof staffRewardSchema>

export const staffLocationSchema = locationSchema.extend(archivableShape)
export type StaffLocation = z.infer<typeof staffLocationSchema>

/** The menu of every location, archived records included, in display order. */
export const staffMenuSchema = z.object({
  categories: z.array(staffCategorySchema),
  items: z.array(staffItemSchema),
  modifierGroups: z.array(staffModifierGroupSchema),
  rewards: z.array(staffRewardSchema),
})
export type StaffMenu = z.infer<typeof staffMenuSchema>
