import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

import { startDevServer } from '../../../dev/server/start-dev-server'
import { exitWithError } from '../../../server/src/startup-error'
import { createTestDatabase } from '../../support/test-database'
import { buildBackOffice, exportWebApp, serveWebApp } from './web-builds'

/** RUNNING_APP_URL skips the export, and tests the app of `npm run dev`. */
async function startApp() {
  if (process.env.RUNNING_APP_URL) return { url: process.env.RUNNING_APP_URL }
  const outputDirectory = resolve('dev/mobile/dist')
  console.log('Exporting the app for the browser')
  await exportWebApp(outputDirectory)
  return serveWebApp(outputDirectory)
}

async function seedDatabase(databaseUrl) {
  const server = await startDevServer({ databaseUrl, port: 0, consolePort: 0 })
  await server.close()
}

/** Builds both front ends, and the demo database that each test clones. */
export default async function prepareBrowserTests() {
  const template = await createTestDatabase().catch(exitWithError)
  const backOfficeDirectory = await mkdtemp(join(tmpdir(), 'second-steep-'))
  const [app] = await Promise.all([
    startApp(),
    buildBackOffice(backOfficeDirectory),
    seedDatabase(template.url),
  ])

  process.env.TEST_APP_URL = app.url
  process.env.TEST_BACK_OFFICE_DIRECTORY = backOfficeDirectory
  process.env.TEST_TEMPLATE_DATABASE = template.name

  return async function cleanUp() {
    await app.close?.()
    await template.drop()
    await rm(backOfficeDirectory, { recursive: true })
  }
}
