import { cafeSchema } from '@second-steep/domain/contracts/cafe'
import { sql } from 'kysely'
import * as z from 'zod'

import type { ServerContext } from '../context'
import type { App } from '../http/app'
import { Refusal } from '../http/refusal'

export function registerCafeRoutes(
  app: App,
  { database, settings, payments }: ServerContext,
): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database answers',
        response: { 204: z.undefined() },
      },
    },
    async (_request, reply) => {
      await sql`select 1`.execute(database).catch(() => {
        throw new Refusal('serviceUnavailable', "The database isn't answering.")
      })
      return reply.status(204).header('cache-control', 'no-store').send()
    },
  )

  app.get(
    '/cafe',
    {
      config: { access: 'public' },
      schema: {
        summary: "Get the cafe's public settings",
        response: { 200: cafeSchema },
      },
    },
    async () => ({
      country: settings.CAFE_COUNTRY,
      timeZone: settings.CAFE_TIME_ZONE,
      minimumChargeCents: payments.minimumChargeCents,
      privacyUrl: `${settings.PUBLIC_URL}/privacy`,
    }),
  )
}
