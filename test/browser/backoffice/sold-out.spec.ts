import { getButton } from '../support/app-actions'
import { markSoldOut } from '../support/catalog-edits'
import { expect, test } from '../support/fixtures'

function getStockSwitch(page, name) {
  return page.getByRole('switch', { name: `${name} in stock`, exact: true })
}

test('one tap sells an item out at the selected location', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'menu')
  await page.getByLabel('Location').selectOption({ label: 'Canal Yard' })
  await getStockSwitch(page, 'Latte').click()

  await expect
    .poll(() => cafe.findItem('Latte', 'Canal Yard'))
    .toMatchObject({ available: false })
  expect((await cafe.findItem('Latte', 'Alder Street')).available).toBe(true)
})

test('an item says when it is sold out for lack of a required option', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'menu/options')
  await getStockSwitch(page, 'House matcha').click()
  await getStockSwitch(page, 'Ceremonial matcha').click()
  await getButton(page, 'Items').click()

  await expect(
    page.getByRole('listitem').filter({ hasText: 'Usucha' }),
  ).toContainText('no Matcha option is left')
})

test('a tap that cannot be saved is undone and reported', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'menu')
  await expect(getStockSwitch(page, 'Latte')).toBeChecked()
  await cafe.setFault('offline')
  await getStockSwitch(page, 'Latte').click()

  await expect(page.getByText("We can't reach the server")).toBeVisible()
  await expect(getStockSwitch(page, 'Latte')).toBeChecked()
})

test("another device's change shows without a reload", async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'menu')
  await expect(getStockSwitch(page, 'Mango Matcha')).not.toBeChecked()
  const otherPage = await openBackOffice('barista', 'menu')
  await getStockSwitch(otherPage, 'Mango Matcha').click()

  await expect(getStockSwitch(page, 'Mango Matcha')).toBeChecked()
})

test('the filter lists only sold-out items', async ({ openBackOffice }) => {
  const page = await openBackOffice('barista', 'menu')
  await page.getByRole('switch', { name: 'Only sold out' }).click()

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([
    /Mango Matcha/,
    /Fudge Brownie/,
  ])
})

test('search ignores accents and word order', async ({ openBackOffice }) => {
  const page = await openBackOffice('barista', 'menu')
  await page.getByLabel('Search items').fill(' brulee CREME')

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([
    /Crème Brûlée/,
  ])
})

test("a barista sees no editing controls, even at an owner's address", async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'menu/categories')

  await expect(getStockSwitch(page, 'Latte')).toBeVisible()
  await expect(page.getByRole('main').getByRole('button')).toHaveText([
    'Items',
    'Options',
  ])
})

test('search finds an option as well as items', async ({ openBackOffice }) => {
  const page = await openBackOffice('barista', 'menu')
  await page.getByLabel('Search items').fill('oat milk')

  await expect(getStockSwitch(page, 'Oat milk')).toBeChecked()
})

test('the filter lists a sold-out option', async ({ cafe, openBackOffice }) => {
  await markSoldOut(cafe, 'Latte', 'Oat milk')
  const page = await openBackOffice('barista', 'menu')
  await page.getByRole('switch', { name: 'Only sold out' }).click()

  await expect(getStockSwitch(page, 'Oat milk')).not.toBeChecked()
})
