import { expect, test } from '../browser/support/fixtures'
import { captureBackOffice } from './capture'

const PAGE_REQUESTS = {
  kitchen: '**/staff/board?*',
  orders: '**/staff/orders?*',
  reports: '**/staff/report?*',
  staff: '**/staff/accounts',
}

test('reports', async ({ openBackOffice }) => {
  const page = await openBackOffice('owner', 'reports')
  await expect(page.getByText('Net takings')).toBeVisible()
  await captureBackOffice(page, 'reports')

  await page
    .getByRole('region', { name: 'Top items' })
    .evaluate((card) => card.scrollIntoView())
  await captureBackOffice(page, 'reports-details')

  await page.getByLabel('From', { exact: true }).fill('2020-01-01')
  await page.getByLabel('To', { exact: true }).fill('2020-01-31')
  await expect(page.getByText('No sales in this period')).toBeVisible()
  await captureBackOffice(page, 'reports-empty')
})

test('staff', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('owner', 'staff')
  await expect(page.getByRole('table')).toBeVisible()
  await captureBackOffice(page, 'staff')

  await page.getByRole('button', { name: 'Add a person' }).click()
  await captureBackOffice(page, 'staff-add')
  await page.getByRole('button', { name: 'Cancel' }).click()

  const member = await cafe.createMember({ name: 'Priya' })
  const order = await cafe.placeOrder(member, [{ name: 'Latte' }])
  await cafe.owner.post(`/staff/orders/${order.id}/cancel`, {
    reason: 'An item has sold out',
  })
  await cafe.owner.post(`/staff/members/${member.id}/adjustments`, {
    delta: 50,
    reason: 'Sorry about the latte',
  })
  await cafe.owner.post(`/staff/members/${member.id}/purchases`, {
    locationId: order.locationId,
    receiptNumber: '1042',
    amountCents: 1240,
  })
  await page.getByRole('button', { name: 'Activity log' }).click()
  await expect(page.getByText('Sorry about the latte')).toBeVisible()
  await captureBackOffice(page, 'staff-log')

  await page.getByLabel('Person').selectOption({ label: 'Theo Marsh' })
  await expect(page.getByText('Nothing logged yet')).toBeVisible()
  await captureBackOffice(page, 'staff-log-empty')
})

for (const [path, requestPattern] of Object.entries(PAGE_REQUESTS)) {
  test(`${path} while loading and after an error`, async ({
    openBackOffice,
  }) => {
    const page = await openBackOffice('owner', 'counter')
    await page.route(requestPattern, () => undefined)
    await page.goto(path)
    await expect(page.getByRole('main').getByLabel('Loading')).toBeVisible()
    await captureBackOffice(page, `${path}-loading`)

    await page.route(requestPattern, (route) => route.abort())
    await page.reload()
    await expect(page.getByText("We couldn't load this")).toBeVisible()
    await captureBackOffice(page, `${path}-error`)
  })
}
