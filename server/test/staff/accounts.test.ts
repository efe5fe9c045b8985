import { beforeEach, describe, expect, test } from 'vitest'

import {
  addStaffAccount,
  getSignedInStaff,
  signInAsStaff,
  submitCredentials,
} from '../../../test/support/staff-sign-in'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
let owner

beforeEach(async () => {
  await server.database
    .updateTable('staffAccounts')
    .set({ disabledAt: new Date() })
    .execute()
  owner = await server.createStaff('owner')
})

function updateAccount({ id }, update, client = owner) {
  return client.patch(`/staff/accounts/${id}`, update)
}

function resetPassword({ id }, password = 'a different password') {
  return owner.put(`/staff/accounts/${id}/password`, { password })
}

describe('adding an account', () => {
  test('stores the password as an argon2id hash', async () => {
    const { id } = await addStaffAccount(owner)
    const { passwordHash } = await server.database
      .selectFrom('staffAccounts')
      .select('passwordHash')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
    expect(passwordHash).toMatch(/^\$argon2id\$/)
  })

  test('refuses an email that differs from another only in case', async () => {
    const account = await addStaffAccount(owner)
    const { body } = await owner.post('/staff/accounts', {
      ...account,
      email: account.email.toUpperCase(),
    })
    expect(body.code).toBe('emailTaken')
  })

  test('refuses a short password', async () => {
    await expect(
      addStaffAccount(owner, { password: 'too short' }),
    ).rejects.toThrow('at least 10 characters')
  })
})

describe('disabling an account', () => {
  test('refuses its sign-in', async () => {
    const account = await addStaffAccount(owner)
    await updateAccount(account, { isDisabled: true })
    expect((await submitCredentials(server, account)).status).toBe(401)
  })

  test('ends its sessions permanently', async () => {
    const account = await addStaffAccount(owner)
    const client = await signInAsStaff(server, account)
    await updateAccount(account, { isDisabled: true })
    await updateAccount(account, { isDisabled: false })
    expect(await getSignedInStaff(client)).toBeNull()
  })

  test('can be reversed', async () => {
    const account = await addStaffAccount(owner)
    await updateAccount(account, { isDisabled: true })
    await updateAccount(account, { isDisabled: false })
    expect((await submitCredentials(server, account)).status).toBe(200)
  })
})

describe('resetting a password', () => {
  test('replaces the old password', async () => {
    const account = await addStaffAccount(owner)
    const password = 'the replacement password'
    await resetPassword(account, password)
    expect((await submitCredentials(server, account)).status).toBe(401)
    expect(
      (await submitCredentials(server, { ...account, password })).status,
    ).toBe(200)
  })

  test("ends the account's sessions", async () => {
    const account = await addStaffAccount(owner)
    const client = await signInAsStaff(server, account)
    await resetPassword(account)
    expect(await getSignedInStaff(client)).toBeNull()
  })

  test('keeps the session that made the request', async () => {
    await resetPassword(owner)
    expect(await getSignedInStaff(owner)).toMatchObject({ id: owner.id })
  })
})

test('a change of role applies to a session already open', async () => {
  const otherOwner = await server.createStaff('owner')
  await updateAccount(otherOwner, { role: 'barista' })
  expect((await otherOwner.get('/staff/accounts')).status).toBe(403)
})

describe('the last owner', () => {
  test.each([{ isDisabled: true }, { role: 'barista' }])(
    'refuses the update %j',
    async (update) => {
      expect((await updateAccount(owner, update)).body.code).toBe('lastOwner')
    },
  )

  test('remains when two owners disable each other concurrently', async () => {
    const otherOwner = await server.createStaff('owner')
    await Promise.all([
      updateAccount(otherOwner, { isDisabled: true }, owner),
      updateAccount(owner, { isDisabled: true }, otherOwner),
    ])
    const signedInOwners = await Promise.all(
      [owner, otherOwner].map(getSignedInStaff),
    )
    expect(signedInOwners.filter(Boolean)).toHaveLength(1)
  })
})
