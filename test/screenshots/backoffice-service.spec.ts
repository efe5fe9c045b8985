import { expect, test } from '../browser/support/fixtures'
import { getTicket } from '../browser/support/kitchen-actions'
import { createBusyKitchen } from './busy-kitchen'
import { captureBackOffice } from './capture'

test('staff sign-in', async ({ openBackOffice }) => {
  const page = await openBackOffice()
  await page.getByLabel('Email').fill('theo@example.com')
  await page.getByLabel('Password').fill('not the password')
  await page.getByRole('button', { name: 'Sign in' }).click()
  await expect(page.getByRole('alert')).toBeVisible()
  await captureBackOffice(page, 'sign-in')
})

test('kitchen', async ({ cafe, openBackOffice }) => {
  const page = await openBackOffice('barista')
  await expect(page.getByText('New orders arrive here')).toBeVisible()
  await captureBackOffice(page, 'kitchen-new-device')
  await page.getByRole('button', { name: 'Alder Street' }).click()
  await captureBackOffice(page, 'kitchen-empty')

  const { newOrder } = await createBusyKitchen(cafe)
  await expect(page.getByText('Late', { exact: true })).toBeVisible()
  await captureBackOffice(page, 'kitchen')

  await getTicket(page, newOrder.number).getByLabel('Cancel order').click()
  await captureBackOffice(page, 'kitchen-cancel')
  await page.getByRole('button', { name: 'Go back' }).click()

  await page.getByRole('switch', { name: 'Taking orders' }).click()
  await expect(page.getByText('Ordering is paused')).toBeVisible()
  await cafe.setFault('offline')
  await expect(page.getByText("You're offline")).toBeVisible()
  await captureBackOffice(page, 'kitchen-paused-offline')
})

test('counter', async ({ cafe, openBackOffice }) => {
  const { sam } = await createBusyKitchen(cafe)
  const page = await openBackOffice('owner', 'counter')
  await expect(page.getByText('Ready to scan')).toBeVisible()
  await captureBackOffice(page, 'counter-empty')

  await page.keyboard.type('12345\n')
  await expect(page.getByText('No member found')).toBeVisible()
  await captureBackOffice(page, 'counter-not-found')

  await page.keyboard.type(`${sam.memberCode}\n`)
  await page.getByLabel('Amount').fill('12.40')
  await captureBackOffice(page, 'counter')

  await page.getByRole('button', { name: 'Adjust coins' }).click()
  await page.keyboard.press('Enter')
  await captureBackOffice(page, 'counter-adjustment')
})

test('orders', async ({ cafe, openBackOffice }) => {
  const { readyOrder } = await createBusyKitchen(cafe)
  await cafe.devConsole.post('/sweep')
  cafe.standIns.payments.refund = async () => ({
    status: 'failed',
    message: 'The card account is closed.',
  })
  await cafe.owner.post(`/staff/orders/${readyOrder.id}/refund`, {
    reason: 'We made the wrong order',
  })
  const page = await openBackOffice('owner', 'orders')
  await expect(page.getByText('1 refund failed')).toBeVisible()
  await captureBackOffice(page, 'orders')

  await page.getByRole('cell', { name: 'Refund failed' }).click()
  await captureBackOffice(page, 'orders-receipt')
  await page.getByRole('button', { name: 'Done' }).click()

  await page.getByRole('searchbox').fill('Nobody')
  await expect(page.getByText('No orders match')).toBeVisible()
  await captureBackOffice(page, 'orders-empty')
})
