import { Logger as WorkerLogger, runMigrations } from 'graphile-worker'
import { Kysely, Migrator, PostgresDialect } from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'

import { StartupError } from '../startup-error'
import { createPool } from './database'
import * as accounts from './migrations/001-accounts'
import * as catalog from './migrations/002-catalog'
import * as staff from './migrations/003-staff'
import * as giftsAndReferrals from './migrations/004-gifts-and-referrals'
import * as ordersAndLedger from './migrations/005-orders-and-ledger'
import * as staffIndexes from './migrations/006-staff-indexes'
import * as lastUse from './migrations/007-last-use'
import * as reportAndSearchIndexes from './migrations/008-report-and-search-indexes'
import * as staffRequestsAndArchivedLocations from './migrations/009-staff-requests-and-archived-locations'

// Imported statically, because the bundled server has no directory to list.
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-catalog': catalog,
  '003-staff': staff,
  '004-gifts-and-referrals': giftsAndReferrals,
  '005-orders-and-ledger': ordersAndLedger,
  '006-staff-indexes': staffIndexes,
  '007-last-use': lastUse,
  '008-report-and-search-indexes': reportAndSearchIndexes,
  '009-staff-requests-and-archived-locations':
    staffRequestsAndArchivedLocations,
}

const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501'

/** Applies pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const pool = createPool(databaseUrl, 3, logger)
  const lockClient = await pool
    .connect()
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot connect to the database (${error.message || error.code}). Check DATABASE_URL, and that PostgreSQL is running.`,
      )
    })
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))")
    await runMigrations({
      pgPool: pool,
      logger: new WorkerLogger(
        () => (_level, message) => logger.debug(message),
      ),
    })
    const { error } = await new Migrator({
      db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
      provider: { getMigrations: async () => MIGRATIONS },
    }).migrateToLatest()
    if (error) throw error
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE
    ) {
      throw new StartupError(
        `Cannot migrate the database (${error.message}). Set DATABASE_URL to a database that this PostgreSQL role owns.`,
      )
    }
    throw error
  } finally {
    // Closing the connection releases the advisory lock.
    lockClient.release(true)
    await pool.end()
  }
}
