import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton } from '../browser/support/app-actions'
import { expect, test } from '../browser/support/fixtures'
import { denyNotifications } from '../browser/support/push-actions'
import { captureApp } from './capture'

const LONG_NAME = 'Maximiliana Wilhelmina Featherstonehaugh-Cholmondeley'

test('guest states', async ({ page, openApp }) => {
  for (const screen of ['profile', 'card', 'gift', 'invite']) {
    await openApp(`/${screen}`)
    await expect(getButton(page, 'Sign in')).toBeVisible()
    await captureApp(page, `${screen}-guest`)
  }
})

test('card and profile', async ({ page, cafe, openApp }) => {
  await openApp('/card', await cafe.signIn(MEMBER_LOGINS.sam.phone))
  await expect(getButton(page, 'Add to Wallet')).toBeVisible()
  await captureApp(page, 'card')

  await getButton(page, 'Back').click()
  await getButton(page, 'Profile').click()
  await expect(getButton(page, /^Delete Visa/)).toBeVisible()
  await captureApp(page, 'profile')

  await getButton(page, /^Name/).click()
  await captureApp(page, 'profile-name')
  await getButton(page, 'Cancel').click()

  await getButton(page, /^Appearance/).click()
  await captureApp(page, 'profile-appearance')
  await getButton(page, 'Close').click()

  await getButton(page, 'Delete account').click()
  await captureApp(page, 'profile-delete-account')
})

test('long name, offline, notifications denied', async ({
  page,
  cafe,
  openApp,
}) => {
  await denyNotifications(page)
  await openApp(
    '/card',
    await cafe.createMember({
      name: LONG_NAME,
      coinBalance: 12_480,
      lifetimeCoins: 20_000,
    }),
  )
  await expect(getButton(page, 'Add to Wallet')).toBeVisible()
  await cafe.setFault('offline')
  await expect(getButton(page, 'Go online to add to Wallet')).toBeVisible()
  await captureApp(page, 'card-offline')

  await getButton(page, 'Back').click()
  await getButton(page, 'Profile').click()
  await expect(getButton(page, 'Open Settings')).toBeVisible()
  await captureApp(page, 'profile-offline')
})

test('crash', async ({ page, cafe, consoleErrors, openApp }) => {
  await page.route('**/me', (route) => route.fulfill({ json: {} }))
  await openApp('/card', await cafe.createMember())
  await expect(getButton(page, 'Back to Home')).toBeVisible()
  await captureApp(page, 'crash')
  consoleErrors.length = 0
})
