import { expect, test } from 'vitest'

import { startCatalogServer } from './catalog-fixture'

const { guest, owner, alder, createItem, createGroup } =
  await startCatalogServer()
const item = await createItem()
const group = await createGroup()
const [reward] = (await guest.get('/rewards')).body
const locationPath = `/staff/locations/${alder.id}`

test.each([
  ['a pause', 'PATCH', locationPath, { accepting: false }],
  [
    'a sold-out item',
    'PUT',
    `${locationPath}/items/${item.id}`,
    { available: false },
  ],
  ['an item edit', 'PATCH', `/staff/items/${item.id}`, { priceCents: 500 }],
  ['a group edit', 'PUT', `/staff/modifier-groups/${group.id}`, group],
  ['a reward cost', 'PUT', `/staff/rewards/${reward.id}`, { costCoins: 90 }],
  ['a sort order', 'PUT', '/staff/items/sort-order', { ids: [item.id] }],
  ['an archived item', 'DELETE', `/staff/items/${item.id}`, undefined],
])('a connected guest is told of %s', async (_change, method, path, body) => {
  const connection = await guest.connectLive()
  await owner.request(method, path, body)
  await expect
    .poll(() => connection.messages)
    .toContainEqual({ type: 'catalog' })
  connection.close()
})
