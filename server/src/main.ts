import { fileURLToPath } from 'node:url'

import * as z from 'zod'

import { buildServer } from './build-server'
import { createContext } from './context'
import { migrateDatabase } from './database/migrate'
import { createLogger } from './logger'
import { loadAdapters } from './services/load-adapters'
import {
  loadEnvironment,
  parseEnvironment,
  portSchema,
  settingsSchema,
} from './settings'
import { closeOnSignal } from './shutdown'
import { startServer } from './start-server'
import { exitWithError } from './startup-error'

// The build copies the back office next to this file's bundle.
const BACK_OFFICE_DIRECTORY = fileURLToPath(
  new URL('backoffice', import.meta.url),
)

const productionSettingsSchema = settingsSchema.extend({
  ADAPTERS_MODULE: z.string(),
  HOST: z
    .union(
      [z.ipv4(), z.ipv6(), z.literal('localhost')],
      'must be an IP address',
    )
    .default('127.0.0.1'),
  PORT: portSchema.default(4000),
})

async function main() {
  const settings = parseEnvironment(productionSettingsSchema, loadEnvironment())
  const adapters = await loadAdapters(settings.ADAPTERS_MODULE)
  const logger = createLogger(settings.LOG_LEVEL)
  await migrateDatabase(settings.DATABASE_URL, logger)

  const clock = { now: () => new Date() }
  const context = await createContext({ ...adapters, clock }, settings, logger)
  const app = await buildServer(context, BACK_OFFICE_DIRECTORY)
  const server = await startServer(app, context, {
    host: settings.HOST,
    port: settings.PORT,
  })
  closeOnSignal(server.close)
}

await main().catch(exitWithError)
