import { createKeyedHash } from '../../../server/src/accounts/keyed-hash'
import { getButton, getVisibleText } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  getCodeField,
  getPhoneField,
  readTextedCode,
  requestCode,
} from '../support/sign-in-actions'

const PHONE = '+12025550123'

function advanceServerClock(cafe, seconds) {
  return cafe.devConsole.put('/clock', {
    now: new Date(cafe.context.clock.now().getTime() + seconds * 1000),
  })
}

/** Replaces the random code that the server sent. */
function overwriteCode({ context: { database, settings } }, code) {
  const codeHash = createKeyedHash(settings, 'signInCode', PHONE + code)
  return database.updateTable('signInCodes').set({ codeHash }).execute()
}

function expectSignedInOnMenu(page) {
  return expect(getButton(page, '0 coins')).toBeVisible()
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp('/menu')
  await getButton(page, 'Sign in to earn').click()
  await expect(getButton(page, 'How we use your number')).toBeVisible()
})

test('formats a typed number, and refuses an incomplete one inline', async ({
  page,
}) => {
  await getPhoneField(page).pressSequentially('20255501')
  await getButton(page, 'Send code').click()

  await expect(getPhoneField(page)).toHaveValue('(202) 555-01')
  await expect(page.getByRole('alert')).toContainText(
    'Enter a valid phone number',
  )
})

test('pasting "012 345" keeps the leading zero and makes one verify call', async ({
  page,
  cafe,
}) => {
  const submittedCodes = []
  await page.route('**/auth/verify', async (route) => {
    submittedCodes.push(route.request().postDataJSON().code)
    await expect(getCodeField(page)).toHaveValue('012345')
    await route.continue()
  })
  await requestCode(page, PHONE)
  await overwriteCode(cafe, '012345')

  await page.evaluate(() => navigator.clipboard.writeText('012 345'))
  await getCodeField(page).press('ControlOrMeta+V')

  await expectSignedInOnMenu(page)
  expect(submittedCodes).toEqual(['012345'])
})

test('a wrong code shows an inline error and empties the cells', async ({
  page,
  cafe,
}) => {
  await requestCode(page, PHONE)
  await overwriteCode(cafe, '012345')
  await getCodeField(page).pressSequentially('999999')

  await expect(page.getByRole('alert')).toContainText("That code isn't right")
  await expect(getCodeField(page)).toHaveValue('')
})

test('an expired code is replaced by a resend after the countdown', async ({
  page,
  cafe,
}) => {
  const expiredCode = await requestCode(page, PHONE)
  await expect(getButton(page, /^Resend in \d+ s$/)).toBeDisabled()

  await advanceServerClock(cafe, 301)
  await getCodeField(page).fill(expiredCode)
  await expect(page.getByRole('alert')).toContainText('That code has expired')

  await getButton(page, 'Resend code').click()
  await getCodeField(page).fill(await readTextedCode(page))
  await expectSignedInOnMenu(page)
})

test('an unreachable API is named, and the number is kept', async ({
  page,
  cafe,
}) => {
  await cafe.setFault('offline')
  await getPhoneField(page).fill('2025550123')
  await getButton(page, 'Send code').click()

  await expect(page.getByRole('alert')).toContainText("We can't reach the cafe")
  await expect(getPhoneField(page)).toHaveValue('(202) 555-0123')
})

test('a code entered offline can be submitted again', async ({
  page,
  cafe,
}) => {
  const code = await requestCode(page, PHONE)
  await cafe.setFault('offline')
  await getCodeField(page).fill(code)
  await expect(page.getByRole('alert')).toContainText("We can't reach the cafe")

  await cafe.setFault('none')
  await getButton(page, 'Continue').click()
  await expectSignedInOnMenu(page)
})

test('Back returns to the number, and its first code still works', async ({
  page,
}) => {
  const code = await requestCode(page, PHONE)
  await getButton(page, 'Back').click()
  await getButton(page, 'Send code').click()

  await getCodeField(page).fill(code)
  await expectSignedInOnMenu(page)
})

test('a changed number gets its own code', async ({ page }) => {
  await requestCode(page, PHONE)
  await getButton(page, 'Change number').click()
  const code = await requestCode(page, '2025550124')

  await expect(getVisibleText(page, '(202) 555-0124')).toBeVisible()
  await getCodeField(page).fill(code)
  await expectSignedInOnMenu(page)
})
