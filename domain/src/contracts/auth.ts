import * as z from 'zod'

import { SIGN_IN_CODE_LENGTH } from '../limits'
import { normalizeTypedValue } from '../text'
import { userSchema } from './user'

/** Unparsed text: `parsePhone` needs the cafe's country to read it. */
export const phoneTextSchema = z
  .string('Enter a phone number.')
  .max(100, 'That phone number is too long.')

export const codeRequestSchema = z.object({ phone: phoneTextSchema })

export const verifyRequestSchema = z.object({
  phone: phoneTextSchema,
  code: z
    .string()
    .overwrite((text) => normalizeTypedValue(text).replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
      `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`,
    ),
  referralCode: z.string().nullish(),
})
export type VerifyRequest = z.infer<typeof verifyRequestSchema>

export const signInResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  isNewMember: z.boolean(),
  referral: z
    .enum(['applied', 'notApplied'])
    .nullable()
    .describe('Null when the request had no referralCode'),
})
export type SignInResult = z.infer<typeof signInResultSchema>
