import { getButton, getSystemBanner } from '../support/app-actions'
import {
  allowNotifications,
  getHeading,
  waitForPushToken,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'
import { denyNotifications } from '../support/push-actions'
import {
  signInThroughScreen,
  signOutThroughScreen,
} from '../support/sign-in-actions'

async function finishOrder(cafe, order) {
  await advanceOrderToReady(cafe, order)
  await cafe.devConsole.post('/sweep')
}

test('tapping a notification opens its order', async ({
  cafe,
  member,
  openTracking,
  page,
}) => {
  const order = await openTracking()
  await allowNotifications(page, member)
  await getButton(page, 'Back').click()
  await finishOrder(cafe, order)
  await getSystemBanner(page)
    .getByText(`Order ${order.number} is ready`)
    .click()

  await expect(getHeading(page, `Order ${order.number}`)).toBeVisible()
})

test('a denied permission is not asked for again', async ({
  openTracking,
  page,
}) => {
  await denyNotifications(page)
  await openTracking()
  await page.waitForLoadState('networkidle')

  await expect(getButton(page, 'Notify me')).toBeHidden()
})

test('a member who signed out offline gets no push once another signs in', async ({
  cafe,
  member,
  openTracking,
  page,
}) => {
  const nextMember = await cafe.createMember()
  const order = await openTracking()
  await allowNotifications(page, member)
  await getButton(page, 'Back').click()
  await getButton(page, 'Profile').click()
  await cafe.setFault('offline')
  await signOutThroughScreen(page)
  await expect(getButton(page, 'Sign out')).toHaveCount(0)
  await cafe.setFault('none')
  await page.goto('/sign-in')
  await signInThroughScreen(page, nextMember.phone)
  await waitForPushToken(nextMember)
  await finishOrder(cafe, order)

  expect((await member.get('/me')).status).toBe(401)
  expect(cafe.standIns.push.messages).toEqual([])
})
