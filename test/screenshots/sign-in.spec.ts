import { getButton, getVisibleText } from '../browser/support/app-actions'
import { expect, test } from '../browser/support/fixtures'
import {
  getCodeField,
  getPhoneField,
  requestCode,
  signInThroughScreen,
} from '../browser/support/sign-in-actions'
import { captureApp } from './capture'

const PHONE = '2025550123'

test('sign in', async ({ page, openApp }) => {
  await openApp('/sign-in')
  await expect(getButton(page, 'How we use your number')).toBeVisible()
  await captureApp(page, 'sign-in')

  await getButton(page, 'Have an invite code?').click()
  await page.getByLabel('Invite code').fill('MATCHA')
  await getPhoneField(page).fill('202555')
  await getButton(page, 'Send code').click()
  await captureApp(page, 'sign-in-invalid-phone')

  const code = await requestCode(page, PHONE)
  await getCodeField(page).fill('482')
  await captureApp(page, 'sign-in-code')

  await getCodeField(page).fill(code === '000000' ? '111111' : '000000')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureApp(page, 'sign-in-wrong-code')

  await getCodeField(page).fill(code)
  await expect(getVisibleText(page, "You're signed in")).toBeVisible()
  await captureApp(page, 'sign-in-invite-not-applied')
})

test('invites', async ({ page, cafe, openApp }) => {
  const inviter = await cafe.createMember()
  await openApp('/invite/ABC')
  await expect(page.getByRole('alert')).toBeVisible()
  await captureApp(page, 'join-malformed')

  await openApp(`/invite/${inviter.referralCode}`)
  await expect(getVisibleText(page, inviter.referralCode)).toBeVisible()
  await captureApp(page, 'join')

  await getButton(page, 'Join with your phone number').click()
  await signInThroughScreen(page, PHONE)
  await captureApp(page, 'sign-in-invite-applied')

  await openApp(`/invite/${inviter.referralCode}`)
  await expect(getButton(page, 'Invite a friend')).toBeVisible()
  await captureApp(page, 'join-member')

  await openApp('/invite', inviter)
  await expect(page.getByLabel('Friend joined: 1')).toBeVisible()
  await captureApp(page, 'invite')
})
