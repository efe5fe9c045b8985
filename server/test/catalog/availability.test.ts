import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { startCatalogServer } from './catalog-fixture'

const server = await startCatalogServer()
const { owner, barista, alder, canal, createItem, createGroup, findMenuItem } =
  server

function setAvailable(collection, { id }, available) {
  return barista.put(`/staff/locations/${alder.id}/${collection}/${id}`, {
    available,
  })
}

async function listOptionStates(group, location) {
  const { modifierGroups } = await server.fetchMenu(location)
  return modifierGroups
    .find(({ id }) => id === group.id)
    .options.map(({ available }) => available)
}

test('an item is sold out at one location only', async () => {
  const item = await createItem()
  await setAvailable('items', item, false)
  expect((await findMenuItem(item, alder)).available).toBe(false)
  expect((await findMenuItem(item, canal)).available).toBe(true)
})

test('a sold-out item can be put back', async () => {
  const item = await createItem()
  await setAvailable('items', item, false)
  await setAvailable('items', item, true)
  expect((await findMenuItem(item)).available).toBe(true)
})

test('an option is sold out at one location only', async () => {
  const group = await createGroup()
  await setAvailable('options', group.options[1], false)
  expect(await listOptionStates(group, alder)).toEqual([true, false])
  expect(await listOptionStates(group, canal)).toEqual([true, true])
})

test('an option marked sold out twice is put back by one request', async () => {
  const group = await createGroup()
  for (const available of [false, false, true]) {
    expect(
      (await setAvailable('options', group.options[1], available)).status,
    ).toBe(200)
  }
  expect(await listOptionStates(group, alder)).toEqual([true, true])
})

test.each([
  { required: true, expected: false },
  { required: false, expected: true },
])(
  'with no option left in a group with required=$required, available is $expected',
  async ({ required, expected }) => {
    const group = await createGroup({ required })
    const item = await createItem({ modifierGroupIds: [group.id] })
    for (const option of group.options)
      await setAvailable('options', option, false)
    expect((await findMenuItem(item)).available).toBe(expected)
  },
)

test('saving a form opened before the item sold out keeps it sold out', async () => {
  const item = await createItem()
  await setAvailable('items', item, false)
  await owner.patch(`/staff/items/${item.id}`, { ...item, name: 'Flat White' })
  expect(await findMenuItem(item)).toMatchObject({
    name: 'Flat White',
    available: false,
  })
})

test('an item that the location does not serve is refused', async () => {
  const item = await createItem({ locationIds: [canal.id] })
  expect((await setAvailable('items', item, true)).status).toBe(404)
})

test('an unknown option is refused', async () => {
  expect(
    (await setAvailable('options', { id: randomUUID() }, false)).status,
  ).toBe(404)
})
