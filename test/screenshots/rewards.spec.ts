import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton, getVisibleText } from '../browser/support/app-actions'
import {
  markRewardItemsSoldOut,
  moveRewardItems,
} from '../browser/support/catalog-edits'
import { expect, test } from '../browser/support/fixtures'
import {
  createOverdrawnMember,
  getBalance,
  getChoiceTile,
  getRewardCard,
  leaveChooser,
} from '../browser/support/reward-actions'
import { captureApp } from './capture'

test('Rewards for a guest', async ({ page, openApp }) => {
  await openApp('/rewards')
  await expect(getRewardCard(page, 'drink')).toBeVisible()
  await captureApp(page, 'rewards-guest')
})

test('Rewards and coin activity for a regular', async ({
  page,
  cafe,
  openApp,
}) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await cafe.placeOrder(sam, [{ name: 'Latte' }])
  await openApp('/rewards', sam)
  await expect(getBalance(page, 120)).toBeVisible()
  await captureApp(page, 'rewards')

  await getVisibleText(page, 'Bring a friend').scrollIntoViewIfNeeded()
  await captureApp(page, 'rewards-guide')

  await getButton(page, 'See all coin activity').click()
  await captureApp(page, 'activity')
})

test('the item chooser', async ({ page, cafe, openApp }) => {
  await openApp('/rewards', await cafe.signIn(MEMBER_LOGINS.sam.phone))
  await getRewardCard(page, 'drink').click()
  await expect(getChoiceTile(page, 'Ube Matcha')).toBeVisible()
  await captureApp(page, 'chooser')

  await page.getByLabel('Search drinks').fill('macha')
  await expect(getVisibleText(page, 'No items match')).toBeVisible()
  await captureApp(page, 'chooser-no-match')

  await page.getByLabel('Search drinks').fill('matcha pur')
  await expect(getChoiceTile(page, 'Mango Matcha')).toBeVisible()
  await captureApp(page, 'chooser-search')

  await getChoiceTile(page, 'Ube Matcha').click()
  await captureApp(page, 'chooser-confirmation')

  await leaveChooser(page, 'Close')
  await captureApp(page, 'rewards-in-bag')
})

test('the item chooser without items', async ({ page, cafe, openApp }) => {
  await markRewardItemsSoldOut(cafe, 'drink')
  await moveRewardItems(cafe, 'treat')
  await openApp('/rewards', await cafe.createMember({ coinBalance: 150 }))
  await expect(getRewardCard(page, 'treat')).toContainText('No treats here')
  await captureApp(page, 'rewards-no-items')

  await getRewardCard(page, 'drink').click()
  await captureApp(page, 'chooser-sold-out')

  await leaveChooser(page, 'Close')
  await getRewardCard(page, 'treat').click()
  await captureApp(page, 'chooser-not-served')
})

test('Rewards with a negative balance', async ({ page, cafe, openApp }) => {
  await openApp('/rewards', await createOverdrawnMember(cafe))
  await expect(getBalance(page, '−100')).toBeVisible()
  await captureApp(page, 'rewards-negative')
})

test('coin activity without entries', async ({ page, cafe, openApp }) => {
  await openApp('/activity', await cafe.createMember())
  await expect(getVisibleText(page, 'No coins yet')).toBeVisible()
  await captureApp(page, 'activity-empty')

  await cafe.setFault('timeout')
  await page.getByRole('tab', { name: 'Earned' }).click()
  await captureApp(page, 'activity-loading')

  await cafe.setFault('offline')
  await page.getByRole('tab', { name: 'Spent' }).click()
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureApp(page, 'activity-offline')
})
