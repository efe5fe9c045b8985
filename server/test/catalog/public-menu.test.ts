import { randomUUID } from 'node:crypto'

import { menuSchema } from '@second-steep/domain/contracts/menu'
import { expect, test } from 'vitest'

import { startCatalogServer } from './catalog-fixture'

const { guest, owner, alder, canal, createItem, createGroup, fetchMenu } =
  await startCatalogServer()
const menuPath = `/menu?locationId=${alder.id}`

test('the menu holds the fields of its contract and no staff field', async () => {
  await createItem({ modifierGroupIds: [(await createGroup()).id] })
  const menu = await fetchMenu()
  expect(menu).toEqual(menuSchema.parse(menu))
})

test("another location's item is listed only by its id", async () => {
  const item = await createItem({ locationIds: [canal.id] })
  const menu = await fetchMenu()
  expect(menu.otherLocationItemIds).toContain(item.id)
  expect(menu.items.map(({ id }) => id)).not.toContain(item.id)
  expect(menu.categories).not.toContain(item.category)
})

test.each([
  ['as sent', (etag) => etag],
  ['without its W/ prefix', (etag) => etag.replace('W/', '')],
  ['in a list', (etag) => `"other", ${etag}`],
])('a matching ETag %s is answered with 304', async (_form, formatHeader) => {
  const { etag } = (await guest.get(menuPath)).headers
  expect(
    await guest.get(menuPath, { 'if-none-match': formatHeader(etag) }),
  ).toMatchObject({
    status: 304,
    headers: { etag },
    body: undefined,
  })
})

test('an edit makes the previous ETag stop matching', async () => {
  const item = await createItem()
  const { etag } = (await guest.get(menuPath)).headers
  await owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
  expect((await guest.get(menuPath, { 'if-none-match': etag })).status).toBe(
    200,
  )
})

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['identity', undefined],
  ['gzip;q=0', undefined],
])(
  'Accept-Encoding "%s" gets the encoding %s',
  async (header, expectedEncoding) => {
    const { headers, body } = await guest.get(menuPath, {
      'accept-encoding': header,
    })
    expect(headers['content-encoding']).toBe(expectedEncoding)
    expect(headers.vary).toBe('accept-encoding')
    expect(body).toEqual(await fetchMenu())
  },
)

test('a cache must revalidate the menu', async () => {
  expect((await guest.get(menuPath)).headers['cache-control']).toBe('no-cache')
})

test.each([
  ['a missing', '', 400],
  ['a malformed', '?locationId=alder', 400],
  ['an unknown', `?locationId=${randomUUID()}`, 404],
])('%s locationId is refused', async (_kind, query, expectedStatus) => {
  expect((await guest.get(`/menu${query}`)).status).toBe(expectedStatus)
})
