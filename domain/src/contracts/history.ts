import * as z from 'zod'

import { createTextSchema, cursorQuerySchema, idSchema } from './common'
import { orderSchema } from './order'

export const historyQuerySchema = cursorQuerySchema.extend({
  status: z.enum(['active', 'completed', 'cancelled']).optional(),
  search: createTextSchema('A search', 100)
    .optional()
    .describe('Every word must occur in the item names of the order'),
})
export type HistoryQuery = z.infer<typeof historyQuerySchema>

export const usualsSchema = z.object({
  order: orderSchema
    .nullable()
    .describe('The most repeated recent order, else the last one'),
  items: z
    .array(z.object({ itemId: idSchema, optionIds: z.array(idSchema) }))
    .describe('Most ordered first, each with the options last ordered'),
})
export type Usuals = z.infer<typeof usualsSchema>
