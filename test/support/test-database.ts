import { randomBytes } from 'node:crypto'

import {
  executeAdminStatement,
  getDatabaseUrl,
} from '../../dev/server/local-database'

const executeSql = (statement: string) =>
  executeAdminStatement(getDatabaseUrl('postgres'), statement)

function terminateConnections(name: string) {
  return executeSql(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = '${name}' and usename = current_user`,
  )
}

/** A skipped or crashed test file leaves its clone behind, so clones go too. */
async function dropDatabaseAndClones(name: string) {
  const { rows } = await executeSql(
    `select datname from pg_database where starts_with(datname, '${name}')`,
  )
  for (const { datname } of rows) {
    // WITH (FORCE) fails for a plain role while autovacuum is connected.
    await terminateConnections(datname)
    await executeSql(`drop database if exists ${datname}`)
  }
}

/** Creates a uniquely named database; empty unless `templateName` is given. */
export async function createTestDatabase(templateName?: string) {
  const name = `${templateName ?? 'second_steep_test'}_${randomBytes(4).toString('hex')}`
  await executeSql(
    `create database ${name} template ${templateName ?? 'template0'} encoding 'UTF8'`,
  )
  return {
    name,
    url: getDatabaseUrl(name),
    terminateConnections: () => terminateConnections(name),
    drop: () => dropDatabaseAndClones(name),
  }
}
