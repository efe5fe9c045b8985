import * as z from 'zod'

import { LEDGER_KINDS, LEDGER_REASONS } from '../ledger-reasons'
import { cursorQuerySchema, idSchema, timestampSchema } from './common'

export const ledgerEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  kind: z.enum(LEDGER_KINDS),
  reason: z.enum(LEDGER_REASONS),
  note: z.string().nullable().describe('An adjustment reason or gift message'),
  orderId: idSchema.nullable(),
  orderNumber: z.int().nullable(),
  locationName: z.string().nullable(),
  rewardItemNames: z.array(z.string()),
  counterparty: z
    .string()
    .nullable()
    .describe("A gift's other party, formatted for display"),
  createdAt: timestampSchema,
})
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>

export const ledgerQuerySchema = cursorQuerySchema.extend({
  direction: z.enum(['earned', 'spent']).optional(),
})
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>
