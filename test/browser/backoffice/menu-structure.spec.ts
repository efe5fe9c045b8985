import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  fillFields,
  getField,
  getGroup,
  openForm,
  saveForm,
} from '../support/form-actions'

test('the owner adds an optional group', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('owner', 'menu/options')
  const form = await openForm(page, 'Add option group')
  await fillFields(form, { 'Group name': 'Toppings', 'Option name': 'Cocoa' })
  await getButton(form, 'Add option').click()
  const option = getGroup(form, 'Option 2')
  await fillFields(option, {
    'Option name': 'Praline',
    'Extra charge': '+$0,80',
  })
  await option.getByText('No allergens listed').click()
  await getField(option, 'Tree nuts').check()
  await getField(form, 'Customers choose').selectOption('Up to 2 (optional)')
  await saveForm(form)

  const { body: menu } = await cafe.owner.get('/staff/menu')
  expect(menu.modifierGroups.at(-1)).toMatchObject({
    name: 'Toppings',
    required: false,
    maxSelect: 2,
    options: [
      { name: 'Cocoa', priceDeltaCents: 0, allergens: [] },
      { name: 'Praline', priceDeltaCents: 80, allergens: ['treeNuts'] },
    ],
  })
})

test('options keep their ids and allergens when others move or go', async ({
  cafe,
  openBackOffice,
}) => {
  const findMilks = async () => (await cafe.findItem('Latte')).groups[0].options
  const [whole, oat, , soy] = await findMilks()
  const page = await openBackOffice('owner', 'menu/options')
  const form = await openForm(page, 'Edit Milk')
  await getButton(getGroup(form, 'Option 2'), 'Move up').click()
  await getButton(getGroup(form, 'Option 3'), 'Remove option').click()
  await saveForm(form)

  expect(await findMilks()).toEqual([oat, whole, soy])
})

test('the owner moves an item within its category', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'menu')
  await getButton(page, 'Move Matcha Tin down').click()

  await expect(
    page.getByRole('region', { name: 'Pantry' }).getByRole('listitem'),
  ).toHaveText([/House Beans/, /Matcha Tin/])
})

test('the owner moves a category', async ({ openBackOffice }) => {
  const page = await openBackOffice('owner', 'menu/categories')
  await getButton(page, 'Move Coffee up').click()

  await expect(
    page.getByRole('main').getByRole('listitem').first(),
  ).toContainText('Coffee')
})

test('the owner renames a category', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('owner', 'menu/categories')
  const form = await openForm(page, 'Edit Coffee')
  await fillFields(form, { Name: 'Espresso bar' })
  await saveForm(form)

  expect((await cafe.findItem('Latte')).category).toBe('Espresso bar')
})

test('an archived item is off the menu until it is restored', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'menu')
  await getButton(await openForm(page, 'Edit Latte'), 'Archive').click()
  await getButton(
    page.getByRole('dialog', { name: 'Archive Latte?' }),
    'Archive',
  ).click()
  await getButton(page, 'Archived').click()
  expect(await cafe.findItem('Latte')).toBeUndefined()

  await getButton(page, 'Restore Latte').click()
  await expect(page.getByText('Nothing is archived')).toBeVisible()
  expect(await cafe.findItem('Latte')).toBeDefined()
})

test("the owner changes a reward's cost", async ({ openBackOffice }) => {
  const page = await openBackOffice('owner', 'menu/rewards')
  const card = page.getByRole('region', { name: 'Free drink' })
  await getButton(card, 'Change cost').click()
  await fillFields(page, { Coins: '1,000' })
  await saveForm(page.getByRole('dialog'))

  await expect(card).toContainText('$100.00 of spending earns this')
})
