import { getTier } from '@second-steep/domain/coins'
import { buildMenuIndex } from '@second-steep/domain/menu-index'
import {
  getDefaultOptionIds,
  getSelectedOptions,
} from '@second-steep/domain/options'
import { expect, test, vi } from 'vitest'

import { MEMBER_LOGINS, STAFF_LOGINS } from '../../dev/demo/logins'
import { seedDemoCafe } from '../../dev/demo/seed'
import { startTestServer } from '../support/test-server'

const server = await startTestServer()
const emptyServer = await startTestServer()
await seedDemoCafe(server.context)

const { database, guest } = server
const [alderStreet] = (await guest.get('/locations')).body
const menu = (await guest.get(`/menu?locationId=${alderStreet.id}`)).body
const entries = [...buildMenuIndex(menu).values()]

function getUser({ phone }) {
  return database
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow()
}

function getDefaultOptions(entry) {
  return getSelectedOptions(entry, getDefaultOptionIds(entry))
}

test('Alder Street comes first, is always open and offers Downstairs', () => {
  expect(alderStreet).toMatchObject({
    name: 'Alder Street',
    isOpen: true,
    nextChange: null,
    modes: ['pickup', 'dineIn', 'downstairs'],
  })
})

test('all 38 items have a picture', async () => {
  const { staffMenu } = await server.context.catalog.getSnapshot()
  expect(staffMenu.items.filter(({ imageUrl }) => imageUrl)).toHaveLength(38)
})

test('two items are sold out', () => {
  const soldOutItems = menu.items.filter(({ available }) => !available)
  expect(soldOutItems.map(({ name }) => name)).toEqual([
    'Mango Matcha',
    'Fudge Brownie',
  ])
})

test('default options are free', () => {
  const deltas = entries
    .flatMap(getDefaultOptions)
    .map(({ priceDeltaCents }) => priceDeltaCents)
  expect(new Set(deltas)).toEqual(new Set([0]))
})

test.each([
  ['vegan', 'milk'],
  ['vegan', 'egg'],
  ['glutenFree', 'gluten'],
])('no %s item contains %s with its default options', (diet, allergen) => {
  const allergens = entries
    .filter(({ diets }) => diets.includes(diet))
    .flatMap((entry) => [entry, ...getDefaultOptions(entry)])
    .flatMap((ingredient) => ingredient.allergens)
  expect(allergens).not.toContain(allergen)
})

test('each member has the coins that their login describes', async () => {
  const { sam, noor, gabriel } = MEMBER_LOGINS
  expect(await getUser(sam)).toMatchObject({
    coinBalance: 120,
    lifetimeCoins: 1640,
  })
  expect((await getUser(noor)).lifetimeCoins).toBe(990)
  expect(getTier((await getUser(gabriel)).lifetimeCoins)).toBe('goldSpoon')
})

test('every balance equals the sum of its ledger entries', async () => {
  const users = await database
    .selectFrom('users')
    .leftJoin('ledgerEntries', 'userId', 'users.id')
    .select(({ fn }) => ['coinBalance', fn.sum('delta').as('ledgerSum')])
    .groupBy('users.id')
    .execute()
  expect(users.map(({ ledgerSum }) => Number(ledgerSum))).toEqual(
    users.map(({ coinBalance }) => coinBalance),
  )
})

test("Sam's latest order holds a sold-out item", async () => {
  const order = await database
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', (await getUser(MEMBER_LOGINS.sam)).id)
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow()
  expect(order).toMatchObject({
    totalCents: 1342,
    lines: [{ name: 'Ube Matcha' }, { name: 'Fudge Brownie' }],
  })
})

test.each(Object.values(STAFF_LOGINS))(
  'the $role can sign in',
  async ({ email, password }) => {
    const response = await guest.post('/staff/session', { email, password })
    expect(response.headers['set-cookie']).toBeDefined()
  },
)

test('a seed that fails leaves the database empty', async () => {
  vi.spyOn(emptyServer.payments, 'saveCard').mockResolvedValue({
    status: 'unknown',
  })
  await expect(seedDemoCafe(emptyServer.context)).rejects.toThrow('saveCard')
  expect((await emptyServer.guest.get('/locations')).body).toEqual([])
})
