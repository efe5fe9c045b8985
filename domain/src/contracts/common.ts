import * as z from 'zod'

import { countCodePoints, isStorableText } from '../text'

export const idSchema = z.guid('That id is not valid.').toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })
export const timestampSchema = z.iso.datetime()

/** A non-negative value that fits a PostgreSQL integer. */
export const amountSchema = z.int32().min(0)

/** Trimmed, storable text of at most `maxLength` Unicode code points. */
export function createTextSchema(label: string, maxLength: number) {
  return z
    .string()
    .trim()
    .refine(isStorableText, `${label} has a character that we can't save.`)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `${label} can be up to ${maxLength} characters.`,
    )
}

export function createRequiredTextSchema(label: string, maxLength: number) {
  return createTextSchema(label, maxLength).min(1, `${label} is required.`)
}

export function hasNoDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length
}

export const cursorQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
})

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  })
}

const IDEMPOTENCY_KEY_MESSAGE =
  'The Idempotency-Key header needs 1 to 200 printable characters.'

export const idempotencyKeySchema = z
  .string(IDEMPOTENCY_KEY_MESSAGE)
  .regex(/^[ -~]{1,200}$/, IDEMPOTENCY_KEY_MESSAGE)

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema,
})
