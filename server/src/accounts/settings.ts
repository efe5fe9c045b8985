import { type CountryCode, isCountryCode } from '@second-steep/domain/phone'
import * as z from 'zod'

import { passSettingsShape } from '../pass/settings'

const countrySchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isCountryCode(value),
  'must be an ISO 3166 country code such as US',
)
const countSchema = z.coerce.number().int().positive()
const listSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'must list SHA-256 fingerprints as colon-separated hex bytes',
  )

export const accountSettingsShape = {
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  CAFE_COUNTRY: countrySchema.default('US'),
  /** Defaults to CAFE_COUNTRY alone. */
  ALLOWED_COUNTRIES: listSchema.pipe(z.array(countrySchema)).optional(),
  CODES_PER_PHONE_AND_ADDRESS_PER_DAY: countSchema.default(10),
  CODES_PER_PHONE_PER_DAY: countSchema.default(30),
  CODES_PER_ADDRESS_PER_HOUR: countSchema.default(120),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(z.array(fingerprintSchema))
    .optional(),
  ...passSettingsShape,
}
