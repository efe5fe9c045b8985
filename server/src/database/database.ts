import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely'
import pg from 'pg'
import type { Logger } from 'pino'

import type { AccountTables } from '../accounts/tables'
import type { CatalogTables } from '../catalog/tables'
import type { GiftTables } from '../gifts/tables'
import type { LedgerTables } from '../ledger/tables'
import type { OrderTables } from '../orders/tables'
import type { PaymentTables } from '../payments/tables'
import type { ReferralTables } from '../referrals/tables'
import type { StaffTables } from '../staff/tables'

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
    dialect: new PostgresDialect({ pool }),
    // JSON columns are stored in camel case, so their keys need no mapping.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
}
