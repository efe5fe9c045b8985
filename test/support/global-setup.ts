import { migrateDatabase } from '../../server/src/database/migrate'
import { createLogger } from '../../server/src/logger'
import { exitWithError } from '../../server/src/startup-error'
import { createTestDatabase } from './test-database'

/** Migrates one template database per run; each test file clones it. */
export default async function createTemplateDatabase(project) {
  const template = await createTestDatabase().catch(exitWithError)
  try {
    await migrateDatabase(template.url, createLogger('error'))
  } catch (error) {
    await template.drop()
    throw error
  }
  project.provide('templateDatabaseName', template.name)
  return template.drop
}
