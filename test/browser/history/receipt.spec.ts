import { getButton, getVisibleText } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getHistoryCards } from '../support/history-actions'
import { placeCompletedOrder } from '../support/order-actions'

let member
let order

test.beforeEach(async ({ cafe }) => {
  member = await cafe.createMember({ coinBalance: 150 })
  order = await placeCompletedOrder(
    cafe,
    member,
    [
      { name: 'Latte', options: ['Oat milk'], request: '<b>no nuts</b> 🥜' },
      { name: 'Tiramisu', isReward: true },
    ],
    { mode: 'dineIn', tableNumber: 7, tipCents: 100 },
  )
})

test('a card opens a receipt that itemises money and coins', async ({
  page,
  openApp,
}) => {
  await openApp('/history', member)
  await getHistoryCards(page).getByRole('link').click()

  for (const name of [
    'Subtotal: $5.50',
    'Tax (8.25%): $0.45',
    'Tip: $1.00',
    'Total: $6.95',
    'Coins spent: 150',
    'Coins earned: 55',
  ]) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible()
  }
})

test('a special request is shown as typed', async ({ page, openApp }) => {
  await openApp(`/receipt/${order.id}`, member)
  await expect(
    getVisibleText(page, 'Oat milk · “<b>no nuts</b> 🥜”'),
  ).toBeVisible()
})

test('renaming, repricing and removing an item leaves the receipt unchanged', async ({
  page,
  cafe,
  openApp,
}) => {
  const itemPath = `/staff/items/${order.lines[0].itemId}`
  await cafe.owner.patch(itemPath, { name: 'Milk Coffee', priceCents: 900 })
  await cafe.owner.delete(itemPath)

  await openApp(`/receipt/${order.id}`, member)

  await expect(getVisibleText(page, 'Latte', { exact: true })).toBeVisible()
  await expect(page.getByRole('group', { name: 'Total: $6.95' })).toBeVisible()
})

test('a refund shows its reason and amount', async ({
  page,
  cafe,
  openApp,
}) => {
  await cafe.owner.post(`/staff/orders/${order.id}/refund`, {
    reason: 'Served cold',
  })
  await openApp(`/receipt/${order.id}`, member)

  await expect(getVisibleText(page, 'Reason: Served cold')).toBeVisible()
  await expect(getVisibleText(page, 'We refunded $6.95.')).toBeVisible()
})

test('a receipt is shared as text', async ({ page, openApp }) => {
  await openApp(`/receipt/${order.id}`, member)
  await getButton(page, 'Share receipt').click()

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(
      [
        'Dine in · Table 7',
        '',
        'Latte: $5.50',
        '  Oat milk · “<b>no nuts</b> 🥜”',
        'Tiramisu: $0.00',
        '  Reward',
        '',
        'Subtotal: $5.50',
      ].join('\n'),
    )
})

test('"Add again" adds that line alone', async ({ page, openApp }) => {
  await openApp(`/receipt/${order.id}`, member)
  await getButton(page, 'Add again: Latte').click()

  await expect(getButton(page, /^More /)).toHaveCount(1)
  await expect(getButton(page, 'More Latte')).toBeVisible()
})

test("another member's receipt does not open", async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp(`/receipt/${order.id}`, await cafe.createMember())

  await expect(
    getVisibleText(page, "We couldn't find that order"),
  ).toBeVisible()
  await expect(getVisibleText(page, 'no nuts')).toHaveCount(0)
})
