import { getButton } from '../support/app-actions'
import { setDrinkRewardCost } from '../support/catalog-edits'
import { getHeading, payWithNewCard } from '../support/checkout-actions'
import { createBagLine, seedBag } from '../support/checkout-fixtures'
import { expect, test } from '../support/fixtures'
import { getBagLine, getValueRow } from '../support/menu-actions'

test.beforeEach(async ({ page, openApp, cafe }) => {
  await seedBag(page, { lines: [createBagLine(await cafe.findItem('Latte'))] })
  await openApp('/bag', await cafe.createMember({ coinBalance: 120 }))
})

test('coins free one unit of a line of three', async ({ page }) => {
  await getButton(page, 'More Latte').click()
  await getButton(page, 'More Latte').click()
  await getButton(page, 'Use 100 coins').click()

  await expect(getBagLine(page, 'Latte')).toContainText(['$9.60', '$0.00'])
  await expect(getButton(page, 'Use 100 coins')).toBeHidden()
})

test('an edited reward line stays a reward and charges its extras', async ({
  page,
}) => {
  await getButton(page, 'Use 100 coins').click()
  await getButton(page, 'Edit').click()
  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await getButton(page, 'Update bag · $0.70').click()

  await expect(getBagLine(page, 'Latte')).toContainText('Reward')
  await expect(getValueRow(page, 'Subtotal', '$0.70')).toBeVisible()
})

test('a reward line is swapped for another item', async ({ page }) => {
  await getButton(page, 'Use 100 coins').click()
  await getButton(page, 'Swap').click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Strawberry Matcha' })
    .first()
    .click()

  await expect(getBagLine(page, 'Strawberry Matcha')).toContainText('Reward')
  await expect(getBagLine(page, 'Latte')).toBeHidden()
})

test('a reward that is no longer covered offers to pay instead', async ({
  page,
  cafe,
}) => {
  await getButton(page, 'Use 100 coins').click()
  await setDrinkRewardCost(cafe, 200)
  await expect(getBagLine(page, 'Latte')).toContainText(
    'Your coins no longer cover this reward',
  )
  await expect(getButton(page, /^Checkout/)).toBeDisabled()

  await getButton(page, 'Pay instead').click()
  await expect(getValueRow(page, 'Subtotal', '$4.80')).toBeVisible()
  await expect(getButton(page, 'Checkout')).toBeEnabled()
})

test('a reward in a pending payment is not shown as uncovered', async ({
  page,
  cafe,
}) => {
  cafe.standIns.payments.charge = () => Promise.resolve({ status: 'unknown' })
  await getButton(page, 'More Latte').click()
  await getButton(page, 'Use 100 coins').click()
  await getButton(page, 'Checkout').click()
  await payWithNewCard(page)
  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await page.goto('/bag')

  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await expect(getButton(page, 'Pay instead')).toBeHidden()
})
