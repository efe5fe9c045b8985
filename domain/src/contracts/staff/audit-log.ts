import * as z from 'zod'

import { cursorQuerySchema, idSchema, timestampSchema } from '../common'

export const auditQuerySchema = cursorQuerySchema.extend({
  staffId: idSchema.optional(),
})

export const auditEntrySchema = z.object({
  id: idSchema,
  staffName: z.string(),
  action: z.string(),
  summary: z.string(),
  memberId: idSchema.nullable().describe('The member whose coins changed'),
  memberName: z.string().nullable(),
  createdAt: timestampSchema,
})
export type AuditEntry = z.infer<typeof auditEntrySchema>
