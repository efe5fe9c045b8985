import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import {
  getButton,
  getVisibleText,
  openTab,
  waitUntilCached,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getHistoryCards } from '../support/history-actions'
import { prepareOrder } from '../support/order-actions'

test.describe('a member with two pages of orders', () => {
  let sam

  test.beforeEach(async ({ page, cafe, openApp }) => {
    sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
    await openApp('/history', sam)
    await expect(getHistoryCards(page).first()).toContainText('Fudge Brownie')
  })

  test('reaches the oldest order by scrolling', async ({ page }) => {
    await getHistoryCards(page).first().hover()
    await expect(async () => {
      await page.mouse.wheel(0, 2000)
      await expect(getVisibleText(page, 'Strawberry Matcha')).toBeInViewport({
        timeout: 300,
      })
    }).toPass()
  })

  test('finds an order of an unloaded page by item name', async ({ page }) => {
    await page.getByLabel('Search your orders').fill(' STRAWBERRY ')
    await expect(getHistoryCards(page)).toHaveText([/Strawberry Matcha/])
  })

  test('filters by status', async ({ page }) => {
    await openTab(page, 'Cancelled')
    await expect(getHistoryCards(page)).toHaveText([/Pancake Stack/])
  })

  test('returns from a search without results', async ({ page }) => {
    await page.getByLabel('Search your orders').fill('%%')
    await getButton(page, 'Show all orders').click()

    await expect(page.getByLabel('Search your orders')).toHaveValue('')
    await expect(getHistoryCards(page).first()).toContainText('Fudge Brownie')
  })

  test('reads the first page, marked as stale, after an offline restart', async ({
    page,
    cafe,
  }) => {
    await waitUntilCached(page, 'Light ice, please')
    await cafe.setFault('offline')
    await page.reload()

    await expect(getVisibleText(page, "You're offline")).toBeVisible()
    await expect(getHistoryCards(page).first()).toContainText('Fudge Brownie')
  })

  test('leaves no order on the phone once the session ends', async ({
    page,
  }) => {
    await waitUntilCached(page, 'Light ice, please')
    await sam.post('/auth/sign-out')
    await page.reload()

    await expect(
      getVisibleText(page, 'Your orders, one tap away'),
    ).toBeVisible()
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Light ice, please')
  })
})

test.describe('an order in progress', () => {
  let order

  test.beforeEach(async ({ page, cafe, openApp }) => {
    const member = await cafe.createMember()
    order = await cafe.placeOrder(member, [{ name: 'Latte' }])
    await openApp('/history', member)
    await expect(getHistoryCards(page)).toContainText('Paid')
  })

  test('shows its live status', async ({ page, cafe }) => {
    await prepareOrder(cafe, order, 5)
    await expect(getHistoryCards(page)).toContainText('Preparing')
  })

  test('opens tracking', async ({ page }) => {
    await getHistoryCards(page).getByRole('link').click()
    await expect(page).toHaveURL(`/track/${order.id}`)
  })
})

test('an empty history leads to the menu', async ({ page, cafe, openApp }) => {
  await openApp('/history', await cafe.createMember())
  await getButton(page, 'Browse the menu').click()
  await expect(page).toHaveURL('/menu')
})
