import * as z from 'zod'

import type { CountryCode } from '../phone'

export const cafeSchema = z.object({
  country: z.string().describe('ISO 3166 default for phone numbers'),
  timeZone: z.string(),
  minimumChargeCents: z.int(),
  privacyUrl: z.string(),
})
export type Cafe = z.infer<typeof cafeSchema> & { country: CountryCode }
