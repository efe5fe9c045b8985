import { getButton, getVisibleText } from '../support/app-actions'
import {
  markSoldOut,
  updateItem,
  updateLocation,
} from '../support/catalog-edits'
import { createBagLine, seedBag } from '../support/checkout-fixtures'
import { expect, test } from '../support/fixtures'
import {
  confirmLocationSheet,
  getBagLine,
  getValueRow,
  openLocationSheet,
} from '../support/menu-actions'

test.beforeEach(async ({ page, openApp, cafe }) => {
  const entries = [await cafe.findItem('Latte'), await cafe.findItem('Usucha')]
  await seedBag(page, { lines: entries.map((entry) => createBagLine(entry)) })
  await openApp('/bag')
  await expect(getButton(page, 'Checkout')).toBeEnabled()
})

test('editing a line replaces it', async ({ page }) => {
  await getButton(page, 'More Latte').click()
  await getButton(getBagLine(page, 'Latte'), 'Edit').click()
  await page.getByRole('radio', { name: 'Soy milk' }).click()
  await getButton(page, 'Update bag · $10.60').click()

  await expect(getBagLine(page, 'Latte')).toContainText('Soy milk')
  await expect(getValueRow(page, 'Subtotal', '$15.10')).toBeVisible()
})

test('each of several removals can be undone', async ({ page }) => {
  await getButton(page, 'Remove Usucha').click()
  await getButton(page, 'Remove Latte').click()
  await expect(getVisibleText(page, 'Your bag is empty')).toBeVisible()

  await getButton(page, 'Undo removing Usucha').click()
  await getButton(page, 'Undo removing Latte').click()

  await expect(getBagLine(page, /^(Latte|Usucha)$/)).toContainText([
    'Latte',
    'Usucha',
  ])
})

test('on a short phone the subtotal scrolls with the lines', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 360 })
  await expect(getValueRow(page, 'Subtotal', '$9.30')).not.toBeInViewport()

  await getValueRow(page, 'Subtotal', '$9.30').scrollIntoViewIfNeeded()

  await expect(getValueRow(page, 'Subtotal', '$9.30')).toBeInViewport()
})

test('a swipe to the left removes a line', async ({ page }) => {
  await getBagLine(page, 'Latte').hover({ position: { x: 280, y: 15 } })
  const { y } = await getBagLine(page, 'Latte').boundingBox()
  await page.mouse.down()
  await page.mouse.move(60, y + 15, { steps: 8 })
  await page.mouse.up()

  await expect(getVisibleText(page, 'Removed Latte')).toBeVisible()
})

test('another location removes what it lacks and applies its tax', async ({
  page,
}) => {
  await openLocationSheet(page)
  await confirmLocationSheet(page, { location: 'Canal Yard' })

  const notice = page
    .getByRole('status')
    .filter({ hasText: 'Removed from your bag' })
  await expect(notice).toContainText("Usucha isn't available at Canal Yard.")
  await expect(getBagLine(page, 'Usucha')).toBeHidden()
  await expect(getValueRow(page, 'Tax', '$0.43')).toBeVisible()
})

test('a line says when its price changes', async ({ page, cafe }) => {
  await updateItem(cafe, 'Latte', { priceCents: 500 })

  await expect(getBagLine(page, 'Latte')).toContainText(
    'Price changed from $4.80 to $5.00',
  )
  await expect(getValueRow(page, 'Subtotal', '$9.50')).toBeVisible()
})

test('a sold-out option blocks Checkout until it is chosen again', async ({
  page,
  cafe,
}) => {
  await markSoldOut(cafe, 'Latte', 'Whole milk')
  await expect(getBagLine(page, 'Latte')).toContainText(
    'Whole milk is sold out',
  )
  await expect(getButton(page, /^Checkout/)).toBeDisabled()

  await getButton(page, 'Choose again').click()
  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await getButton(page, /^Update bag/).click()
  await expect(getButton(page, 'Checkout')).toBeEnabled()
})

test('Checkout asks for a missing mode and table, then continues', async ({
  page,
  cafe,
}) => {
  await updateLocation(cafe, { name: 'Alder Loft', modes: ['dineIn'] })
  await expect(getButton(page, /Alder Loft/)).toBeVisible()
  await getButton(page, 'Checkout').click()
  await confirmLocationSheet(page, { table: '7' })

  await expect(page).toHaveURL(/\/sign-in\?next=Checkout$/)
})
