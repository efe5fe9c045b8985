import {
  getButton,
  getSystemBanner,
  getVisibleText,
  openBag,
} from '../support/app-actions'
import { payWithNewCard } from '../support/checkout-actions'
import { expect, test } from '../support/fixtures'
import { addItemFromMenu } from '../support/menu-actions'
import { advanceOrderToReady } from '../support/order-actions'
import {
  signInThroughScreen,
  signOutThroughScreen,
} from '../support/sign-in-actions'

const FRIEND_PHONE = '+12025550123'

test('a referral runs from the copied link to both bonuses', async ({
  page,
  cafe,
  openApp,
}) => {
  const inviter = await cafe.createMember()
  await openApp('/invite', inviter)
  await getButton(page, 'Copy link').click()
  await expect(getButton(page, 'Copied')).toBeVisible()
  const link = new URL(
    await page.evaluate(() => navigator.clipboard.readText()),
  )
  await getButton(page, 'Back').click()
  await getButton(page, 'Profile').click()
  await signOutThroughScreen(page)

  await openApp(link.pathname)
  await getButton(page, 'Browse the menu').click()
  await addItemFromMenu(page, 'Latte')
  await page.reload()
  await openBag(page)
  await getButton(page, 'Checkout').click()
  await signInThroughScreen(page, FRIEND_PHONE)
  await expect(getVisibleText(page, 'Invite applied')).toBeVisible()
  await getButton(page, 'Continue').click()
  await payWithNewCard(page)

  await page.waitForURL('**/track/*')
  const order = { id: page.url().split('/').at(-1) }
  await advanceOrderToReady(cafe, order)

  // The friend also earns 48 coins for the $4.80 latte.
  await openApp('/menu')
  await expect(getButton(page, '148 coins')).toBeVisible()
  expect(await cafe.signIn(inviter.phone)).toMatchObject({ coinBalance: 100 })
})

test('Invite shares the link', async ({ page, cafe, openApp }) => {
  const inviter = await cafe.createMember()
  await openApp('/invite', inviter)
  await getButton(page, 'Share invite link').click()
  await expect(getSystemBanner(page)).toContainText(
    `/invite/${inviter.referralCode}`,
  )
})

test('Invite counts a friend who joined apart from those who qualified', async ({
  page,
  cafe,
  openApp,
}) => {
  const inviter = await cafe.createMember()
  await openApp(`/invite/${inviter.referralCode.toLowerCase()}`)
  await getButton(page, 'Join with your phone number').click()
  await signInThroughScreen(page, FRIEND_PHONE)

  await openApp('/invite', inviter)

  await expect(page.getByLabel('Friend joined: 1')).toBeVisible()
  await expect(page.getByLabel('Friends qualified: 0')).toBeVisible()
})

test('an unknown typed code does not fail the sign-in, and is reported', async ({
  page,
  openApp,
}) => {
  await openApp('/card')
  await getButton(page, 'Sign in').click()
  await getButton(page, 'Have an invite code?').click()
  await page.getByLabel('Invite code').fill('zzzz 9999')
  await signInThroughScreen(page, FRIEND_PHONE)

  await expect(
    getVisibleText(page, "Your invite code wasn't applied"),
  ).toBeVisible()
  await getButton(page, 'Continue').click()
  await expect(getButton(page, 'Add to Wallet')).toBeVisible()
})

test("a member who opens a friend's link is told that it was not applied", async ({
  page,
  cafe,
  openApp,
}) => {
  const inviter = await cafe.createMember()
  await openApp(`/invite/${inviter.referralCode}`, await cafe.createMember())
  await expect(getVisibleText(page, "this one wasn't applied")).toBeVisible()
})
