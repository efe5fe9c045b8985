import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  fillFields,
  getField,
  getGroup,
  openForm,
  saveForm,
} from '../support/form-actions'

test('a tax rate is read as people type it', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'locations')
  for (const [text, taxRate] of [
    ['8.875 %', '0.08875'],
    ['7,25', '0.0725'],
  ]) {
    const form = await openForm(page, 'Edit Alder Street')
    await fillFields(form, { 'Tax rate': text })
    await saveForm(form)
    expect((await cafe.findLocation()).taxRate).toBe(taxRate)
  }
})

test('the owner closes a day and adds an overnight range', async ({
  cafe,
  openBackOffice,
}) => {
  const { hours } = await cafe.findLocation('Canal Yard')
  const page = await openBackOffice('owner', 'locations')
  const form = await openForm(page, 'Edit Canal Yard')
  await getButton(getGroup(form, 'Monday'), 'Remove hours').click()
  const friday = getGroup(form, 'Friday')
  await getButton(friday, 'Add hours').click()
  await getField(friday, 'Opens').last().fill('19:00')
  await getField(friday, 'Closes').last().fill('02:00')
  await expect(friday).toContainText('Next day')
  await saveForm(form)

  expect((await cafe.findLocation('Canal Yard')).hours).toEqual([
    ...hours.filter(({ day }) => day !== 1),
    { day: 5, open: '19:00', close: '02:00' },
  ])
})

test('each invalid field says what it needs', async ({ openBackOffice }) => {
  const page = await openBackOffice('owner', 'locations')
  const form = await openForm(page, 'Add location')
  await fillFields(form, { Phone: '12', 'Tax rate': '825' })
  await getField(form, 'Pickup').uncheck()
  await getField(getGroup(form, 'Sunday'), 'Closes').clear()
  await getButton(form, 'Save location').click()

  await expect(form.getByRole('alert')).toHaveText([
    'A name is required.',
    'An address is required.',
    /number/,
    /percentage below 100/,
    /at least one way to order/,
    /time such as/,
  ])
})

test("a new location can start with another's items", async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'locations')
  const form = await openForm(page, 'Add location')
  await fillFields(form, {
    Name: 'Mill Lane',
    Address: '2 Mill Lane',
    Phone: '518-555-0150',
    'Tax rate': '8',
  })
  await getField(form, 'Menu').selectOption('Same items as Canal Yard')
  await saveForm(form)

  expect(await cafe.findItem('House Beans', 'Mill Lane')).toBeDefined()
})

test('the owner pauses ordering from a location card', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'locations')
  const card = page.getByRole('region', { name: 'Alder Street' })
  await card.getByRole('switch', { name: 'Taking orders' }).click()

  await expect(card).toContainText('Ordering is paused')
})

test('a new device is asked once for its location', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('barista')
  await getButton(page, 'Canal Yard').click()
  await page.reload()

  await expect(page.getByRole('option', { selected: true })).toHaveText(
    'Canal Yard',
  )
  await expect(page.getByText('Where is this device?')).toBeHidden()
})
