import { getButton, getVisibleText } from '../support/app-actions'
import { archiveLocation } from '../support/catalog-edits'
import {
  expectOrderPlaced,
  getPayButton,
  listOrders,
  payWithNewCard,
} from '../support/checkout-actions'
import { createBagLine, seedBag, test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'

const NOTICE_TITLE = 'Now ordering from Alder Street'
let locationId

test.beforeEach(async ({ cafe }) => {
  locationId = (await cafe.findLocation('Canal Yard')).id
})

test('an open Checkout says that its location was replaced', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout({ locationId })
  await expect(getButton(page, /Canal Yard.*Change$/)).toBeVisible()

  await archiveLocation(cafe, 'Canal Yard')

  await expect(getVisibleText(page, NOTICE_TITLE)).toBeVisible()
  await expect(getPayButton(page)).toBeEnabled()
})

test('a bag saved for a table there is paid for as a pickup elsewhere', async ({
  cafe,
  member,
  openCheckout,
  page,
}) => {
  await archiveLocation(cafe, 'Canal Yard')
  await openCheckout({ locationId, mode: 'dineIn', tableNumber: 7 })
  await expect(getVisibleText(page, NOTICE_TITLE)).toBeVisible()

  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect(await listOrders(member)).toMatchObject([
    {
      locationName: 'Alder Street',
      mode: 'pickup',
      tableNumber: null,
      lines: [{ name: 'Latte' }],
    },
  ])
})

test('a line that only the archived location served stays, and says so', async ({
  cafe,
  openApp,
  page,
}) => {
  const entry = await cafe.findItem('House Beans', 'Canal Yard')
  await seedBag(page, { locationId, lines: [createBagLine(entry)] })
  await archiveLocation(cafe, 'Canal Yard')

  await openApp('/bag')

  await expect(getVisibleText(page, /no longer on the menu/i)).toBeVisible()
})
