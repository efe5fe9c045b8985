import { getButton, getVisibleText } from '../support/app-actions'
import { updateLocation } from '../support/catalog-edits'
import {
  expectOrderPlaced,
  getHeading,
  payWithNewCard,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { confirmLocationSheet } from '../support/menu-actions'

const REMOVAL_TITLE = 'Removed from your bag'

async function switchToCanalYard(page) {
  await getButton(page, /Change$/).click()
  await confirmLocationSheet(page, { location: 'Canal Yard' })
  await expect(page.getByRole('dialog')).toBeHidden()
}

test('a location change that empties the bag names the removed item', async ({
  openCheckout,
  page,
}) => {
  await openCheckout({ lines: [{ name: 'Usucha' }] })

  await switchToCanalYard(page)

  await expect(getHeading(page, 'Your bag is empty')).toBeVisible()
  await expect(
    getVisibleText(page, "Usucha isn't available at Canal Yard."),
  ).toBeVisible()
})

test('paying clears the notice of removed items', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const { hours: allDayHours } = await cafe.findLocation('Alder Street')
  await updateLocation(cafe, { hours: allDayHours }, 'Canal Yard')
  await openCheckout({ lines: [{ name: 'Usucha' }, { name: 'Latte' }] })
  await switchToCanalYard(page)
  await expect(getVisibleText(page, REMOVAL_TITLE)).toBeVisible()

  await payWithNewCard(page)
  await expectOrderPlaced(page)
  await getButton(page, 'Back').click()

  await expect(getButton(page, 'Start order')).toBeVisible()
  await expect(getVisibleText(page, REMOVAL_TITLE)).toBeHidden()
})
