import { getButton, getVisibleText, openTab } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { sendGiftThroughScreen } from '../support/gift-actions'
import {
  signInThroughScreen,
  signOutThroughScreen,
} from '../support/sign-in-actions'

const FRIEND_PHONE = '(202) 555-0123'

test('50 coins for an unregistered phone are held, and are its balance after sign-up', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp(
    '/gift',
    await cafe.createMember({ name: 'Ada', coinBalance: 120 }),
  )
  await sendGiftThroughScreen(page, { phone: FRIEND_PHONE, amount: '50' })
  await expect(
    page.getByRole('heading', { name: 'Held until they join' }),
  ).toBeVisible()

  await getButton(page, 'Done').click()
  await getButton(page, 'Profile').click()
  await signOutThroughScreen(page)
  await getButton(page, 'Sign in').click()
  await signInThroughScreen(page, FRIEND_PHONE)
  await getButton(page, 'Back').click()

  await expect(getVisibleText(page, '50 coins from Ada')).toBeVisible()
  await openTab(page, 'Menu')
  await expect(getButton(page, '50 coins')).toBeVisible()
})
