import type { Logger } from 'pino'

import {
  type CatalogCache,
  createCatalogCache,
} from './catalog-cache/catalog-cache'
import { createDatabase, createPool, type Database } from './database/database'
import { type LiveListener, startLiveListener } from './database/live-listener'
import { guardAdapters } from './services/guard-adapters'
import type { Services } from './services/services'
import type { Settings } from './settings'

/** Everything that a route, job or sweep step depends on. */
export interface ServerContext extends Services {
  settings: Settings
  logger: Logger
  database: Database
  live: LiveListener
  catalog: CatalogCache
}

export async function createContext(
  services: Services,
  settings: Settings,
  logger: Logger,
): Promise<ServerContext> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, ADAPTER_TIMEOUT_MS } = settings
  const database = createDatabase(
    createPool(DATABASE_URL, DATABASE_POOL_SIZE, logger),
  )
  const live = await startLiveListener(DATABASE_URL, logger)
  return {
    ...guardAdapters(services, ADAPTER_TIMEOUT_MS, logger),
    clock: services.clock,
    settings,
    logger,
    database,
    live,
    catalog: createCatalogCache(database),
  }
}

export async function closeContext(context: ServerContext): Promise<void> {
  await context.live.close()
  await context.database.destroy()
}
