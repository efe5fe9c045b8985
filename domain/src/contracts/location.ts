import * as z from 'zod'

import { MODES } from '../fulfilment'
import { idSchema, timestampSchema } from './common'

const daySchema = z.int().min(0).max(6).describe('0 is Sunday')

const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 07:30.')

export const hoursRangeSchema = z.object({
  day: daySchema,
  open: clockTimeSchema,
  close: clockTimeSchema.describe('At or before `open` means the next day'),
})
export type HoursRange = z.infer<typeof hoursRangeSchema>

export const taxRateSchema = z
  .string()
  .regex(/^0(\.\d{1,6})?$/, 'The tax rate is a decimal such as 0.08875.')

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
  } catch {
    return false
  }
  // Intl also accepts offsets and abbreviations. "EST" ignores daylight saving
  // time, and Temporal throws for "PST".
  return timeZone === 'UTC' || timeZone.includes('/')
}

export const timeZoneSchema = z
  .string()
  .refine(isTimeZoneName, 'Choose a time zone such as America/New_York.')

const openingStateSchema = z.object({
  isOpen: z.boolean().describe('Inside opening hours, whatever `accepting` is'),
  localDay: daySchema,
  nextChange: z
    .object({
      at: timestampSchema,
      day: daySchema,
      time: clockTimeSchema,
      daysAhead: z.int(),
    })
    .nullable()
    .describe("When `isOpen` next changes, with the location's wall clock"),
})
export type OpeningState = z.infer<typeof openingStateSchema>

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  timeZone: z.string(),
  modes: z.array(z.enum(MODES)),
  hours: z.array(hoursRangeSchema),
  taxRate: taxRateSchema,
  accepting: z.boolean(),
  ...openingStateSchema.shape,
})
export type CafeLocation = z.infer<typeof locationSchema>
