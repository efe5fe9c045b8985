import { getButton, getVisibleText, openBag } from '../support/app-actions'
import { getPayButton } from '../support/checkout-actions'
import { expect, test } from '../support/fixtures'
import {
  addItemFromMenu,
  confirmLocationSheet,
  getBagLine,
  getValueRow,
  openLocationSheet,
} from '../support/menu-actions'
import { signInThroughScreen } from '../support/sign-in-actions'

test('a guest with two lines and table 7 signs in, and Checkout opens with the bag unchanged', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await openLocationSheet(page)
  await confirmLocationSheet(page, { mode: 'Dine in', table: '7' })
  await addItemFromMenu(page, 'Latte')
  await addItemFromMenu(page, 'Tiramisu')
  await openBag(page)

  await getButton(page, 'Checkout').click()
  await signInThroughScreen(page, '(202) 555-0123')

  await expect(getPayButton(page)).toBeVisible()
  await expect(getVisibleText(page, 'Dine in · Table 7')).toBeVisible()
  await expect(getValueRow(page, 'Subtotal', '$10.80')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getBagLine(page, 'Latte')).toBeVisible()
  await expect(getBagLine(page, 'Tiramisu')).toBeVisible()
})
