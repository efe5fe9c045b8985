import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import {
  countOutcomes,
  getBalance,
  runConcurrently,
} from '../../../test/support/membership'
import {
  LOCATION,
  MILK_GROUP,
  startCatalogServer,
} from '../catalog/catalog-fixture'

const server = await startCatalogServer()
const { owner, buildItem } = server
const ADJUSTMENT = { delta: 50, reason: 'A long wait' }

const createKeyHeaders = () => ({ 'idempotency-key': randomUUID() })
const getAdjustmentPath = ({ id }) => `/staff/members/${id}/adjustments`

async function countRows(table) {
  return (await server.database.selectFrom(table).select('id').execute()).length
}

describe.each([
  ['menuItems', '/staff/items', (name) => buildItem({ name })],
  ['categories', '/staff/categories', (name) => ({ name })],
  [
    'modifierGroups',
    '/staff/modifier-groups',
    (name) => ({ ...MILK_GROUP, name }),
  ],
  ['locations', '/staff/locations', (name) => ({ ...LOCATION, name })],
  [
    'staffAccounts',
    '/staff/accounts',
    (name) => ({
      name,
      email: `${name}@example.com`,
      role: 'barista',
      password: 'a long enough password',
    }),
  ],
  [
    'ledgerEntries',
    getAdjustmentPath(await server.createMember()),
    (reason) => ({ ...ADJUSTMENT, reason }),
  ],
])('a request that adds to %s', (table, path, buildBody) => {
  test('adds one row when it is repeated concurrently', async () => {
    const body = buildBody(randomUUID())
    const headers = createKeyHeaders()
    const rowCount = await countRows(table)
    const responses = await runConcurrently(3, () =>
      owner.post(path, body, headers),
    )

    expect(countOutcomes(responses)).toEqual({ 201: 3 })
    expect(await countRows(table)).toBe(rowCount + 1)
  })

  test('answers a repeat like the first request', async () => {
    const body = buildBody(randomUUID())
    const headers = createKeyHeaders()
    const firstResponse = await owner.post(path, body, headers)

    expect((await owner.post(path, body, headers)).body).toEqual(
      firstResponse.body,
    )
  })

  test('names the first record when its key is reused with another body', async () => {
    const headers = createKeyHeaders()
    const { body: record } = await owner.post(
      path,
      buildBody(randomUUID()),
      headers,
    )

    expect(
      await owner.post(path, buildBody(randomUUID()), headers),
    ).toMatchObject({
      status: 409,
      body: { code: 'idempotencyKeyReused', details: { recordId: record.id } },
    })
  })
})

test('requests without a key each apply', async () => {
  const member = await server.createMember()
  await runConcurrently(2, () =>
    owner.post(getAdjustmentPath(member), ADJUSTMENT),
  )
  expect(await getBalance(member)).toBe(100)
})

test('a refused request leaves its key unused', async () => {
  const headers = createKeyHeaders()
  const refusal = await owner.post('/staff/locations', LOCATION, headers)
  const retry = await owner.post(
    '/staff/locations',
    { ...LOCATION, name: 'Mill Lane' },
    headers,
  )
  expect([refusal.status, retry.status]).toEqual([409, 201])
})

test("a key reused for another member's adjustment is refused", async () => {
  const headers = createKeyHeaders()
  const adjustNewMember = async () =>
    owner.post(
      getAdjustmentPath(await server.createMember()),
      ADJUSTMENT,
      headers,
    )
  await adjustNewMember()
  expect((await adjustNewMember()).body.code).toBe('idempotencyKeyReused')
})

test('a key belongs to one staff account', async () => {
  const headers = createKeyHeaders()
  const otherOwner = await server.createStaff('owner')
  await owner.post('/staff/items', buildItem(), headers)
  expect(
    (await otherOwner.post('/staff/items', buildItem(), headers)).status,
  ).toBe(201)
})
