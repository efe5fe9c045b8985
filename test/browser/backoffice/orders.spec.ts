import { expect, test } from '../support/fixtures'
import { advanceOrderToReady } from '../support/order-actions'

let order

test.beforeEach(async ({ cafe }) => {
  const member = await cafe.createMember()
  await member.patch('/me', { name: 'Zoë' })
  order = await cafe.placeOrder(member, [{ name: 'Tiramisu' }], {
    tipCents: 100,
  })
  await advanceOrderToReady(cafe, order)
})

async function openReceipt(page) {
  await page.getByRole('searchbox').fill('zoe')
  const openButtons = page.getByRole('button', { name: 'Open order' })
  await expect(openButtons).toHaveCount(1)
  await openButtons.click()
  return page.getByRole('dialog', {
    name: `Order ${order.number}`,
    exact: true,
  })
}

test('a barista sees the receipt but no Refund button', async ({
  openBackOffice,
}) => {
  const receipt = await openReceipt(await openBackOffice('barista', 'orders'))
  await expect(receipt).toContainText('1 × Tiramisu')
  await expect(receipt).toContainText('Total$7.50')
  await expect(receipt.getByRole('button', { name: 'Refund' })).toBeHidden()
})

test('an owner refunds an order with a reason', async ({
  cafe,
  openBackOffice,
}) => {
  const page = await openBackOffice('owner', 'orders')
  const receipt = await openReceipt(page)
  await receipt.getByRole('button', { name: 'Refund' }).click()
  await page.getByRole('button', { name: 'We made the wrong order' }).click()
  await page.getByRole('button', { name: 'Refund order' }).click()

  await expect(receipt.getByRole('status')).toHaveText(
    '$7.50 refundedWe made the wrong order',
  )
  expect(cafe.standIns.payments.refunds).toEqual([
    { orderId: order.id, amountCents: 750 },
  ])
})

test('a failed refund is flagged on every page and can be retried', async ({
  cafe,
  openBackOffice,
}) => {
  const { payments } = cafe.standIns
  const page = await openBackOffice('owner', 'reports')
  payments.refund = async () => ({
    status: 'failed',
    message: 'The card account is closed.',
  })
  await cafe.owner.post(`/staff/orders/${order.id}/refund`, {
    reason: 'Wrong order',
  })

  await page.getByRole('link', { name: '1 with a failed refund' }).click()
  const receipt = await openReceipt(page)
  await expect(receipt.getByRole('alert')).toContainText(
    'The card account is closed.',
  )
  delete payments.refund
  await receipt.getByRole('button', { name: 'Retry refund' }).click()
  await expect(receipt).toContainText('$7.50 refunded')
})

test('a day with no orders offers the full list', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('barista', 'orders')
  await page.getByLabel('Day').fill('2020-01-01')
  await page.getByRole('button', { name: 'Show all orders' }).click()
  await expect(page.getByRole('button', { name: 'Open order' })).toHaveCount(20)
})

test('Show more appends the next page', async ({ openBackOffice }) => {
  const page = await openBackOffice('barista', 'orders')
  await page.getByRole('button', { name: 'Show more' }).click()
  await expect(page.getByRole('button', { name: 'Open order' })).toHaveCount(40)
})
