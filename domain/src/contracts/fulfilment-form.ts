import * as z from 'zod'

import { MODES } from '../fulfilment'
import { parseTypedInteger } from '../number-input'
import { tableNumberSchema } from './checkout'

/** Parses the typed table number for Dine in, and discards it otherwise. */
export const fulfilmentFormSchema = z.discriminatedUnion('mode', [
  z.object({
    locationId: z.string(),
    mode: z.literal('dineIn'),
    tableNumber: z
      .string()
      .transform(parseTypedInteger)
      .pipe(tableNumberSchema),
  }),
  z.object({
    locationId: z.string(),
    mode: z.enum(MODES).exclude(['dineIn']),
    tableNumber: z.string().transform(() => null),
  }),
])
export type FulfilmentChoice = z.output<typeof fulfilmentFormSchema>
