import { getVisibleText } from '../browser/support/app-actions'
import { archiveLocation } from '../browser/support/catalog-edits'
import { test } from '../browser/support/checkout-fixtures'
import { expect } from '../browser/support/fixtures'
import { captureApp } from './capture'

test('checkout after its location was archived', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const { id: locationId } = await cafe.findLocation('Canal Yard')
  await archiveLocation(cafe, 'Canal Yard')
  await openCheckout({ locationId })
  await expect(getVisibleText(page, 'Now ordering from')).toBeVisible()
  await captureApp(page, 'checkout-location-replaced')
})
