import { expect, test } from 'vitest'

import { getNames, startCatalogServer } from './catalog-fixture'

const { owner, buildItem, createItem, fetchMenu, findMenuItem } =
  await startCatalogServer()

function renameCategory({ categoryId }, name, version?) {
  return owner.put(`/staff/categories/${categoryId}`, { name, version })
}

test('an empty category is shown to staff only', async () => {
  await owner.post('/staff/categories', { name: 'Seasonal' })
  expect(getNames((await owner.get('/staff/menu')).body.categories)).toContain(
    'Seasonal',
  )
  expect((await fetchMenu()).categories).not.toContain('Seasonal')
})

test('a renamed category keeps its items', async () => {
  const item = await createItem({ category: 'pastries' })
  await renameCategory(item, 'Pastries')
  expect((await findMenuItem(item)).category).toBe('Pastries')
})

test("another category's name is refused", async () => {
  await createItem({ category: 'Coffee' })
  expect(await renameCategory(await createItem(), 'COFFEE')).toMatchObject({
    status: 409,
    body: { message: 'There is already a category called Coffee.' },
  })
})

test('items added at once share one new category', async () => {
  const items = await Promise.all(
    [1, 2, 3].map(() => createItem({ category: 'Tea' })),
  )
  expect(new Set(items.map(({ categoryId }) => categoryId)).size).toBe(1)
})

test('a rename from a stale form is refused', async () => {
  const item = await createItem()
  await renameCategory(item, 'Bakes', 1)
  expect((await renameCategory(item, 'Bread', 1)).body.code).toBe(
    'staleVersion',
  )
})

test('an item form opened before a rename cannot recreate the old name', async () => {
  const item = await createItem({ category: 'Sweets' })
  await renameCategory(item, 'Desserts')
  expect((await owner.patch(`/staff/items/${item.id}`, item)).body.code).toBe(
    'staleVersion',
  )
})

test('an archived category takes no new item', async () => {
  const { category, categoryId } = await createItem()
  await owner.delete(`/staff/categories/${categoryId}`)
  expect(
    (await owner.post('/staff/items', buildItem({ category }))).body.code,
  ).toBe('categoryArchived')
})
