import { getSystemBanner, getVisibleText } from '../support/app-actions'
import {
  allowNotifications,
  getHeading,
  listOrders,
  payWithNewCard,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { markReady, setPrepTime } from '../support/kitchen-actions'

test('tracking counts down from 8 minutes, then a push announces Ready', async ({
  member,
  openBackOffice,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await payWithNewCard(page)
  await allowNotifications(page, member)
  await expect(page.getByRole('timer')).toBeHidden()
  const [order] = await listOrders(member)
  const kitchenPage = await openBackOffice('barista')

  await setPrepTime(kitchenPage, order.number, 8)
  const countdown = page.getByRole('timer')
  await expect(countdown).toHaveText(/^(08:00|07:\d\d)$/)
  await expect(countdown).not.toHaveText(await countdown.textContent())

  await markReady(kitchenPage, order.number)
  await expect(getSystemBanner(page)).toContainText(
    `Order ${order.number} is ready`,
  )
  await expect(getHeading(page, 'Ready')).toBeVisible()
  await expect(
    getVisibleText(page, 'Pick it up at the counter', { exact: true }),
  ).toBeVisible()
})
