import { getButton } from '../support/app-actions'
import { getHeading } from '../support/checkout-actions'
import { expect, test } from '../support/fixtures'

for (const path of ['/track/abc', '/receipt/abc']) {
  test(`${path} reads as a missing order, and leads to History`, async ({
    page,
    cafe,
    openApp,
  }) => {
    await openApp(path, await cafe.createMember())
    await expect(getHeading(page, "We couldn't find that order")).toBeVisible()

    await getButton(page, 'See your orders').click()

    await expect(getHeading(page, 'History')).toBeVisible()
  })
}
