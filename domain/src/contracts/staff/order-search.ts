import * as z from 'zod'

import { createTextSchema, cursorQuerySchema, idSchema } from '../common'
import { orderSchema } from '../order'
import { calendarDaySchema } from './report'

export const staffOrderSchema = orderSchema.extend({
  memberName: z.string().describe("The name, else the phone's last digits"),
  memberPhone: z.string().nullable().describe('Formatted for display'),
  refundFailure: z.string().nullable().describe("The processor's message"),
})
export type StaffOrder = z.infer<typeof staffOrderSchema>

export const orderSearchSchema = cursorQuerySchema.extend({
  text: createTextSchema('A search', 100)
    .optional()
    .describe("An order number, or a member's name, phone or code"),
  day: calendarDaySchema.optional(),
  locationId: idSchema.optional(),
  memberId: idSchema.optional(),
  filter: z.enum(['all', 'refunds', 'failedRefunds']).optional(),
})
export type OrderSearch = z.infer<typeof orderSearchSchema>

export const refundSummarySchema = z.object({ failedCount: z.int() })
export type RefundSummary = z.infer<typeof refundSummarySchema>
