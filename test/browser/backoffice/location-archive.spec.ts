import { getButton } from '../support/app-actions'
import { archiveLocation } from '../support/catalog-edits'
import { expect, test } from '../support/fixtures'
import { openForm } from '../support/form-actions'

async function confirmArchive(page, locationName) {
  await getButton(
    await openForm(page, `Edit ${locationName}`),
    'Archive',
  ).click()
  const dialog = page.getByRole('dialog', { name: `Archive ${locationName}?` })
  await getButton(dialog, 'Archive').click()
}

test('the owner archives a location', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('owner', 'locations')
  await confirmArchive(page, 'Canal Yard')

  await expect(page.getByRole('region', { name: 'Archived' })).toContainText(
    'Canal Yard',
  )
  expect(await cafe.findLocation('Canal Yard')).toBeUndefined()
})

test('the owner restores a location', async ({ cafe, openBackOffice }) => {
  await archiveLocation(cafe, 'Canal Yard')
  const page = await openBackOffice('owner', 'locations')
  await getButton(page, 'Restore Canal Yard').click()

  await expect(getButton(page, 'Edit Canal Yard')).toBeVisible()
  expect(await cafe.findItem('House Beans', 'Canal Yard')).toBeDefined()
})

test('a location with an order in progress says what to do first', async ({
  cafe,
  openBackOffice,
}) => {
  await cafe.placeOrder(await cafe.createMember(), [{ name: 'Latte' }])
  const page = await openBackOffice('owner', 'locations')
  await confirmArchive(page, 'Alder Street')

  await expect(page.getByRole('alert')).toContainText(
    'finish or cancel its orders',
  )
})

test("the sales chart keeps an archived location's sales", async ({
  cafe,
  openBackOffice,
}) => {
  await archiveLocation(cafe, 'Canal Yard')
  const page = await openBackOffice('owner', 'reports')

  await expect(
    page.getByRole('region', { name: 'Sales by day' }),
  ).toContainText('Canal Yard')
})
