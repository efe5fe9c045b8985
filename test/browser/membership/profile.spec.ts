import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getProfile } from '../../support/membership'
import {
  getButton,
  getSystemBanner,
  getVisibleText,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { denyNotifications } from '../support/push-actions'
import { signOutThroughScreen } from '../support/sign-in-actions'

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage))
const getNameField = (page) => page.getByRole('textbox', { name: 'Name' })
const getNotificationSwitch = (page) =>
  page.getByRole('switch', { name: 'Order notifications' })

test('a name survives a failed save, and is saved on the retry', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await openApp('/profile', member)
  await getButton(page, /^Add your name/).click()
  await getNameField(page).fill(" Zoë O'Neil ")

  await cafe.setFault('offline')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText("We can't reach the cafe")
  await cafe.setFault('none')
  await getButton(page, 'Save').click()

  await expect(getButton(page, "Name Zoë O'Neil")).toBeVisible()
  expect(await getProfile(member)).toMatchObject({ name: "Zoë O'Neil" })
})

test('a saved card is deleted after a confirmation', async ({
  page,
  cafe,
  openApp,
}) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await openApp('/profile', sam)
  await getButton(page, 'Delete Visa •••• 4821').click()
  await getButton(page, 'Delete card').click()

  await expect(getVisibleText(page, 'No saved cards')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
  expect((await sam.get('/me/cards')).body).toEqual([])
})

test('the notification switch registers the phone, and turns notifications off', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await openApp('/profile', member)

  await getNotificationSwitch(page).click()
  await expect
    .poll(() => getProfile(member))
    .toMatchObject({ pushToken: expect.any(String) })
  await expect(getNotificationSwitch(page)).toBeChecked()

  await getNotificationSwitch(page).click()
  await expect
    .poll(() => getProfile(member))
    .toMatchObject({ notificationsEnabled: false })
  await expect(getNotificationSwitch(page)).not.toBeChecked()
})

test('denied notifications offer the system settings', async ({
  page,
  cafe,
  openApp,
}) => {
  await denyNotifications(page)
  await openApp('/profile', await cafe.createMember())
  await getButton(page, 'Open Settings').click()

  await expect(getSystemBanner(page)).toContainText('Settings')
  await expect(getNotificationSwitch(page)).not.toBeChecked()
})

test("a guest's dark appearance survives a restart", async ({
  page,
  openApp,
}) => {
  await openApp('/profile')
  await getButton(page, 'Appearance System').click()
  await page.getByRole('radio', { name: 'Dark' }).click()
  await page.reload()

  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  )
})

test('Privacy opens the privacy page', async ({ page, openApp }) => {
  await openApp('/profile')
  const [privacyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Privacy').click(),
  ])
  await expect(privacyPage).toHaveTitle(/Privacy/)
})

test('signing out revokes the session', async ({ page, cafe, openApp }) => {
  const member = await cafe.createMember()
  await openApp('/profile', member)
  await signOutThroughScreen(page)

  await expect(getButton(page, 'Sign in')).toBeVisible()
  await expect.poll(() => member.get('/me')).toMatchObject({ status: 401 })
})

test("signing out offline removes the member's data from storage", async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await openApp('/profile', member)
  await expect.poll(() => readStorage(page)).toContain(member.phone)

  await cafe.setFault('offline')
  await signOutThroughScreen(page)

  await expect(getButton(page, 'Sign in')).toBeVisible()
  await expect.poll(() => readStorage(page)).not.toContain(member.phone)
})

test('an offline sign-out revokes and forgets its token once the API is back', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await openApp('/profile', member)
  await expect(getButton(page, 'Delete account')).toBeVisible()
  await cafe.setFault('offline')
  await signOutThroughScreen(page)
  await expect(getButton(page, 'Sign in')).toBeVisible()
  await page.reload()
  await expect(getButton(page, 'Sign in')).toBeVisible()

  await cafe.setFault('none')

  await expect.poll(() => member.get('/me')).toMatchObject({ status: 401 })
  await expect.poll(() => readStorage(page)).not.toContain(member.token)
})

test('deletion shows the forfeited coins, then ends the account', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ coinBalance: 120 })
  await openApp('/profile', member)
  await getButton(page, 'Delete account').click()
  await expect(page.getByRole('dialog')).toContainText(
    "You'll lose your 120 coins",
  )

  await getButton(page, 'Delete my account').click()

  await expect(
    getVisibleText(page, 'Your account has been deleted'),
  ).toBeInViewport()
  expect(await member.get('/me')).toMatchObject({ status: 401 })
})

test('deletion is refused while an order is active', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await cafe.placeOrder(member, [{ name: 'Latte' }])
  await openApp('/profile', member)
  await getButton(page, 'Delete account').click()
  await getButton(page, 'Delete my account').click()

  await expect(page.getByRole('alert')).toContainText(
    'You have an order in progress',
  )
})
