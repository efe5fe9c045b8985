import { afterAll, inject } from 'vitest'

import { DEV_ENVIRONMENT } from '../../dev/server/dev-environment'
import { runDueWork } from '../../dev/server/run-due-work'
import { createStandIns } from '../../dev/server/stand-ins/stand-ins'
import { buildServer } from '../../server/src/build-server'
import { closeContext, createContext } from '../../server/src/context'
import { createLogger } from '../../server/src/logger'
import { parseEnvironment, settingsSchema } from '../../server/src/settings'
import { createApiClient } from './api-client'
import { createMember, createStaff } from './test-accounts'
import { createTestDatabase } from './test-database'

/** Lists `{ method, path, access, operation }` from the OpenAPI description. */
function listRoutes(app) {
  return Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      access: Object.keys(operation.security[0] ?? { public: [] })[0],
      operation,
    })),
  )
}

/**
 * Starts the server on a migrated, empty database, with the stand-ins. Await it
 * at the top level of a test file; it is closed after the file's tests. No job
 * or sweep step runs until `runDueWork` is called.
 */
export async function startTestServer({
  environment = {},
  backOfficeDirectory,
  logDestination,
} = {}) {
  const testDatabase = await createTestDatabase(inject('templateDatabaseName'))
  const settings = parseEnvironment(settingsSchema, {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: 'error',
    ...environment,
  })
  const standIns = createStandIns()
  const logger = createLogger(settings.LOG_LEVEL, logDestination)
  const context = await createContext(standIns, settings, logger)
  const app = await buildServer(context, backOfficeDirectory)
  const url = await app.listen({ host: '127.0.0.1', port: 0 })

  afterAll(async () => {
    app.server.closeAllConnections()
    await app.close()
    await closeContext(context)
    await testDatabase.drop()
  })

  return {
    ...standIns,
    url,
    app,
    context,
    testDatabase,
    database: context.database,
    guest: createApiClient(url),
    createMember: (options?) => createMember(context, url, options),
    createStaff: (role) => createStaff(context, url, role),
    runDueWork: () => runDueWork(context),
    listRoutes: () => listRoutes(app),
  }
}
