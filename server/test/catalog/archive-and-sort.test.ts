import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { getNames, startCatalogServer } from './catalog-fixture'

const { owner, createItem, createGroup, fetchMenu, findMenuItem } =
  await startCatalogServer()

function setSortOrder(collection, ids) {
  return owner.put(`/staff/${collection}/sort-order`, { ids })
}

describe.each([
  ['an item', (item) => `/staff/items/${item.id}`],
  ['its category', (item) => `/staff/categories/${item.categoryId}`],
])('archiving %s', (_subject, getPath) => {
  test('removes every trace of the item from the menu', async () => {
    const item = await createItem()
    await owner.delete(getPath(item))
    const menuJson = JSON.stringify(await fetchMenu())
    expect(menuJson).not.toContain(item.id)
    expect(menuJson).not.toContain(item.category)
  })

  test('is undone by a restore', async () => {
    const item = await createItem()
    const previousMenu = await fetchMenu()
    await owner.delete(getPath(item))
    await owner.post(`${getPath(item)}/restore`)
    expect(await fetchMenu()).toEqual(previousMenu)
  })
})

test('an archived group leaves its items until it is restored', async () => {
  const group = await createGroup()
  const item = await createItem({ modifierGroupIds: [group.id] })
  await owner.delete(`/staff/modifier-groups/${group.id}`)
  expect((await findMenuItem(item)).modifierGroupIds).toEqual([])
  await owner.post(`/staff/modifier-groups/${group.id}/restore`)
  expect((await findMenuItem(item)).modifierGroupIds).toEqual([group.id])
})

test('archiving an unknown item is refused', async () => {
  expect((await owner.delete(`/staff/items/${randomUUID()}`)).status).toBe(404)
})

test('listed items exchange positions and the others stay', async () => {
  const latte = await createItem({ category: 'Coffee', name: 'Latte' })
  await createItem({ category: 'Coffee', name: 'Mocha' })
  const cortado = await createItem({ category: 'Coffee', name: 'Cortado' })
  await setSortOrder('items', [cortado.id, latte.id])
  const items = (await fetchMenu()).items.filter(
    ({ category }) => category === 'Coffee',
  )
  expect(getNames(items)).toEqual(['Cortado', 'Mocha', 'Latte'])
})

test('the menu follows the order of categories', async () => {
  const tea = await createItem({ category: 'Tea' })
  const cake = await createItem({ category: 'Cake' })
  await setSortOrder('categories', [cake.categoryId, tea.categoryId])
  expect((await fetchMenu()).categories.slice(-2)).toEqual(['Cake', 'Tea'])
})

test("an item's groups follow the order of groups", async () => {
  const milk = await createGroup()
  const size = await createGroup({ name: 'Size' })
  const item = await createItem({ modifierGroupIds: [milk.id, size.id] })
  await setSortOrder('modifier-groups', [size.id, milk.id])
  expect((await findMenuItem(item)).modifierGroupIds).toEqual([
    size.id,
    milk.id,
  ])
})

test('a sort order with an unknown id is refused', async () => {
  const item = await createItem()
  expect((await setSortOrder('items', [randomUUID(), item.id])).status).toBe(
    404,
  )
})
