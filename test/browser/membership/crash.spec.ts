import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'

test('after a crash on a linked screen, Back to Home does not reopen that link', async ({
  page,
  cafe,
  consoleErrors,
  openApp,
}) => {
  // React throws when it renders this object as text.
  await page.route('**/me/referrals', (route) =>
    route.fulfill({ json: { code: {}, joined: 0, qualified: 0 } }),
  )
  await openApp('/invite', await cafe.createMember())

  await getButton(page, 'Back to Home').click()

  await expect(
    page.getByRole('tab', { name: 'Home', selected: true }),
  ).toBeVisible()
  expect(consoleErrors.splice(0)).not.toEqual([])
})
