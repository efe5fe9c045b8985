import { getButton, getVisibleText } from '../support/app-actions'
import { markSoldOut } from '../support/catalog-edits'
import {
  confirmPayment,
  expectOrderPlaced,
  getHeading,
  getPayButton,
  listChargedAmounts,
  openCardSheet,
  payWithNewCard,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'

test('a price rise during payment is charged only after a second confirmation', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const item = await cafe.findItem('Cold Brew')
  await openCheckout({ lines: [item] })
  const sheet = await openCardSheet(page)
  await cafe.owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
  await confirmPayment(sheet)

  await expect(page.getByRole('alert')).toContainText(
    'Your total is now $5.41.',
  )
  await expect(
    getVisibleText(page, 'Cold Brew is now $5.00 (was $4.50).'),
  ).toBeVisible()
  expect(listChargedAmounts(cafe)).toEqual([])

  await payWithNewCard(page)
  await expectOrderPlaced(page)
  expect(listChargedAmounts(cafe)).toEqual([541])
})

test('a payment after closing time is refused and keeps the bag', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const { id: locationId } = await cafe.findLocation('Canal Yard')
  // Canal Yard closes at 17:00 on Saturdays.
  cafe.standIns.clock.setTime('2027-01-09T16:59:00-05:00')
  await openCheckout({ locationId })
  const sheet = await openCardSheet(page)
  cafe.standIns.clock.setTime('2027-01-09T17:01:00-05:00')
  await confirmPayment(sheet)

  await expect(page.getByRole('alert').last()).toContainText(
    "This cafe isn't taking orders right now",
  )
  expect(listChargedAmounts(cafe)).toEqual([])
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Bag, 1 item')).toBeVisible()
})

test('an item that sells out during payment is named, and leads to the bag', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout()
  const sheet = await openCardSheet(page)
  await markSoldOut(cafe, 'Latte')
  await confirmPayment(sheet)

  await expect(page.getByRole('alert')).toContainText('Latte is sold out.')
  await getButton(page, 'Review your bag').click()
  await expect(getHeading(page, 'Bag')).toBeVisible()
})

test('Pay is disabled while the API is unreachable', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await expect(getPayButton(page)).toBeEnabled()
  await cafe.setFault('offline')

  await expect(getButton(page, "You're offline")).toBeDisabled()
})
