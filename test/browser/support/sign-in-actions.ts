import { expect } from '@playwright/test'

import { getButton, getSystemBanner } from './app-actions'

export function getPhoneField(page) {
  return page.getByRole('textbox', { name: 'Phone number', exact: true })
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: '6-digit code' })
}

/** Returns the code in the incoming text, and dismisses that text. */
export async function readTextedCode(page) {
  const banner = getSystemBanner(page)
  await expect(banner).toContainText('is your Second Steep code')
  const [code] = (await banner.innerText()).match(/\d{6}/)
  await getButton(banner, 'Hide notification').click()
  return code
}

/** Submits the phone step of the open Sign in screen, and returns the code. */
export async function requestCode(page, phone) {
  await getPhoneField(page).fill(phone)
  await getButton(page, 'Send code').click()
  return readTextedCode(page)
}

/** Completes the open Sign in screen. */
export async function signInThroughScreen(page, phone) {
  const code = await requestCode(page, phone)
  await getCodeField(page).fill(code)
  await expect(getCodeField(page)).toBeHidden()
}

/** Signs out from the open Profile screen. */
export async function signOutThroughScreen(page) {
  await getButton(page, 'Sign out').click()
  await getButton(page.getByRole('dialog'), 'Sign out').click()
  await expect(page.getByRole('dialog')).toBeHidden()
}
