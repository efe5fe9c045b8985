import * as z from 'zod'

import { idempotencyHeadersSchema, idSchema } from '../common'

export const optionalIdempotencyHeadersSchema =
  idempotencyHeadersSchema.partial()
export type OptionalIdempotencyHeaders = z.infer<
  typeof optionalIdempotencyHeadersSchema
>

/** The `details` of `idempotencyKeyReused` on a staff route. */
export const reusedKeyDetailsSchema = z.object({ recordId: idSchema })
export type ReusedKeyDetails = z.infer<typeof reusedKeyDetailsSchema>
