import { randomUUID } from 'node:crypto'

import { describe, expect, test } from 'vitest'

import { getNames, startCatalogServer } from './catalog-fixture'

const server = await startCatalogServer()
const { owner, canal, buildItem, createItem, fetchMenu, findMenuItem } = server

const patchItem = ({ id }, update) => owner.patch(`/staff/items/${id}`, update)

describe('adding an item', () => {
  test('answers with the item', async () => {
    const input = buildItem()
    expect(await owner.post('/staff/items', input)).toMatchObject({
      status: 201,
      body: { ...input, available: true, imageUrl: null, allergens: [] },
    })
  })

  test('creates an unknown category at the end of the menu', async () => {
    await createItem({ category: 'Specials' })
    expect((await fetchMenu()).categories.at(-1)).toBe('Specials')
  })

  test('matches a category whatever its case, accents and padding', async () => {
    await createItem({ category: 'Crêpes' })
    expect((await createItem({ category: ' crepes ' })).category).toBe('Crêpes')
  })

  test('stores markup and emoji as text', async () => {
    const name = `<b>O'Malley's</b> "🥜"`
    expect((await findMenuItem(await createItem({ name }))).name).toBe(name)
  })

  test.each([
    [{ name: '  ' }, 'A name is required.'],
    [{ name: 'a\0b' }, "a character that we can't save"],
    [{ description: 'x'.repeat(301) }, 'up to 300 characters'],
    [{ priceCents: -1 }, 'Enter a price'],
    [{ priceCents: 4.5 }, 'Enter a price'],
    [{ priceCents: 100_001 }, 'to $1,000.00'],
    [{ allergens: ['milk', 'milk'] }, 'only once'],
    [{ rewardClass: 'meal' }, 'reward class'],
  ])('refuses invalid input %#', async (fields, expectedText) => {
    expect(await owner.post('/staff/items', buildItem(fields))).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    })
  })

  test.each([
    ['location', { locationIds: [randomUUID()] }],
    ['option group', { modifierGroupIds: [randomUUID()] }],
    ['photo', { pictureId: randomUUID() }],
  ])('with an unknown %s saves nothing', async (label, fields) => {
    const input = buildItem(fields)
    const response = await owner.post('/staff/items', input)
    expect(response.body.message).toBe(`We couldn't find that ${label}.`)
    const { categories } = (await owner.get('/staff/menu')).body
    expect(getNames(categories)).not.toContain(input.category)
  })
})

describe('editing an item', () => {
  test('changes only the fields that were sent', async () => {
    const group = await server.createGroup()
    const item = await createItem({
      allergens: ['soy'],
      diets: ['vegan'],
      modifierGroupIds: [group.id],
    })
    const previousItem = await findMenuItem(item)
    await patchItem(item, { priceCents: 500 })
    expect(await findMenuItem(item)).toEqual({
      ...previousItem,
      priceCents: 500,
    })
  })

  test('can take it off one location', async () => {
    const item = await createItem()
    await patchItem(item, { locationIds: [canal.id] })
    expect(await findMenuItem(item)).toBeUndefined()
    expect(await findMenuItem(item, canal)).toBeDefined()
  })

  test('logs price changes only', async () => {
    const item = await createItem()
    await patchItem(item, { description: 'Silky', priceCents: 450 })
    await patchItem(item, { priceCents: 500 })
    expect(await server.listAuditSummaries(item)).toEqual([
      'Added Latte at $4.50',
      'Changed the price of Latte from $4.50 to $5.00',
    ])
  })

  test('from a stale form is refused', async () => {
    const item = await createItem()
    await patchItem(item, { priceCents: 500 })
    expect(
      await patchItem(item, { priceCents: 475, version: item.version }),
    ).toMatchObject({
      status: 409,
      body: { code: 'staleVersion' },
    })
    expect((await findMenuItem(item)).priceCents).toBe(500)
  })

  test('from two forms at once saves exactly one', async () => {
    const item = await createItem()
    const responses = await Promise.all(
      [500, 600].map((priceCents) =>
        patchItem(item, { priceCents, version: item.version }),
      ),
    )
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
  })

  test('that does not exist is refused', async () => {
    expect((await patchItem({ id: randomUUID() }, {})).status).toBe(404)
  })
})
