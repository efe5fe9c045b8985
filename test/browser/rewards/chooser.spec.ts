import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getButton, getVisibleText, openBag } from '../support/app-actions'
import { markSoldOut } from '../support/catalog-edits'
import { expect, test } from '../support/fixtures'
import { getBagLine } from '../support/menu-actions'
import { getChoiceTile, getRewardCard } from '../support/reward-actions'

let sam

test.beforeEach(async ({ page, cafe, openApp }) => {
  sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await openApp('/rewards', sam)
  await getRewardCard(page, 'drink').click()
  await expect(page.getByRole('tab', { name: 'Your usuals' })).toBeVisible()
})

test('a usual item keeps its last options and shows their price', async ({
  page,
}) => {
  await expect(getChoiceTile(page, 'Ube Matcha')).toContainText(
    'Oat milk +$0.70',
  )

  await getChoiceTile(page, 'Ube Matcha').click()

  await expect(getVisibleText(page, 'You pay $0.70 for extras')).toBeVisible()
})

test('a usual item whose milk is sold out opens with no milk chosen', async ({
  page,
  cafe,
}) => {
  await markSoldOut(cafe, 'Ube Matcha', 'Oat milk')
  await expect(getChoiceTile(page, 'Ube Matcha')).toContainText(
    'Choose your options',
  )

  await getChoiceTile(page, 'Ube Matcha').click()

  await expect(getButton(page, /^Choose milk/i)).toBeVisible()
})

test('a sold-out item cannot be chosen', async ({ page }) => {
  await page.getByLabel('Search drinks').fill('mango')

  await expect(getChoiceTile(page, 'Mango Matcha')).toContainText('Sold out')
  await expect(getChoiceTile(page, 'Mango Matcha')).toBeDisabled()
})

test('a search for a treat finds nothing among the drinks', async ({
  page,
}) => {
  await page.getByLabel('Search drinks').fill('tiramisu')

  await expect(getVisibleText(page, 'No items match')).toBeVisible()
})

test('a misspelt search offers the near spelling', async ({ page }) => {
  await page.getByLabel('Search drinks').pressSequentially('capucino')

  await getButton(page, /^cappuccino$/).click()

  await expect(getChoiceTile(page, 'Cappuccino')).toBeVisible()
})

test('the grid scrolls to its last item', async ({ page }) => {
  await getChoiceTile(page, 'Latte').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(getChoiceTile(page, 'Mango Matcha')).toBeInViewport({
      ratio: 0.99,
      timeout: 500,
    })
  }).toPass()
})

test('Customise charges only the extras, and closes the chooser', async ({
  page,
}) => {
  await getButton(page, 'Customise Latte').click()
  await page.getByRole('checkbox', { name: 'Extra shot' }).click()
  await getButton(page, 'Add to bag · $0.90').click()

  await openBag(page)
  await expect(getBagLine(page, 'Latte')).toContainText('Extra shot+$0.90')
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('Back from Customise returns to the chooser', async ({ page }) => {
  await getButton(page, 'Customise Latte').click()

  await getButton(page, 'Back').click()

  await getChoiceTile(page, 'Latte').click()
  await expect(getVisibleText(page, 'Latte is in your bag')).toBeVisible()
})

test('Back from Customise keeps the search', async ({ page }) => {
  await page.getByLabel('Search drinks').fill('mojito')
  await expect(getChoiceTile(page, 'Latte')).toBeHidden()
  await getButton(page, 'Customise Classic Mojito').click()
  await expect(page.getByRole('dialog')).toBeHidden()

  await getButton(page, 'Back').click()

  await expect(page.getByLabel('Search drinks')).toHaveValue('mojito')
})

test('Undo scrolls back to the chosen item', async ({ page }) => {
  await page.getByRole('tab', { name: 'Coffee' }).click()
  await getChoiceTile(page, 'Cold Brew').click()

  await getButton(page, 'Undo').click()

  await expect(getChoiceTile(page, 'Cold Brew')).toBeInViewport({ ratio: 0.99 })
})

test('the open chooser says so when the balance stops covering it', async ({
  page,
  cafe,
}) => {
  await cafe.owner.post(`/staff/members/${sam.id}/adjustments`, {
    delta: -50,
    reason: 'Correction',
  })

  await expect(page.getByRole('dialog')).toContainText('30 coins to go')
  await expect(getChoiceTile(page, 'Latte')).toBeHidden()
})
