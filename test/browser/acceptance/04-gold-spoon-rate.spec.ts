import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'
import { getBalance, getTierBadge } from '../support/reward-actions'

test('a $10.00 order at Gold Spoon earns 150 coins once it is ready', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ lifetimeCoins: 3000 })
  const order = await cafe.placeOrder(member, [{ name: 'Cappuccino', qty: 2 }])
  expect(order.subtotalCents).toBe(1000)
  await openApp('/', member)
  await expect(getTierBadge(page, 'Gold Spoon')).toBeVisible()
  await expect(getBalance(page, 0)).toBeVisible()

  await advanceOrderToReady(cafe, order)

  await expect(getBalance(page, 150)).toBeVisible()
})
