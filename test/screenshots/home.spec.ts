import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton, getVisibleText } from '../browser/support/app-actions'
import { expect, test } from '../browser/support/fixtures'
import { advanceOrderToReady } from '../browser/support/order-actions'
import { getBalance } from '../browser/support/reward-actions'
import { captureApp } from './capture'

test('Home for a guest', async ({ page, openApp }) => {
  await openApp('/')
  await expect(getButton(page, /^Matcha · /)).toBeVisible()
  await captureApp(page, 'home-guest')
})

test('Home for a regular', async ({ page, cafe, openApp }) => {
  await openApp('/', await cafe.signIn(MEMBER_LOGINS.sam.phone))
  await expect(getBalance(page, 120)).toBeVisible()
  await captureApp(page, 'home')

  await cafe.setFault('offline')
  await page.reload()
  await expect(getVisibleText(page, "You're offline")).toBeVisible()
  await captureApp(page, 'home-offline')
})

test('Home with an active order, then a new tier', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({
    name: 'Maximiliana-Josephine Featherstonehaugh',
    coinBalance: 60,
    lifetimeCoins: 2990,
  })
  const order = await cafe.placeOrder(member, [{ name: 'Matcha Tin', qty: 5 }])
  await openApp('/', member)
  await expect(getBalance(page, 60)).toBeVisible()
  await captureApp(page, 'home-active-order')

  await advanceOrderToReady(cafe, order)
  await expect(getBalance(page, '1,260')).toBeVisible()
  await captureApp(page, 'home-new-tier')
})

test('Home on a first launch without an answer', async ({
  page,
  cafe,
  openApp,
}) => {
  await cafe.setFault('timeout')
  await openApp('/', await cafe.createMember())
  await expect(getButton(page, 'Start order')).toBeVisible()
  await captureApp(page, 'home-loading')
})

test('Home on a first launch without a network', async ({
  page,
  cafe,
  openApp,
}) => {
  await cafe.setFault('offline')
  await openApp('/')
  await expect(getVisibleText(page, "You're offline")).toBeVisible()
  await captureApp(page, 'home-first-launch-offline')
})
