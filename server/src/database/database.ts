import {
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'

import { ColumnCasePlugin } from './column-case-plugin'
import { addStatementNames } from './statement-names'
import type { AccountTables } from './tables/accounts'
import type { CatalogTables } from './tables/catalog'
import type { GiftTables } from './tables/gifts'
import type { LedgerTables } from './tables/ledger'
import type { OrderTables } from './tables/orders'
import type { PaymentTables } from './tables/payments'
import type { ReferralTables } from './tables/referrals'
import type { StaffTables } from './tables/staff'

export interface Tables
  extends
    AccountTables,
    CatalogTables,
    GiftTables,
    LedgerTables,
    OrderTables,
    PaymentTables,
    ReferralTables,
    StaffTables {}

export type Database = Kysely<Tables>
export type Transaction = KyselyTransaction<Tables>

export const CONNECTION_TIMEOUT_MS = 5000

// Releases the row locks of a server whose host vanished mid-transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  })
  // Without both listeners, a dropped connection is an uncaught exception.
  const logError = (err: Error) =>
    logger.warn({ err }, 'Database connection lost')
  pool.on('error', logError)
  pool.on('connect', (client) => client.on('error', logError))
  return pool
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool: addStatementNames(pool) }),
    plugins: [new ColumnCasePlugin()],
  })
}
