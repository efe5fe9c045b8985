import {
  getButton,
  getSystemBanner,
  getVisibleText,
  openTab,
} from '../support/app-actions'
import {
  allowNotifications,
  listOrders,
  payWithNewCard,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { cancelOrder } from '../support/kitchen-actions'

test('cancelling an order with a drink reward sends a push and returns 100 coins', async ({
  member,
  openBackOffice,
  openCheckout,
  page,
}) => {
  await openCheckout({
    lines: [{ name: 'Latte', isReward: true }, { name: 'Tiramisu' }],
  })
  await payWithNewCard(page)
  await allowNotifications(page, member)
  expect((await member.get('/me')).body.coinBalance).toBe(20)
  const [order] = await listOrders(member)

  await cancelOrder(
    await openBackOffice('barista'),
    order.number,
    'We ran out of milk',
  )

  await expect(getSystemBanner(page)).toContainText(
    `Order ${order.number} was cancelled`,
  )
  await getButton(page, 'Hide notification').click()
  await expect(getVisibleText(page, 'We ran out of milk')).toBeVisible()
  await expect(getVisibleText(page, 'We refunded $6.50.')).toBeVisible()
  await getButton(page, 'Back').click()
  await openTab(page, 'Menu')
  await expect(getButton(page, /120 coins/)).toBeVisible()
})
