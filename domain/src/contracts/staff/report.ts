import * as z from 'zod'

import { idSchema } from '../common'

const MAX_REPORT_DAYS = 366
const MS_PER_DAY = 86_400_000

export const calendarDaySchema = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .regex(/^2/, 'Choose a date from the year 2000 on.')

export const reportQuerySchema = z
  .object({
    from: calendarDaySchema,
    to: calendarDaySchema.describe('Inclusive'),
    locationId: idSchema.optional(),
  })
  .refine(({ from, to }) => from <= to, 'The first day is after the last day.')
  .refine(
    ({ from, to }) =>
      Date.parse(to) - Date.parse(from) < MAX_REPORT_DAYS * MS_PER_DAY,
    `A report covers up to ${MAX_REPORT_DAYS} days.`,
  )
export type ReportQuery = z.infer<typeof reportQuerySchema>

const salesFiguresSchema = z.object({
  orderCount: z.int(),
  salesCents: z.int().describe('Before tax and tips'),
  taxCents: z.int(),
  tipCents: z.int(),
  chargedCents: z.int().describe('What the processor took'),
  refundedSalesCents: z.int(),
  refundedTaxCents: z.int(),
  refundedTipCents: z.int(),
  refundedCents: z.int().describe('What the processor returned'),
  netCents: z.int(),
})
export type SalesFigures = z.infer<typeof salesFiguresSchema>

const salesRowSchema = salesFiguresSchema.extend({
  day: z.string().describe("In the cafe's time zone"),
  locationId: idSchema,
  locationName: z.string(),
})
export type SalesRow = z.infer<typeof salesRowSchema>

export const reportSchema = z.object({
  rows: z.array(salesRowSchema),
  totals: salesFiguresSchema,
  topItems: z.array(
    z.object({
      itemId: idSchema,
      name: z.string(),
      quantity: z.int(),
      salesCents: z.int(),
    }),
  ),
  rewards: z.object({ count: z.int(), menuValueCents: z.int() }),
  coins: z
    .object({
      issued: z.int().describe('Earned and granted, less reversals'),
      redeemed: z.int().describe('Spent on rewards, less returns'),
      outstanding: z.int().describe('In balances and held gifts, as of now'),
    })
    .describe('Across all locations'),
})
export type Report = z.infer<typeof reportSchema>
