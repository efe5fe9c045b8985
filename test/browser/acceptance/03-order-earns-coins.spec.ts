import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'
import { getBalance } from '../support/reward-actions'

test('a $12.40 order at Sprout adds 124 coins and a ledger entry once it is ready', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ coinBalance: 30 })
  const order = await cafe.placeOrder(member, [
    { name: 'Crème Brûlée', qty: 2 },
  ])
  expect(order.subtotalCents).toBe(1240)
  await openApp('/rewards', member)
  await expect(getBalance(page, 30)).toBeVisible()

  await advanceOrderToReady(cafe, order)

  await expect(getBalance(page, 154)).toBeVisible()
  await expect(
    getButton(page, new RegExp(`^Order ${order.number} · Alder Street`)),
  ).toContainText('+124')
})
