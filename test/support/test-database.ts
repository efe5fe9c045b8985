import { randomBytes } from 'node:crypto'

import {
  executeAdminStatement,
  getDatabaseUrl,
} from '../../dev/server/local-database'

/** Creates a uniquely named database; empty unless `templateName` is given. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `second_steep_test_${randomBytes(6).toString('hex')}`
  const url = getDatabaseUrl(name)
  await executeAdminStatement(
    url,
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  )

  // DROP DATABASE ... WITH (FORCE) fails for a plain role while autovacuum runs.
  const terminateConnections = () =>
    executeAdminStatement(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = '${name}' and usename = current_user`,
    )

  return {
    name,
    url,
    terminateConnections,
    async drop() {
      await terminateConnections()
      await executeAdminStatement(url, `drop database ${name}`)
    },
  }
}
