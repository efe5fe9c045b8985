import * as z from 'zod'

import { MAX_NAME_LENGTH } from '../../limits'
import { isStorableText, normalizeTypedValue } from '../../text'
import { createRequiredTextSchema, idSchema } from '../common'

const STAFF_ROLES = ['barista', 'owner'] as const
export type StaffRole = (typeof STAFF_ROLES)[number]

export const MIN_PASSWORD_LENGTH = 10
const MAX_PASSWORD_LENGTH = 200
const MAX_EMAIL_LENGTH = 254
const EMAIL_MESSAGE = 'Enter an email address, such as sam@example.com.'

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => normalizeTypedValue(text).toLowerCase())
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)

// Keyboards encode accented letters differently; NFKC makes them hash alike.
const passwordSchema = z
  .string('Enter a password.')
  .normalize('NFKC')
  .max(
    MAX_PASSWORD_LENGTH,
    `A password can be up to ${MAX_PASSWORD_LENGTH} characters.`,
  )

const newPasswordSchema = passwordSchema
  .min(
    MIN_PASSWORD_LENGTH,
    `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
  )
  .refine(isStorableText, "That password has a character that we can't save.")

export const staffCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
})
export type StaffCredentials = z.infer<typeof staffCredentialsSchema>

export const staffAccountSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  isDisabled: z.boolean(),
})
export type StaffAccount = z.infer<typeof staffAccountSchema>

export const staffSessionSchema = z.object({
  staff: staffAccountSchema.nullable().describe('Null when not signed in'),
})
export type StaffSession = z.infer<typeof staffSessionSchema>

export const newStaffAccountSchema = z.object({
  name: createRequiredTextSchema('A name', MAX_NAME_LENGTH),
  email: emailSchema,
  role: z.enum(STAFF_ROLES),
  password: newPasswordSchema,
})
export type NewStaffAccount = z.infer<typeof newStaffAccountSchema>

export const staffAccountUpdateSchema = z.union([
  z.strictObject({ role: z.enum(STAFF_ROLES) }),
  z.strictObject({ isDisabled: z.boolean() }),
])
export type StaffAccountUpdate = z.infer<typeof staffAccountUpdateSchema>

export const passwordResetSchema = z.object({ password: newPasswordSchema })
export type PasswordReset = z.infer<typeof passwordResetSchema>
