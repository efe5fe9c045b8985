import { getButton, getVisibleText } from '../browser/support/app-actions'
import { getHeading } from '../browser/support/checkout-actions'
import { test } from '../browser/support/checkout-fixtures'
import { prepareOrder } from '../browser/support/order-actions'
import { captureApp } from './capture'

const ORDER = {
  mode: 'dineIn',
  tableNumber: 7,
  tipCents: 198,
  lines: [
    { name: 'Ube Matcha', request: 'Light ice, please' },
    { name: 'Latte', isReward: true },
    { name: 'Tomato Mozzarella Bagel', qty: 2 },
  ],
}

test('tracking from paid to ready', async ({
  cafe,
  member,
  openTracking,
  page,
}) => {
  const order = await openTracking(ORDER)
  await captureApp(page, 'tracking-paid')

  await prepareOrder(cafe, order, 8)
  cafe.standIns.clock.advanceTime(95_000)
  await getButton(page, 'Notify me').click()
  await captureApp(page, 'tracking-preparing')

  cafe.standIns.clock.advanceTime(480_000)
  const nextOrder = await cafe.placeOrder(member, [{ name: 'Latte' }])
  await getHeading(page, 'Almost ready').waitFor()
  await cafe.setFault('offline')
  await captureApp(page, 'tracking-almost-ready-offline')
  await cafe.setFault('none')

  await cafe.owner.post(`/staff/orders/${order.id}/ready`)
  await getButton(page, 'Hide notification').click()
  await getHeading(page, 'Ready').waitFor()
  await captureApp(page, 'tracking-ready')

  await prepareOrder(cafe, nextOrder, 5)
  await cafe.placeOrder(member, [{ name: 'Tiramisu' }])
  await getButton(page, 'Back').click()
  await page.getByRole('timer').waitFor()
  await captureApp(page, 'home-active-orders')
})

test('cancelling an order', async ({ openTracking, page }) => {
  await openTracking(ORDER)
  await getButton(page, 'Cancel order').click()
  await captureApp(page, 'tracking-cancel-sheet')
  await getButton(page.getByRole('dialog'), 'Cancel order').click()
  await getVisibleText(page, 'We refunded').waitFor()
  await captureApp(page, 'tracking-cancelled')
})

test('tracking without an order', async ({ cafe, member, openApp, page }) => {
  await cafe.setFault('timeout')
  await openApp(`/track/${member.id}`, member)
  await getHeading(page, 'Your order').waitFor()
  await captureApp(page, 'tracking-loading')
  await cafe.setFault('none')
  await getHeading(page, "We couldn't find that order").waitFor()
  await captureApp(page, 'tracking-error')
})
