import { type CountryCode, isCountryCode } from '@second-steep/domain/phone'
import * as z from 'zod'

const countrySchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isCountryCode(value),
  'must be an ISO 3166 country code such as US',
)
const countSchema = z.coerce.number().int().positive()
const listSchema = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))

export const accountSettingsShape = {
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  CAFE_COUNTRY: countrySchema.default('US'),
  /** Defaults to CAFE_COUNTRY alone. */
  ALLOWED_COUNTRIES: listSchema.pipe(z.array(countrySchema)).optional(),
  CODES_PER_PHONE_AND_ADDRESS_PER_DAY: countSchema.default(10),
  CODES_PER_PHONE_PER_DAY: countSchema.default(30),
  CODES_PER_ADDRESS_PER_HOUR: countSchema.default(120),
  PASS_TYPE_ID: z.string().optional(),
  PASS_CERTIFICATE_FILE: z.string().optional(),
  PASS_KEY_FILE: z.string().optional(),
  PASS_WWDR_FILE: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  IOS_BUNDLE_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
}
