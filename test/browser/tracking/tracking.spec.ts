import { getButton, getVisibleText } from '../support/app-actions'
import { getHeading, muteLiveConnection } from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { advanceOrderToReady, prepareOrder } from '../support/order-actions'

const HOUR_MS = 3_600_000

test('the countdown is right on a phone whose clock is three hours fast', async ({
  cafe,
  openTracking,
  page,
}) => {
  await page.clock.install({ time: Date.now() + 3 * HOUR_MS })
  await prepareOrder(cafe, await openTracking())

  await expect(page.getByRole('timer')).toHaveText(/^07:\d\d$/)
})

test('the countdown gives way to "Almost ready" at zero', async ({
  cafe,
  openTracking,
  page,
}) => {
  await page.clock.install()
  await prepareOrder(cafe, await openTracking(), 3)
  await expect(page.getByRole('timer')).toBeVisible()
  cafe.standIns.clock.advanceTime(180_000)
  await page.clock.fastForward(180_000)

  await expect(getHeading(page, 'Almost ready')).toBeVisible()
  await expect(page.getByRole('timer')).toBeHidden()
})

for (const [fulfilment, expectedText] of [
  [{ mode: 'dineIn', tableNumber: 7 }, /we'll bring it to table 7/],
  [{ mode: 'downstairs' }, /coming downstairs/],
]) {
  test(`a ready ${fulfilment.mode} order says how it arrives`, async ({
    cafe,
    openTracking,
    page,
  }) => {
    const order = await openTracking(fulfilment)
    await advanceOrderToReady(cafe, order)

    await expect(getVisibleText(page, expectedText)).toBeVisible()
  })
}

test('a member cancels an order that the kitchen has not accepted', async ({
  cafe,
  openTracking,
  page,
}) => {
  const order = await openTracking()
  await getButton(page, 'Cancel order').click()
  await getButton(page.getByRole('dialog'), 'Cancel order').click()

  await expect(getVisibleText(page, 'You asked us to cancel')).toBeVisible()
  await expect(getVisibleText(page, 'We refunded $5.20.')).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
  expect(cafe.standIns.payments.refunds).toEqual([
    { orderId: order.id, amountCents: 520 },
  ])
})

test('a cancellation after the kitchen accepts is refused with the reason', async ({
  cafe,
  openTracking,
  page,
}) => {
  const order = await openTracking()
  await getButton(page, 'Cancel order').click()
  await prepareOrder(cafe, order)
  await getButton(page.getByRole('dialog'), 'Cancel order').click()

  await expect(page.getByRole('alert')).toContainText('is being prepared')
})

test('offline tracking is marked stale, and catches up on reconnection', async ({
  cafe,
  openTracking,
  page,
}) => {
  const order = await openTracking()
  await cafe.setFault('offline')
  await expect(getVisibleText(page, /^Last updated: /)).toBeVisible()
  await expect(getHeading(page, 'The cafe has your order')).toBeVisible()
  await cafe.setFault('none')
  await expect(getVisibleText(page, /^Last updated: /)).toBeHidden()
  await prepareOrder(cafe, order)

  await expect(getHeading(page, 'Preparing your order')).toBeVisible()
})

test('tracking polls when the live connection delivers nothing', async ({
  cafe,
  openTracking,
  page,
}) => {
  await page.clock.install()
  await muteLiveConnection(page)
  const order = await openTracking()
  await page.waitForLoadState('networkidle')
  await prepareOrder(cafe, order)
  await page.clock.fastForward(30_000)

  await expect(getHeading(page, 'Preparing your order')).toBeVisible()
})

test('Home shows a card that opens each active order', async ({
  cafe,
  member,
  openApp,
  page,
}) => {
  const firstOrder = await cafe.placeOrder(member, [{ name: 'Latte' }])
  const secondOrder = await cafe.placeOrder(member, [{ name: 'Tiramisu' }])
  await prepareOrder(cafe, firstOrder)
  await openApp('/', member)

  await expect(
    getVisibleText(page, `Order ${secondOrder.number} placed`),
  ).toBeVisible()
  await getVisibleText(page, `Preparing order ${firstOrder.number}`).click()
  await expect(getHeading(page, `Order ${firstOrder.number}`)).toBeVisible()
})

test('a cancelled order can be reordered from its tracking', async ({
  member,
  openTracking,
  page,
}) => {
  const order = await openTracking()
  await member.post(`/orders/${order.id}/cancel`)

  await getButton(page, 'Reorder').click()

  await expect(
    getVisibleText(page, `Added 1 item from order ${order.number}`),
  ).toBeVisible()
})
