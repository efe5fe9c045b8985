import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getButton, getVisibleText, openTab } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'
import { getBalance } from '../support/reward-actions'

test('pending coins stay apart from the balance until the order is ready', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  const order = await cafe.placeOrder(member, [{ name: 'Latte' }])
  await openApp('/activity', member)
  await expect(getButton(page, /^On the way/)).toContainText('+48')
  await expect(getBalance(page, 0)).toBeVisible()

  await advanceOrderToReady(cafe, order)

  await expect(getBalance(page, 48)).toBeVisible()
  await expect(getButton(page, /^On the way/)).toBeHidden()
})

test('Earned and Spent each list one direction', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/activity', await cafe.signIn(MEMBER_LOGINS.sam.phone))

  await openTab(page, 'Spent')
  await expect(getVisibleText(page, '−70')).toBeVisible()
  await expect(getVisibleText(page, /^\+\d+$/)).toHaveCount(0)

  await openTab(page, 'Earned')
  await expect(getVisibleText(page, '+124').first()).toBeVisible()
  await expect(getVisibleText(page, /^−\d+$/)).toHaveCount(0)
})

test('an order entry opens its receipt', async ({ page, cafe, openApp }) => {
  await openApp('/rewards', await cafe.signIn(MEMBER_LOGINS.sam.phone))

  await getButton(page, /plus 124 coins/).click()

  await expect(page).toHaveURL(/\/receipt\//)
  await expect(
    getVisibleText(page, 'Fudge Brownie', { exact: true }),
  ).toBeVisible()
})

test('scrolling loads the entries past the first page', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  for (let index = 0; index < 25; index++) {
    await cafe.owner.post(`/staff/members/${member.id}/adjustments`, {
      delta: 1,
      reason: `Adjustment ${index}`,
    })
  }
  await openApp('/activity', member)
  await getVisibleText(page, '“Adjustment 24”').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(getVisibleText(page, '“Adjustment 0”')).toBeInViewport({
      timeout: 500,
    })
  }).toPass()
})
