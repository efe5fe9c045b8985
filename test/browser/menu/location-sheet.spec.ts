import { getVisibleText } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  confirmLocationSheet,
  getMenuRow,
  openLocationSheet,
} from '../support/menu-actions'

test('a sheet opened before the first load selects the default location', async ({
  page,
  openApp,
}) => {
  const sheet = page.getByRole('dialog')
  await page.route('**/locations', async (route) => {
    await sheet.waitFor()
    await route.continue()
  })
  await openApp('/menu')

  await openLocationSheet(page)

  await expect(sheet.getByRole('radio', { name: 'Alder Street' })).toBeChecked()
})

test('choosing Dine in focuses the table number', async ({ page, openApp }) => {
  await openApp('/menu')
  await openLocationSheet(page)

  await page.getByRole('radio', { name: 'Dine in' }).click()

  await expect(page.getByLabel('Table number', { exact: true })).toBeFocused()
})

test('an offline switch to an uncached menu shows an error until reconnection', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp('/menu')
  await getMenuRow(page, 'Matcha Latte').waitFor()
  await openLocationSheet(page)
  const error = getVisibleText(page, "The Canal Yard menu didn't load")
  await cafe.setFault('offline')
  await confirmLocationSheet(page, { location: 'Canal Yard' })
  await expect(error).toBeVisible()

  await cafe.setFault('none')

  await expect(error).toBeHidden()
})
