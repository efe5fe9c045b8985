import { networkInterfaces } from 'node:os'

import * as z from 'zod'

import { parseEnvironment, portSchema } from '../../server/src/settings'
import { closeOnSignal } from '../../server/src/shutdown'
import { StartupError } from '../../server/src/startup-error'
import { completeDatabaseUrl } from './local-database'
import { startDevServer } from './start-dev-server'

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .default('postgresql:///second_steep')
    .transform(completeDatabaseUrl),
  PORT: portSchema.default(4000),
  DEV_CONSOLE_PORT: portSchema.default(4001),
})

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!lanInterface) {
    throw new StartupError(
      '--lan found no network. Connect to one, or leave the flag out.',
    )
  }
  return lanInterface.address
}

/** Starts the dev server from `process.env` and `--lan`, until a signal stops it. */
export async function startDevServerFromEnvironment() {
  const environment = parseEnvironment(environmentSchema, process.env)
  const isLan = process.argv.includes('--lan')
  const host = isLan ? '0.0.0.0' : '127.0.0.1'
  const publicHost = isLan ? getLanAddress() : 'localhost'
  const server = await startDevServer({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    consolePort: environment.DEV_CONSOLE_PORT,
    host,
    publicHost,
  })
  closeOnSignal(server.close)
  server.standIns.sms.on('message', ({ phone, code }) =>
    console.log(`Sign-in code for ${phone}: ${code}`),
  )
  return { ...server, host, publicHost }
}
