import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'
import { getTierBadge } from '../support/reward-actions'

test('earning 20 at a lifetime total of 990 changes the badge to Whisk', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ lifetimeCoins: 990 })
  const order = await cafe.placeOrder(member, [
    { name: 'Chocolate Chunk Cookie' },
  ])
  expect(order.coinsEarned).toBe(20)
  await openApp('/', member)
  await expect(getTierBadge(page, 'Sprout')).toBeVisible()

  await advanceOrderToReady(cafe, order)

  await expect(getTierBadge(page, 'Whisk')).toBeVisible()
})
