import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { onTestFinished } from 'vitest'

import { DEV_ENVIRONMENT } from '../../../dev/server/dev-environment'
import { buildRelease } from '../../../server/build/build-release'
import {
  createDatabase,
  createPool,
} from '../../../server/src/database/database'
import { createLogger } from '../../../server/src/logger'
import { createApiClient } from '../api-client'
import { createMember, createStaff } from '../test-accounts'
import { createTestDatabase } from '../test-database'
import { spawnNode } from './server-process'
import { startStandInHost } from './stand-in-host'

/** Builds the server under `rootDirectory`. Links replace `npm install`, which needs a network. */
async function installRelease(rootDirectory) {
  const backOfficeDirectory = join(rootDirectory, 'backoffice')
  const releaseDirectory = join(rootDirectory, 'server/dist')
  await mkdir(backOfficeDirectory)
  await writeFile(
    join(backOfficeDirectory, 'index.html'),
    '<title>Back office</title>',
  )
  await buildRelease(releaseDirectory, backOfficeDirectory)
  await cp(
    join(import.meta.dirname, 'remote-adapters.js'),
    join(releaseDirectory, 'adapters.js'),
  )
  for (const path of ['node_modules', 'server/node_modules']) {
    await symlink(resolve(path), join(rootDirectory, path))
  }
  return releaseDirectory
}

/**
 * The production build outside the checkout, with an empty database and remote
 * stand-ins. Everything is removed when the calling test finishes.
 */
export async function createDeployment(environmentOverrides = {}) {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'second-steep-'))
  const directory = await installRelease(rootDirectory)
  const testDatabase = await createTestDatabase()
  const database = createDatabase(
    createPool(testDatabase.url, 2, createLogger('silent')),
  )
  const { standIns, ...standInHost } = await startStandInHost()
  const context = { database, clock: standIns.clock }
  const processes = []
  const environment = {
    ...DEV_ENVIRONMENT,
    ADAPTERS_MODULE: 'adapters.js',
    DATABASE_URL: testDatabase.url,
    DATABASE_POOL_SIZE: '6',
    LOG_LEVEL: 'info',
    PORT: '0',
    STAND_IN_URL: standInHost.url,
    ...environmentOverrides,
  }

  onTestFinished(async () => {
    await Promise.all(processes.map((child) => child.sendSignal('SIGKILL')))
    await Promise.all([standInHost.close(), database.destroy()])
    await testDatabase.drop()
    await rm(rootDirectory, { recursive: true })
  })

  function runScript(args, overrides = {}) {
    const child = spawnNode(directory, args, { ...environment, ...overrides })
    processes.push(child)
    return child
  }

  async function startServer(overrides?) {
    const child = runScript(['main.js'], overrides)
    const url = await child.waitForUrl()
    return {
      ...child,
      ...standIns,
      url,
      guest: createApiClient(url),
      createMember: (options?) => createMember(context, url, options),
      createStaff: (role) => createStaff(context, url, role),
      /** Returns `client`'s session, pointed at this process. */
      connectClient: (client) => createApiClient(url, client.headers),
    }
  }

  return {
    ...standIns,
    directory,
    database,
    testDatabase,
    runScript,
    startServer,
  }
}
