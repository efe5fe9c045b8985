import * as z from 'zod'

import { hasNoDuplicates, idSchema } from '../common'

const MAX_LIST_LENGTH = 1000

export const versionSchema = z
  .int32()
  .optional()
  .describe('The version that the edit is based on; any other is refused')

export function createSetSchema<Element extends z.ZodType>(element: Element) {
  return z
    .array(element)
    .max(MAX_LIST_LENGTH)
    .refine(hasNoDuplicates, 'Each choice can be listed only once.')
}

export const sortOrderSchema = z.object({
  ids: createSetSchema(idSchema)
    .min(1)
    .describe('These records exchange positions; all others keep theirs'),
})

export const availabilitySchema = z.object({ available: z.boolean() })
