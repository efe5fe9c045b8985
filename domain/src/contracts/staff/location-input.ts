import * as z from 'zod'

import { MODES } from '../../fulfilment'
import { MAX_NAME_LENGTH } from '../../limits'
import { phoneTextSchema } from '../auth'
import { createRequiredTextSchema } from '../common'
import { hoursRangeSchema, taxRateSchema } from '../location'
import { createSetSchema, versionSchema } from './catalog-fields'

const MAX_ADDRESS_LENGTH = 200
const MAX_HOURS_RANGES = 70

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone })
  } catch {
    return false
  }
  // Intl also accepts UTC offsets, which ignore daylight saving time.
  return /^[a-z]/i.test(timeZone)
}

export const locationInputSchema = z.object({
  name: createRequiredTextSchema('A name', MAX_NAME_LENGTH),
  address: createRequiredTextSchema('An address', MAX_ADDRESS_LENGTH),
  phone: phoneTextSchema,
  timeZone: z
    .string()
    .refine(isTimeZoneName, 'Choose a time zone such as America/New_York.'),
  modes: createSetSchema(z.enum(MODES)).min(
    1,
    'Choose at least one way to order.',
  ),
  hours: z
    .array(hoursRangeSchema)
    .max(MAX_HOURS_RANGES, `A week holds up to ${MAX_HOURS_RANGES} ranges.`),
  taxRate: taxRateSchema,
  accepting: z.boolean().optional(),
})
export type LocationInput = z.infer<typeof locationInputSchema>

export const locationUpdateSchema = locationInputSchema
  .partial()
  .extend({ version: versionSchema })
export type LocationUpdate = z.infer<typeof locationUpdateSchema>
