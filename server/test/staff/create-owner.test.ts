import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { expect, test } from 'vitest'

import { submitCredentials } from '../../../test/support/staff-sign-in'
import { startTestServer } from '../../../test/support/test-server'

const PASSWORD = 'a long enough password'

const server = await startTestServer()

function runCreateOwner(email, input, extraArguments = []) {
  const result = promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'server/src/create-owner.ts',
      '--name',
      'Mina',
      '--email',
      email,
      ...extraArguments,
    ],
    { env: { ...process.env, DATABASE_URL: server.testDatabase.url } },
  )
  result.child.stdin.end(input)
  return result
}

test('creates an owner whose password is the first line of stdin', async () => {
  const email = 'mina@example.com'
  await runCreateOwner(email, `${PASSWORD}\r\n`)
  const { body } = await submitCredentials(server, {
    email,
    password: PASSWORD,
  })
  expect(body.staff).toMatchObject({ name: 'Mina', role: 'owner' })
})

test('refuses a password given as an argument', async () => {
  await expect(
    runCreateOwner('ada@example.com', '', ['--password', PASSWORD]),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('The password is read from standard input'),
  })
})

test('refuses a short password in one line', async () => {
  await expect(
    runCreateOwner('ada@example.com', 'short'),
  ).rejects.toMatchObject({
    code: 1,
    stderr: 'A password needs at least 10 characters.\n',
  })
})

test('refuses the email of an existing account', async () => {
  const { email } = await server.createStaff('barista')
  await expect(runCreateOwner(email, PASSWORD)).rejects.toMatchObject({
    code: 1,
    stderr: `${email} already has an account.\n`,
  })
})
