import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { parseEnv } from 'node:util'

import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { getDatabaseUrl } from '../../dev/server/local-database'
import { settingsSchema } from '../../server/src/settings'
import { createDeployment } from '../support/release/deployment'

async function expectStartupFailure(deployment, environment, expectedText) {
  const { exitCode, errorOutput } = await deployment.runScript(
    ['main.js'],
    environment,
  ).exit

  expect(exitCode).toBe(1)
  expect(errorOutput).toContain(expectedText)
  expect(errorOutput.trim().split('\n').length).toBeLessThanOrEqual(2)
}

test.each([
  ['no adapters', { ADAPTERS_MODULE: '' }, 'ADAPTERS_MODULE: is not set'],
  ['no secret', { HASH_SECRET: '' }, 'HASH_SECRET: is not set'],
  [
    'a missing module',
    { ADAPTERS_MODULE: 'missing.js' },
    'ADAPTERS_MODULE (missing.js) failed to load',
  ],
  [
    'no database',
    { DATABASE_URL: getDatabaseUrl('second_steep_test_missing') },
    'Check DATABASE_URL',
  ],
])(
  'with %s the server exits with one short message',
  async (_name, environment, expectedText) => {
    await expectStartupFailure(
      await createDeployment(),
      environment,
      expectedText,
    )
  },
)

test('an incomplete adapters module is refused by the names it lacks', async () => {
  const deployment = await createDeployment()
  await writeFile(
    join(deployment.directory, 'partial.js'),
    "export { payments } from './adapters.js'; export const sms = {}",
  )

  await expectStartupFailure(
    deployment,
    { ADAPTERS_MODULE: 'partial.js' },
    'must export sms.sendCode, push',
  )
})

test('a database that the role may not change is refused with the fix', async ({
  skip,
}) => {
  const deployment = await createDeployment()
  const { rows } = await sql`show is_superuser`.execute(deployment.database)
  skip(rows[0].isSuperuser === 'on', 'A superuser bypasses privilege checks')
  await sql`
    revoke create on database ${sql.id(deployment.testDatabase.name)} from current_user
  `.execute(deployment.database)

  await expectStartupFailure(deployment, {}, 'this PostgreSQL role owns')
})

test('a taken port is refused by its number', async () => {
  const deployment = await createDeployment()
  const { port } = new URL((await deployment.startServer()).url)

  await expectStartupFailure(
    deployment,
    { PORT: port },
    `Port ${port} is in use`,
  )
})

test('settings are read from .env in the working directory', async () => {
  const deployment = await createDeployment({ CAFE_TIME_ZONE: undefined })
  await writeFile(
    join(deployment.directory, '.env'),
    'CAFE_TIME_ZONE=Europe/Dublin\r\n',
  )

  const server = await deployment.startServer()

  expect((await server.guest.get('/cafe')).body.timeZone).toBe('Europe/Dublin')
})

test('processes that start together on an empty database all serve', async () => {
  const { startServer } = await createDeployment()

  const servers = await Promise.all([startServer(), startServer()])

  for (const { guest } of servers)
    expect((await guest.get('/rewards')).body).toHaveLength(2)
})

test('.env.example lists every setting', async () => {
  const listedNames = Object.keys(
    parseEnv(await readFile('.env.example', 'utf8')),
  )

  expect(listedNames.sort()).toEqual(
    [
      ...Object.keys(settingsSchema.shape),
      'ADAPTERS_MODULE',
      'HOST',
      'PORT',
    ].sort(),
  )
})
