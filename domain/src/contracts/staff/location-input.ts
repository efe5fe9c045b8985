import * as z from 'zod'

import { MODES } from '../../fulfilment'
import { MAX_NAME_LENGTH } from '../../limits'
import { type CountryCode, createPhoneSchema } from '../../phone'
import { createRequiredTextSchema, idSchema } from '../common'
import { hoursRangeSchema, taxRateSchema, timeZoneSchema } from '../location'
import { createSetSchema, versionSchema } from './catalog-fields'

const MAX_ADDRESS_LENGTH = 200
const MAX_HOURS_RANGES = 70

/** `country` is the default for a phone number without a country code. */
export function createLocationInputSchema(country: CountryCode) {
  return z.object({
    name: createRequiredTextSchema('A name', MAX_NAME_LENGTH),
    address: createRequiredTextSchema('An address', MAX_ADDRESS_LENGTH),
    phone: createPhoneSchema(country),
    timeZone: timeZoneSchema,
    modes: createSetSchema(z.enum(MODES)).min(
      1,
      'Choose at least one way to order.',
    ),
    hours: z
      .array(hoursRangeSchema)
      .max(MAX_HOURS_RANGES, `A week holds up to ${MAX_HOURS_RANGES} ranges.`),
    taxRate: taxRateSchema,
    copyMenuFromId: idSchema
      .optional()
      .describe('A location whose items the new one serves too'),
  })
}
export type LocationInput = z.infer<
  ReturnType<typeof createLocationInputSchema>
>

export function createLocationUpdateSchema(country: CountryCode) {
  return createLocationInputSchema(country)
    .omit({ copyMenuFromId: true })
    .extend({ accepting: z.boolean(), version: versionSchema })
    .partial()
}
export type LocationUpdate = z.infer<
  ReturnType<typeof createLocationUpdateSchema>
>
