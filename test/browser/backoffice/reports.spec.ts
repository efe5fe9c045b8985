import { readFile } from 'node:fs/promises'

import { expect, test } from '../support/fixtures'

const DAY_MS = 86_400_000
let reports

test.beforeEach(async ({ cafe, openBackOffice }) => {
  // Moves the seeded orders out of the last 7 days.
  cafe.standIns.clock.advanceTime(10 * DAY_MS)
  await cafe.placeOrder(await cafe.createMember(), [{ name: 'Tiramisu' }], {
    tipCents: 100,
  })
  reports = await openBackOffice('owner', 'reports')
  await reports.getByRole('button', { name: '7 days' }).click()
})

test('the totals cover the selected period', async () => {
  await expect(
    reports.getByRole('row', { name: 'Total' }).getByRole('cell'),
  ).toHaveText(['Total', '', '1', '$6.00', '$0.50', '$1.00', '$0.00', '$7.50'])
})

test('a location with no sales says so', async () => {
  await reports
    .getByRole('combobox', { name: 'Location' })
    .selectOption({ label: 'Canal Yard' })
  await expect(reports.getByText('No sales in this period')).toBeVisible()
})

test('a reversed period is explained', async () => {
  await reports.getByLabel('To', { exact: true }).fill('2020-01-01')
  await expect(
    reports.getByText('The first day is after the last day.'),
  ).toBeVisible()
})

test('Export CSV downloads the selected period', async () => {
  const downloadEvent = reports.waitForEvent('download')
  await reports.getByRole('link', { name: 'Export CSV' }).click()
  const csv = await readFile(await (await downloadEvent).path(), 'utf8')
  const [, ...records] = csv.trim().split('\r\n')
  expect(records).toEqual([
    expect.stringContaining('Alder Street,1,6.00,0.50,1.00,7.50'),
  ])
})

test('the figures stay on screen while another period loads', async () => {
  await expect(reports.getByText('1 order', { exact: true })).toBeVisible()
  await reports.route('**/staff/report?*', () => undefined)
  await reports.getByRole('button', { name: 'Today' }).click()

  await expect(reports.locator('[aria-busy=true]')).toContainText('Net takings')
})
