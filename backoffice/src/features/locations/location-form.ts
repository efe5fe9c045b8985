import type { Cafe } from '@second-steep/domain/contracts/cafe'
import type { StaffLocation } from '@second-steep/domain/contracts/staff/catalog'
import { versionSchema } from '@second-steep/domain/contracts/staff/catalog-fields'
import { createLocationInputSchema } from '@second-steep/domain/contracts/staff/location-input'
import { formatPhone } from '@second-steep/domain/phone'
import {
  formatTaxPercentage,
  parseTaxPercentage,
} from '@second-steep/domain/tax-rate'
import type { UseFormReturn } from 'react-hook-form'
import * as z from 'zod'

import { DEFAULT_RANGE, WEEK_DAYS } from './weekly-hours'

const TAX_RATE_MESSAGE = 'Enter a percentage below 100, such as 8.875.'

export function createLocationFormSchema({ country }: Cafe) {
  return createLocationInputSchema(country).extend({
    taxRate: z
      .string()
      .transform(parseTaxPercentage)
      .pipe(z.string(TAX_RATE_MESSAGE)),
    copyMenuFromId: z.string().transform((id) => id || undefined),
    version: versionSchema,
  })
}

type LocationFormSchema = ReturnType<typeof createLocationFormSchema>
export type LocationForm = UseFormReturn<
  z.input<LocationFormSchema>,
  unknown,
  z.output<LocationFormSchema>
>

export function getLocationFormValues(
  location: StaffLocation | undefined,
  cafe: Cafe,
): z.input<LocationFormSchema> {
  if (location) {
    return {
      ...location,
      phone: formatPhone(location.phone, cafe.country),
      taxRate: formatTaxPercentage(location.taxRate).replace('%', ''),
      copyMenuFromId: '',
    }
  }
  return {
    name: '',
    address: '',
    phone: '',
    taxRate: '',
    timeZone: cafe.timeZone,
    modes: ['pickup'],
    hours: WEEK_DAYS.map((day) => ({ day, ...DEFAULT_RANGE })),
    copyMenuFromId: '',
  }
}
