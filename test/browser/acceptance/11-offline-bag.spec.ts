import { getButton, openBag } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { addItemFromMenu, getBagLine } from '../support/menu-actions'

test('offline, Checkout is disabled and the bag survives a restart', async ({
  page,
  context,
  openApp,
  cafe,
}) => {
  await openApp('/menu')
  await addItemFromMenu(page, 'Latte')
  await addItemFromMenu(page, 'Tiramisu')
  await openBag(page)
  const checkoutButton = getButton(page, /^Checkout/)

  await context.setOffline(true)
  await expect(checkoutButton).toHaveText("You're offline")
  await expect(checkoutButton).toBeDisabled()

  // An offline browser cannot reload the app, so only the API is cut.
  await cafe.setFault('offline')
  await context.setOffline(false)
  await page.reload()

  await expect(getBagLine(page, 'Latte')).toBeVisible()
  await expect(getBagLine(page, 'Tiramisu')).toBeVisible()
  await expect(checkoutButton).toHaveText("You're offline")
  await expect(checkoutButton).toBeDisabled()
})
