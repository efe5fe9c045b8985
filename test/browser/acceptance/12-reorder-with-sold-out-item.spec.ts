import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getButton, getVisibleText } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { reorderNewestOrder } from '../support/history-actions'

test('Reorder adds the other lines and names the sold-out item', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/history', await cafe.signIn(MEMBER_LOGINS.sam.phone))

  await reorderNewestOrder(page)

  await expect(
    getVisibleText(page, 'Fudge Brownie is sold out, so we left it out.'),
  ).toBeVisible()
  await expect(getButton(page, 'More Ube Matcha')).toBeVisible()
  await expect(getButton(page, 'More Fudge Brownie')).toHaveCount(0)
})
