import { MEMBER_LOGINS } from '../../dev/demo/logins'
import {
  getButton,
  getVisibleText,
  openTab,
} from '../browser/support/app-actions'
import { markSoldOut } from '../browser/support/catalog-edits'
import { test } from '../browser/support/fixtures'
import {
  getHistoryCards,
  reorderNewestOrder,
} from '../browser/support/history-actions'
import { placeCompletedOrder } from '../browser/support/order-actions'
import { captureApp } from './capture'

test('history of a regular', async ({ page, cafe, openApp }) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await cafe.placeOrder(sam, [
    { name: 'Tomato Mozzarella Bagel', qty: 12 },
    { name: 'Chocolate Chunk Cookie' },
    { name: 'Latte', isReward: true },
    { name: 'Mocha' },
  ])
  await openApp('/history', sam)
  await getButton(page, 'Track order').waitFor()
  await captureApp(page, 'history')

  await page.getByLabel('Search your orders').fill('pizza')
  await getButton(page, 'Show all orders').waitFor()
  await captureApp(page, 'history-no-match')

  await getButton(page, 'Show all orders').click()
  await cafe.setFault('offline')
  await getVisibleText(page, "You're offline").waitFor()
  await captureApp(page, 'history-offline')

  await openTab(page, 'Completed')
  await getButton(page, 'Try again').waitFor()
  await captureApp(page, 'history-error')
})

test('history without orders', async ({ page, cafe, openApp }) => {
  await openApp('/history')
  await getButton(page, 'Sign in').waitFor()
  await captureApp(page, 'history-guest')

  await openApp('/history', await cafe.createMember())
  await getButton(page, 'Browse the menu').waitFor()
  await captureApp(page, 'history-empty')

  await cafe.setFault('timeout')
  await openTab(page, 'Completed')
  await captureApp(page, 'history-loading')
})

test('receipt and reorder', async ({ page, cafe, openApp }) => {
  const member = await cafe.createMember({ coinBalance: 300 })
  const order = await placeCompletedOrder(
    cafe,
    member,
    [
      {
        name: 'Ube Matcha',
        qty: 2,
        options: ['Oat milk'],
        request: 'Light ice, please',
      },
      { name: 'Latte', options: ['Almond milk'], isReward: true },
      { name: 'Tiramisu' },
    ],
    { mode: 'dineIn', tableNumber: 7, tipCents: 200 },
  )
  await openApp('/history', member)
  await getHistoryCards(page).getByRole('link').click()
  await captureApp(page, 'receipt')

  await getVisibleText(page, 'Completed').last().scrollIntoViewIfNeeded()
  await captureApp(page, 'receipt-timeline')

  await markSoldOut(cafe, 'Ube Matcha', 'Oat milk')
  await cafe.owner.patch(`/staff/items/${order.lines[2].itemId}`, {
    priceCents: 650,
  })
  await getButton(page, 'Back').click()
  await reorderNewestOrder(page)
  await getButton(page, 'Undo').waitFor()
  await captureApp(page, 'bag-after-reorder')
})

test('cancelled receipt', async ({ page, cafe, openApp }) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  const { body } = await sam.get('/orders?status=cancelled')
  await openApp(`/receipt/${body.items[0].id}`, sam)
  await getButton(page, 'Share receipt').waitFor()
  await captureApp(page, 'receipt-cancelled')
})
