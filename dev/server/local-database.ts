import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import pg from 'pg'

import { CONNECTION_TIMEOUT_MS } from '../../server/src/database/database'
import { StartupError } from '../../server/src/startup-error'

const SOCKET_DIRECTORIES = [
  '/var/run/postgresql',
  '/run/postgresql',
  '/private/tmp',
]
const MISSING_DATABASE_SQLSTATE = '3D000'

/**
 * Gives a URL without a host or user the defaults of psql. Those of pg are TCP
 * and $USER, which a container may not set.
 */
export function completeDatabaseUrl(databaseUrl: string): string {
  const { PGHOST, PGPORT, PGUSER } = process.env
  const [base = '', query] = databaseUrl.split('?')
  const authority = base.split('/')[2] ?? ''
  const parameters = new URLSearchParams(query)
  if (/(^|@)$/.test(authority) && !parameters.has('host')) {
    const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
      existsSync(`${directory}/.s.PGSQL.${PGPORT || 5432}`),
    )
    parameters.set('host', PGHOST || socketDirectory || 'localhost')
  }
  if (!authority.includes('@') && !parameters.has('user')) {
    parameters.set('user', PGUSER || userInfo().username)
  }
  return parameters.size > 0 ? `${base}?${parameters}` : base
}

// `URL` cannot parse a connection string that has a user but no host.
function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)
}

/** The URL of database `name` on the DATABASE_URL server, else the local one. */
export function getDatabaseUrl(name: string): string {
  return replaceDatabaseName(
    completeDatabaseUrl(process.env.DATABASE_URL || 'postgresql://'),
    name,
  )
}

function explainDatabaseError(error: unknown): StartupError {
  const message =
    error instanceof pg.DatabaseError
      ? `PostgreSQL refused: ${error.message}.\nCreate a role that may create databases (sudo -u postgres createuser -d "$USER"), or set DATABASE_URL.`
      : 'Cannot connect to PostgreSQL. Start it, or set DATABASE_URL to a running server, with its password.'
  return new StartupError(message, { cause: error })
}

async function executeStatement(databaseUrl: string, statement: string) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect()
  return client.query(statement).finally(() => client.end())
}

/** Runs `statement` in the maintenance database of `databaseUrl`'s server. */
export async function executeAdminStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  try {
    return await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      statement,
    )
  } catch (error) {
    throw explainDatabaseError(error)
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1')
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError &&
      error.code === MISSING_DATABASE_SQLSTATE
    if (!isMissing) throw explainDatabaseError(error)
    const { database = '' } = new pg.Client(databaseUrl)
    await executeAdminStatement(
      databaseUrl,
      `create database ${pg.escapeIdentifier(database)} template template0 encoding 'UTF8'`,
    )
  }
}
