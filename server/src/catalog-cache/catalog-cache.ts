import { setImmediate } from 'node:timers/promises'

import type { Database } from '../database/database'
import { prepareQuery } from '../database/prepared-query'
import { loadCatalog } from './load-catalog'
import { buildSnapshot, type CatalogSnapshot } from './snapshot'

export interface CatalogCache {
  /**
   * Includes every edit committed before the call, by any process. It takes a
   * pool connection, so it must not be called inside a transaction.
   */
  getSnapshot(): Promise<CatalogSnapshot>
}

const selectRevision = prepareQuery('selectRevision', (database) =>
  database.selectFrom('catalogRevision').select('revision'),
)

export function createCatalogCache(database: Database): CatalogCache {
  let cached:
    { revision: string; snapshot: Promise<CatalogSnapshot> } | undefined
  let scheduledCheck: Promise<CatalogSnapshot> | undefined

  async function loadSnapshot(): Promise<CatalogSnapshot> {
    try {
      const records = await database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(loadCatalog)
      return buildSnapshot(records)
    } catch (error) {
      cached = undefined
      throw error
    }
  }

  // Callers in one event loop turn share a query. A later caller never joins
  // it, because an edit could have committed after the query began.
  async function checkRevision(): Promise<CatalogSnapshot> {
    await setImmediate()
    scheduledCheck = undefined
    const [row] = await selectRevision(database, {})
    if (!row) throw new Error('catalog_revision has no row')
    const { revision } = row
    if (cached?.revision !== revision) {
      cached = { revision, snapshot: loadSnapshot() }
    }
    return cached.snapshot
  }

  return { getSnapshot: () => (scheduledCheck ??= checkRevision()) }
}
