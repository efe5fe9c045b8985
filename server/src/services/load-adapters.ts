import { pathToFileURL } from 'node:url'

import * as z from 'zod'

import { StartupError } from '../startup-error'
import type { Adapters } from './services'

const methodSchema = z.function()

const adaptersSchema = z.object({
  sms: z.object({ sendCode: methodSchema }),
  push: z.object({ send: methodSchema }),
  payments: z.object({
    minimumChargeCents: z.int().min(0),
    charge: methodSchema,
    findCharge: methodSchema,
    refund: methodSchema,
    saveCard: methodSchema,
    removeCard: methodSchema,
  }),
})

/** Imports `modulePath`, relative to the working directory, and checks its exports. */
export async function loadAdapters(modulePath: string): Promise<Adapters> {
  const adapters: Adapters = await import(pathToFileURL(modulePath).href).catch(
    (error: Error) => {
      throw new StartupError(
        `ADAPTERS_MODULE (${modulePath}) failed to load: ${error.message}`,
      )
    },
  )

  const { error } = adaptersSchema.safeParse(adapters)
  if (error) {
    const missingNames = error.issues.map(({ path }) => path.join('.'))
    throw new StartupError(
      `ADAPTERS_MODULE (${modulePath}) must export ${missingNames.join(', ')}. See docs/adapters.md.`,
    )
  }
  return adapters
}
