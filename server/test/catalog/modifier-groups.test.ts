import { expect, test } from 'vitest'

import { getNames, MILK_GROUP, startCatalogServer } from './catalog-fixture'

const { owner, createGroup, fetchMenu, listAuditSummaries } =
  await startCatalogServer()

function putGroup(group, fields) {
  return owner.put(`/staff/modifier-groups/${group.id}`, {
    ...group,
    ...fields,
  })
}

async function findMenuGroup({ id }) {
  return (await fetchMenu()).modifierGroups.find((group) => group.id === id)
}

test('a new group is on the menu with its options in order', async () => {
  expect(await findMenuGroup(await createGroup())).toMatchObject(MILK_GROUP)
})

test('reordered and renamed options keep their ids', async () => {
  const group = await createGroup()
  const [wholeMilk, oatMilk] = group.options
  await putGroup(group, { options: [{ ...oatMilk, name: 'Oat' }, wholeMilk] })
  expect((await findMenuGroup(group)).options).toMatchObject([
    { id: oatMilk.id, name: 'Oat' },
    { id: wholeMilk.id, name: 'Whole milk' },
  ])
})

test('an omitted option is removed', async () => {
  const group = await createGroup()
  await putGroup(group, { options: [group.options[0]] })
  expect(getNames((await findMenuGroup(group)).options)).toEqual(['Whole milk'])
})

test("an option's price change is logged", async () => {
  const group = await createGroup()
  const oatMilk = { ...group.options[1], priceDeltaCents: 80 }
  await putGroup(group, { options: [oatMilk] })
  expect(await listAuditSummaries(oatMilk)).toContain(
    'Changed the price of Oat milk from $0.70 to $0.80',
  )
})

test("another group's option cannot be taken over", async () => {
  const { options } = await createGroup()
  expect((await putGroup(await createGroup(), { options })).status).toBe(404)
})

test('an option cannot be listed twice', async () => {
  const group = await createGroup()
  const response = await putGroup(group, {
    options: [group.options[0], group.options[0]],
  })
  expect(response.body.message).toBe('Each option can be listed only once.')
})

test('an edit from a stale form is refused', async () => {
  const group = await createGroup()
  await putGroup(group, { name: 'Milks' })
  expect((await putGroup(group, { name: 'Dairy' })).body.code).toBe(
    'staleVersion',
  )
})

test.each([
  [{ maxSelect: 2 }, 'A required group takes exactly one option.'],
  [{ required: false, maxSelect: 0 }, 'Enter a number from 1 to 30.'],
  [{ options: [] }, 'Add at least one option.'],
  [{ options: [{ name: 'No milk', priceDeltaCents: -20 }] }, 'Enter a price'],
])('%j is refused', async (fields, expectedText) => {
  expect(
    await owner.post('/staff/modifier-groups', { ...MILK_GROUP, ...fields }),
  ).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(expectedText) },
  })
})
