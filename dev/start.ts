import * as z from 'zod'

import { parseEnvironment, portSchema } from '../server/src/settings'
import { exitWithError } from '../server/src/startup-error'
import { EXPO_ENVIRONMENT } from './expo-environment'
import { buildFirstBundle, spawnFrontEnd } from './front-ends'
import { resolvePort } from './server/resolve-port'
import { startDevServerFromEnvironment } from './server/start-from-environment'

const portsSchema = z.object({
  APP_PORT: portSchema.default(8081),
  BACK_OFFICE_PORT: portSchema.default(5173),
})

async function main() {
  const ports = parseEnvironment(portsSchema, process.env)
  for (const [settingName, port] of Object.entries(ports)) {
    await resolvePort({ host: 'localhost', port }, settingName)
  }

  const { apiUrl, consoleUrl, host, publicHost } =
    await startDevServerFromEnvironment()
  const apiPort = new URL(apiUrl).port

  spawnFrontEnd({
    name: 'The back office bundler',
    directory: 'backoffice',
    command: 'vite',
    args: [
      `--host=${host}`,
      `--port=${ports.BACK_OFFICE_PORT}`,
      '--logLevel=warn',
    ],
    environment: { PORT: apiPort },
  })
  spawnFrontEnd({
    name: 'The app bundler',
    directory: 'dev/mobile',
    command: 'expo',
    args: [
      'start',
      `--port=${ports.APP_PORT}`,
      publicHost === 'localhost' ? '--localhost' : '--lan',
    ],
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_PORT: apiPort,
      EXPO_PUBLIC_CONSOLE_PORT: new URL(consoleUrl).port,
    },
  })
  await buildFirstBundle(`http://localhost:${ports.APP_PORT}`)

  console.log(`
Second Steep is ready. Ctrl-C stops it.

  App          http://${publicHost}:${ports.APP_PORT}
  Back office  http://${publicHost}:${ports.BACK_OFFICE_PORT}/backoffice/
  API          ${apiUrl}
  Dev console  ${consoleUrl} (logins, texts and fault switches)
`)
}

await main().catch(exitWithError)
