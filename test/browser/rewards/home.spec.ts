import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getButton, getVisibleText, openTab } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getMenuRow, getSearchField } from '../support/menu-actions'
import { advanceOrderToReady } from '../support/order-actions'
import {
  createOverdrawnMember,
  getBalance,
  getRewardCard,
  getTierBadge,
} from '../support/reward-actions'
import { signInThroughScreen } from '../support/sign-in-actions'

test('Start order opens the menu', async ({ page, openApp }) => {
  await openApp('/')

  await getButton(page, 'Start order').click()

  await expect(getSearchField(page)).toBeVisible()
})

test('a category on Home opens the menu at that category', async ({
  page,
  openApp,
}) => {
  await openApp('/')

  await getButton(page, /^Desserts · /).click()

  await expect(getMenuRow(page, 'Basque Cheesecake')).toBeInViewport()
})

test('a guest who signs in from Rewards returns there', async ({
  page,
  openApp,
}) => {
  await openApp('/rewards')

  await getButton(page, 'Sign in').click()
  await signInThroughScreen(page, MEMBER_LOGINS.sam.phone)

  await expect(
    getVisibleText(page, '1,640 lifetime · 1,360 to Gold Spoon'),
  ).toBeVisible()
})

test('the distance to a free drink leads to Rewards', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/', await cafe.createMember({ coinBalance: 60 }))

  await getVisibleText(page, '40 coins to a free drink').click()

  await expect(getRewardCard(page, 'drink')).toContainText('40 coins to go')
})

test('a tier reached on another tab is celebrated on Home, once', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ lifetimeCoins: 990 })
  await openApp('/', member)
  await expect(getTierBadge(page, 'Sprout')).toBeVisible()
  await openTab(page, 'Rewards')
  await advanceOrderToReady(
    cafe,
    await cafe.placeOrder(member, [{ name: 'Latte' }]),
  )
  await expect(getTierBadge(page, 'Whisk')).toBeVisible()

  await openTab(page, 'Home')
  await expect(getVisibleText(page, "You've reached Whisk")).toBeVisible()

  await page.reload()
  await expect(getBalance(page, 48)).toBeVisible()
  await expect(getVisibleText(page, "You've reached Whisk")).toBeHidden()
})

test('a negative balance is explained, and counts toward the distance', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/', await createOverdrawnMember(cafe))

  await expect(getBalance(page, '−100')).toBeVisible()
  await expect(
    getVisibleText(page, 'A refunded order took back coins'),
  ).toBeVisible()
  await expect(getVisibleText(page, '200 coins to a free drink')).toBeVisible()
})
