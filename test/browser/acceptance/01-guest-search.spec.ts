import { getButton, getVisibleText, openTab } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getMenuRow, getSearchField } from '../support/menu-actions'

test('a guest finds matcha with "mat", under a sign-in prompt', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openTab(page, 'Menu')
  await getSearchField(page).pressSequentially('mat')

  await expect(getVisibleText(page, '9 results')).toBeVisible()
  await expect(getMenuRow(page, 'Matcha Latte')).toBeInViewport()
  await expect(getMenuRow(page, 'Matcha Crêpe Cake')).toBeInViewport()
  await expect(getButton(page, 'Sign in to earn')).toBeVisible()
})
