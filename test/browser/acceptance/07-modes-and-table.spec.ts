import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  confirmLocationSheet,
  openLocationSheet,
} from '../support/menu-actions'

test('a location offers only its own modes, and Dine in needs a table', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  const sheet = await openLocationSheet(page)
  const modes = sheet
    .getByRole('radiogroup', { name: 'How would you like it?' })
    .getByRole('radio')
  await expect(modes).toContainText(['Pickup', 'Dine in', 'Downstairs'])

  await sheet.getByRole('radio', { name: 'Canal Yard' }).click()
  await expect(modes).toHaveText([/Pickup/, /Dine in/])

  await sheet.getByRole('radio', { name: 'Dine in' }).click()
  await expect(getButton(sheet, 'Add your table to confirm')).toBeDisabled()

  await confirmLocationSheet(page, { table: '7' })
  await expect(getButton(page, /Canal Yard · Dine in · Table 7$/)).toBeVisible()
})
