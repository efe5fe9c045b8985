import { getButton, getVisibleText, openTab } from '../support/app-actions'
import { markSoldOut, updateLocation } from '../support/catalog-edits'
import { expect, test } from '../support/fixtures'
import {
  confirmLocationSheet,
  getAddButton,
  getMenuRow,
  getSearchField,
  openLocationSheet,
} from '../support/menu-actions'

const CLOSED_TITLE = "This cafe isn't taking orders right now"

function getSelectedTab(page, name) {
  return page.getByRole('tab', { name, selected: true })
}

test('a fresh install has a filled bag after two taps', async ({
  page,
  openApp,
}) => {
  await openApp()
  await openTab(page, 'Menu')
  await getAddButton(page, 'Matcha Latte').click()

  await expect(getButton(page, 'Bag, 1 item')).toBeVisible()
  await expect(getAddButton(page, 'Matcha Latte')).toHaveText('1')
})

test('category tabs jump to their section and follow the scroll', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await openTab(page, 'Pantry')
  await expect(getMenuRow(page, 'Matcha Tin')).toBeInViewport({ ratio: 1 })
  await expect(getSelectedTab(page, 'Pantry')).toBeInViewport()

  await getMenuRow(page, 'Matcha Tin').hover()
  await page.mouse.wheel(0, -10_000)
  await expect(getSelectedTab(page, 'Matcha')).toBeInViewport()
})

test('the scroll position survives a visit to an item', async ({
  page,
  openApp,
}) => {
  await openApp('/menu?category=Desserts')
  await expect(getMenuRow(page, 'Crème Brûlée')).toBeInViewport({ ratio: 1 })
  // Playwright's click() recentres a row that the animated jump still moves.
  await getMenuRow(page, 'Basque Cheesecake').dispatchEvent('click')
  await getButton(page, 'Back').click()

  await expect(getMenuRow(page, 'Basque Cheesecake')).toBeInViewport()
  await expect(getSelectedTab(page, 'Desserts')).toBeVisible()
})

test('a search survives a visit to an item, and becomes recent', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await getSearchField(page).fill('brulee creme')
  await expect(getVisibleText(page, '1 result')).toBeVisible()
  await getMenuRow(page, 'Crème Brûlée').click()
  await getButton(page, 'Back').click()
  await expect(getSearchField(page)).toHaveValue('brulee creme')

  await page.reload()
  await getSearchField(page).click()
  await getButton(page, 'brulee creme').click()
  await expect(getMenuRow(page, 'Crème Brûlée')).toBeInViewport()
})

test('a misspelt search offers the near spelling', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await getSearchField(page).fill('capucino')
  await expect(getVisibleText(page, 'No items match')).toBeVisible()

  await getButton(page, 'cappuccino').click()
  await expect(getMenuRow(page, 'Cappuccino')).toBeInViewport()
})

test('a search for a category offers a jump to it', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await getSearchField(page).fill('savoury')
  await getButton(page, 'Go to Savoury').click()

  await expect(getMenuRow(page, 'Cheese Toastie')).toBeInViewport()
  await expect(getSelectedTab(page, 'Savoury')).toBeInViewport()
})

test('dietary filters combine', async ({ page, openApp }) => {
  await openApp('/menu')
  await getButton(page, 'Dietary filters').click()
  await page.getByRole('checkbox', { name: 'Vegan' }).click()
  await page.getByRole('checkbox', { name: 'Caffeine-free' }).click()
  await getButton(page, 'Show 5 items').click()

  const categories = page.getByRole('tablist', { name: 'Categories' })
  await expect(categories.getByRole('tab')).toHaveText(['Mojitos', 'Savoury'])
})

test('a row that sells out says so and loses its plus', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp('/menu')
  await expect(getAddButton(page, 'Matcha Latte')).toBeVisible()
  await markSoldOut(cafe, 'Matcha Latte')

  await expect(getMenuRow(page, 'Matcha Latte')).toContainText('Sold out')
  await expect(getAddButton(page, 'Matcha Latte')).toBeHidden()
})

test('a closed cafe stays browsable and says when it opens', async ({
  page,
  openApp,
  cafe,
}) => {
  const mondayEvening = '2027-01-11T20:00:00-05:00'
  await cafe.devConsole.put('/clock', {
    now: new Date(mondayEvening).toISOString(),
  })
  await openApp('/menu')
  await openLocationSheet(page)
  await confirmLocationSheet(page, { location: 'Canal Yard' })

  await expect(getVisibleText(page, CLOSED_TITLE)).toBeVisible()
  await expect(getVisibleText(page, 'It opens tomorrow at 7 AM.')).toBeVisible()
  await expect(getAddButton(page, 'Matcha Latte')).toBeEnabled()
})

test('a paused cafe blocks Checkout', async ({ page, openApp, cafe }) => {
  await openApp('/menu')
  await getAddButton(page, 'Matcha Latte').click()
  await getButton(page, 'Bag, 1 item').click()
  await updateLocation(cafe, { accepting: false })

  await expect(getVisibleText(page, CLOSED_TITLE)).toBeVisible()
  await expect(getButton(page, /^Checkout/)).toBeDisabled()
})
