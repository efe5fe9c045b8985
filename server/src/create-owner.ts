import { createInterface } from 'node:readline'
import { parseArgs } from 'node:util'

import { newStaffAccountSchema } from '@second-steep/domain/contracts/staff/account'

import { createDatabase, createPool } from './database/database'
import { migrateDatabase } from './database/migrate'
import { Refusal } from './http/refusal'
import { createLogger } from './logger'
import { loadEnvironment, parseEnvironment, settingsSchema } from './settings'
import { createStaffAccount } from './staff/staff-accounts'
import { exitWithError, StartupError } from './startup-error'

const USAGE = `Usage: npm run create-owner -- --name "Full Name" --email name@example.com
The password is read from standard input.`

function readArguments() {
  const { values, positionals } = parseArgs({
    options: { name: { type: 'string' }, email: { type: 'string' } },
    strict: false,
  })
  const { name, email, ...unknownOptions } = values
  const hasExtraArguments =
    positionals.length + Object.keys(unknownOptions).length > 0
  if (!name || !email || hasExtraArguments) throw new StartupError(USAGE)
  return { name, email }
}

/** An argument would expose the password in the process list and shell history. */
async function readPassword(): Promise<string> {
  // With no `output`, readline does not echo what is typed.
  const reader = createInterface({
    input: process.stdin,
    terminal: process.stdin.isTTY,
  })
  process.stdout.write('Password: ')
  const { value: password = '' } = await reader[Symbol.asyncIterator]().next()
  reader.close()
  process.stdout.write('\n')
  return password
}

async function createOwner() {
  const identity = readArguments()
  const { DATABASE_URL } = parseEnvironment(
    settingsSchema.pick({ DATABASE_URL: true }),
    loadEnvironment(),
  )
  const { data: owner, error } = newStaffAccountSchema.safeParse({
    ...identity,
    role: 'owner',
    password: await readPassword(),
  })
  if (error)
    throw new StartupError(
      error.issues.map(({ message }) => message).join('\n'),
    )

  const logger = createLogger('error')
  await migrateDatabase(DATABASE_URL, logger)
  const database = createDatabase(createPool(DATABASE_URL, 1, logger))
  await createStaffAccount(database, owner, new Date())
  await database.destroy()
  console.log(`Created the owner ${owner.email}. Sign in at /backoffice/.`)
}

await createOwner().catch((error: unknown) =>
  exitWithError(
    error instanceof Refusal ? new StartupError(error.message) : error,
  ),
)
