import { existsSync } from 'node:fs'

import { timeZoneSchema } from '@second-steep/domain/contracts/location'
import { type CountryCode, isCountryCode } from '@second-steep/domain/phone'
import * as z from 'zod'

import { passSettingsShape } from './pass-settings'
import { StartupError } from './startup-error'

export const portSchema = z.coerce
  .number('must be a port number')
  .int()
  .min(0)
  .max(65535)

const countrySchema = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isCountryCode(value),
  'must be an ISO 3166 country code such as US',
)
const countSchema = z.coerce.number().int().positive()
const dayCountSchema = countSchema.max(36_500)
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

export const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http(s) URL' })
    .transform((url) => url.replace(/\/+$/, '')),
  CAFE_TIME_ZONE: timeZoneSchema,
  TRUSTED_PROXIES: listSchema
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must list IP addresses or CIDR ranges',
        ),
      ),
    )
    .optional(),
  ADAPTER_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .positive()
    .max(30_000)
    .default(7000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  CAFE_COUNTRY: countrySchema.default('US'),
  /** Defaults to CAFE_COUNTRY alone. */
  ALLOWED_COUNTRIES: listSchema.pipe(z.array(countrySchema)).optional(),
  CODES_PER_PHONE_AND_ADDRESS_PER_DAY: countSchema.default(10),
  CODES_PER_PHONE_PER_DAY: countSchema.default(30),
  CODES_PER_ADDRESS_PER_HOUR: countSchema.default(120),
  DECLINES_PER_MEMBER_PER_DAY: countSchema.default(20),
  MEMBER_SESSION_IDLE_DAYS: dayCountSchema.default(365),
  STAFF_SESSION_IDLE_DAYS: dayCountSchema.default(30),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema
    .pipe(z.array(fingerprintSchema))
    .optional(),
  ...passSettingsShape,
})
export type Settings = z.infer<typeof settingsSchema>

export type Environment = Record<string, string | undefined>

/** Returns `process.env`, with `.env` in the working directory as its defaults. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile()
  return process.env
}

/** Validates `environment`; a blank variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  )
  const result = schema.safeParse(variables)
  if (result.success) return result.data

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `  ${name}: ${variables[name] ? message : 'is not set'}`
  })
  throw new StartupError(
    ['Fix these settings (.env.example describes each):', ...problems].join(
      '\n',
    ),
  )
}
