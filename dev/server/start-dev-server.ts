import { buildServer } from '../../server/src/build-server'
import { createContext, type ServerContext } from '../../server/src/context'
import { migrateDatabase } from '../../server/src/database/migrate'
import { createLogger } from '../../server/src/logger'
import {
  type Environment,
  parseEnvironment,
  settingsSchema,
} from '../../server/src/settings'
import { listenOnPort, startServer } from '../../server/src/start-server'
import { seedDemoCafe } from '../demo/seed'
import { buildConsole } from './console/build-console'
import { DEV_ENVIRONMENT } from './dev-environment'
import { FaultSwitch } from './fault-switch'
import { createDatabaseIfMissing } from './local-database'
import { createPassSettings } from './pass-certificates'
import { resolvePort } from './resolve-port'
import { createStandIns } from './stand-ins/stand-ins'

interface DevServerOptions {
  databaseUrl: string
  /** 0 picks a free port. */
  port: number
  consolePort: number
  /** The interface to listen on; loopback by default. */
  host?: string
  /** The host name in the returned URLs and in links; `host` by default. */
  publicHost?: string
  backOfficeDirectory?: string
  /** Whether an empty database gets the demo cafe; true by default. */
  shouldSeed?: boolean
  /** Overrides of DEV_ENVIRONMENT. */
  environment?: Environment
}

async function seedIfEmpty(context: ServerContext) {
  const location = await context.database
    .selectFrom('locations')
    .select('id')
    .executeTakeFirst()
  if (!location) await seedDemoCafe(context)
}

/** Creates, migrates and seeds the database, then starts the API and the console. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, host = '127.0.0.1', publicHost = host } = options
  // PUBLIC_URL contains the port, so it is resolved before the server is built.
  const port = await resolvePort({ host, port: options.port }, 'PORT')
  const settings = parseEnvironment(settingsSchema, {
    ...DEV_ENVIRONMENT,
    ...createPassSettings(),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://${publicHost}:${port}`,
    ...options.environment,
  })
  const logger = createLogger(settings.LOG_LEVEL)
  await createDatabaseIfMissing(databaseUrl)
  await migrateDatabase(databaseUrl, logger)

  const standIns = createStandIns()
  const context = await createContext(standIns, settings, logger)
  if (options.shouldSeed ?? true) await seedIfEmpty(context)

  const app = await buildServer(context, options.backOfficeDirectory)
  const faultSwitch = new FaultSwitch(app)
  const consoleApp = await buildConsole({ context, standIns, faultSwitch })
  const consolePort = await listenOnPort(
    consoleApp,
    { host, port: options.consolePort },
    'DEV_CONSOLE_PORT',
  )
  const server = await startServer(app, context, { host, port })

  return {
    apiUrl: `http://${publicHost}:${port}`,
    consoleUrl: `http://${publicHost}:${consolePort}`,
    context,
    standIns,
    async close() {
      // Drops hanging requests and idle browser sockets, which would block close.
      faultSwitch.setMode('offline')
      await consoleApp.close()
      await server.close()
    },
  }
}
