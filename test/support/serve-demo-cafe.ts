import { startDevServer } from '../../dev/server/start-dev-server'
import { createTestDatabase } from './test-database'

// Forked by Jest tests, whose React Native environment cannot load the server.
const database = await createTestDatabase()
const { apiUrl, consoleUrl, close } = await startDevServer({
  databaseUrl: database.url,
  port: 0,
  consolePort: 0,
  environment: { LOG_LEVEL: 'error' },
})
process.once('disconnect', async () => {
  await close()
  await database.drop()
  process.exit(0)
})
process.send({ apiUrl, consoleUrl })
