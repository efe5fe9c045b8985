import { expect, test, vi } from 'vitest'

import { createCatalogCache } from '../../src/catalog-cache/catalog-cache'
import { startCatalogServer } from './catalog-fixture'

const { database, owner, alder, createItem, findMenuItem } =
  await startCatalogServer()

function getPriceCents(snapshot, item) {
  return snapshot.locations.get(alder.id).menuIndex.get(item.id).priceCents
}

/** Holds back the result of the next query until `release` is called. */
function createPausablePlugin() {
  const plugin = {
    shouldPause: false,
    release: undefined,
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (plugin.shouldPause) {
        plugin.shouldPause = false
        await new Promise((resolve) => (plugin.release = resolve))
      }
      return result
    },
  }
  return plugin
}

test('an unchanged catalog is not loaded again', async () => {
  const cache = createCatalogCache(database)
  expect(await cache.getSnapshot()).toBe(await cache.getSnapshot())
})

test("another process's edit is in the next snapshot", async () => {
  const item = await createItem()
  const cache = createCatalogCache(database)
  await cache.getSnapshot()
  await owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
  expect(getPriceCents(await cache.getSnapshot(), item)).toBe(500)
})

test('a caller does not join a check that began before an edit', async () => {
  const item = await createItem()
  const plugin = createPausablePlugin()
  const cache = createCatalogCache(database.withPlugin(plugin))
  await cache.getSnapshot()
  plugin.shouldPause = true
  const earlierSnapshot = cache.getSnapshot()
  await expect.poll(() => plugin.release).toBeDefined()

  await owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
  const laterSnapshot = cache.getSnapshot()
  plugin.release()

  expect(getPriceCents(await earlierSnapshot, item)).toBe(450)
  expect(getPriceCents(await laterSnapshot, item)).toBe(500)
})

test('a failed load is not cached', async () => {
  const cache = createCatalogCache(database)
  vi.spyOn(database, 'transaction').mockReturnValueOnce({
    setIsolationLevel: () => ({
      execute: () => Promise.reject(new Error('Connection terminated')),
    }),
  })
  await expect(cache.getSnapshot()).rejects.toThrow('Connection terminated')
  expect((await cache.getSnapshot()).locations.size).toBe(2)
})

test('an edit made in SQL shows on the next request', async () => {
  const item = await createItem()
  await database
    .updateTable('menuItems')
    .set({ name: 'Flat White' })
    .where('id', '=', item.id)
    .execute()
  expect((await findMenuItem(item)).name).toBe('Flat White')
})
