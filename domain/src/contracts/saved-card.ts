import * as z from 'zod'

import { idSchema } from './common'

export const savedCardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  brand: z.string(),
  last4: z.string(),
  expMonth: z.int(),
  expYear: z.int(),
  isExpired: z.boolean(),
})
export type SavedCard = z.infer<typeof savedCardSchema>
