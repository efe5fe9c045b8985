import { getButton } from '../browser/support/app-actions'
import { expect, test } from '../browser/support/fixtures'
import { captureBackOffice } from './capture'

const LONG_NAME =
  'Strawberry and Toasted Coconut Ceremonial Matcha with Brown Sugar Pearls and Sea Salt Foam'

test('menu sections', async ({ cafe, openBackOffice }) => {
  const { body: menu } = await cafe.owner.get('/staff/menu')
  await cafe.owner.patch(`/staff/items/${menu.items[3].id}`, {
    name: LONG_NAME,
  })
  await cafe.owner.patch(`/staff/items/${menu.items[4].id}`, {
    locationIds: [],
    pictureId: null,
  })
  await cafe.owner.delete(`/staff/items/${menu.items[9].id}`)
  await cafe.owner.delete(`/staff/categories/${menu.categories.at(-1).id}`)
  await cafe.owner.delete(
    `/staff/modifier-groups/${menu.modifierGroups.at(-1).id}`,
  )

  const page = await openBackOffice('owner', 'menu')
  await expect(getButton(page, 'Add item')).toBeVisible()
  for (const section of [
    'Items',
    'Options',
    'Categories',
    'Rewards',
    'Archived',
  ]) {
    await getButton(page, section).click()
    await captureBackOffice(page, `menu-${section.toLowerCase()}`)
  }
})

test('menu for a barista', async ({ openBackOffice }) => {
  const page = await openBackOffice('barista', 'menu')
  await expect(page.getByText('Ube Matcha')).toBeVisible()
  await captureBackOffice(page, 'menu-barista')
  await page.getByLabel('Search items').fill('croissant')
  await captureBackOffice(page, 'menu-no-match')
  await page.getByLabel('Search items').fill('caramel')
  await captureBackOffice(page, 'menu-search')
})

test('menu forms', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('owner', 'menu')
  await getButton(page, 'Add item').click()
  await getButton(page, 'Save item').click()
  await captureBackOffice(page, 'menu-item-form-errors')
  await getButton(page, 'Cancel').click()

  await getButton(page, 'Edit Ube Matcha').click()
  await captureBackOffice(page, 'menu-item-form')
  const { id } = await cafe.findItem('Ube Matcha')
  await cafe.owner.patch(`/staff/items/${id}`, { priceCents: 700 })
  await getButton(page, 'Save item').click()
  await captureBackOffice(page, 'menu-item-form-stale')
  await getButton(page, 'Cancel').click()

  await getButton(page, 'Options').click()
  await getButton(page, 'Edit Milk').click()
  await page.getByRole('dialog').getByText('Contains gluten').click()
  await captureBackOffice(page, 'menu-group-form')
  await getButton(page, 'Cancel').click()

  await getButton(page, 'Rewards').click()
  await getButton(page, 'Change cost').first().click()
  await captureBackOffice(page, 'menu-reward-form')
})

test('locations', async ({ cafe, openBackOffice }) => {
  const { id, hours } = await cafe.findLocation('Canal Yard')
  await cafe.owner.patch(`/staff/locations/${id}`, {
    hours: [
      ...hours.filter(({ day }) => day !== 1),
      { day: 3, open: '19:00', close: '01:00' },
    ],
  })
  const page = await openBackOffice('owner', 'locations')
  await expect(getButton(page, 'Edit Canal Yard')).toBeVisible()
  await captureBackOffice(page, 'locations')
  await getButton(page, 'Edit Canal Yard').click()
  await captureBackOffice(page, 'locations-form')

  await getButton(page, 'Archive').click()
  await captureBackOffice(page, 'locations-archive')
  await getButton(page, 'Archive').click()
  await expect(getButton(page, 'Restore Canal Yard')).toBeVisible()
  await captureBackOffice(page, 'locations-archived')

  await getButton(page, 'Edit Alder Street').click()
  await getButton(page, 'Archive').click()
  await getButton(page, 'Archive').click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureBackOffice(page, 'locations-archive-refused')
})

const EMPTY_RESPONSES = {
  menu: { categories: [], items: [], modifierGroups: [], rewards: [] },
  locations: [],
}

for (const [path, json] of Object.entries(EMPTY_RESPONSES)) {
  test(`${path} while loading, failed and empty`, async ({
    openBackOffice,
  }) => {
    const page = await openBackOffice('owner', path)
    const states = [
      [
        'loading',
        () => undefined,
        page.getByRole('main').getByLabel('Loading'),
      ],
      ['error', (route) => route.abort(), getButton(page, 'Try again')],
      [
        'empty',
        (route) => route.fulfill({ json }),
        page.getByText(/^No \w+ yet$/),
      ],
    ]
    for (const [state, handleRoute, content] of states) {
      await page.route(`**/staff/${path}`, handleRoute)
      await page.reload()
      await expect(content).toBeVisible()
      await captureBackOffice(page, `${path}-${state}`)
    }
  })
}
