import { getButton, getVisibleText } from '../support/app-actions'
import { archiveLocation } from '../support/catalog-edits'
import { seedBag, test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { reorderNewestOrder } from '../support/history-actions'
import { getBagLine } from '../support/menu-actions'
import { placeCompletedOrder } from '../support/order-actions'

test('a usual from an archived location is reordered from Home', async ({
  page,
  cafe,
  member,
  openApp,
}) => {
  await placeCompletedOrder(cafe, member, [{ name: 'Latte' }], {
    locationName: 'Canal Yard',
  })
  await archiveLocation(cafe, 'Canal Yard')
  await openApp('/', member)

  await getButton(page, 'Reorder').click()

  await expect(getBagLine(page, 'Latte')).toBeVisible()
})

test('undoing a reorder does not return the bag to an archived location', async ({
  page,
  cafe,
  member,
  openApp,
}) => {
  const { id: locationId } = await cafe.findLocation('Canal Yard')
  await seedBag(page, { locationId, lines: [] })
  await placeCompletedOrder(cafe, member, [{ name: 'Latte' }])
  await openApp('/history', member)
  await reorderNewestOrder(page)
  await expect(getButton(page, 'Undo')).toBeVisible()
  await Promise.all([
    page.waitForResponse('**/locations'),
    archiveLocation(cafe, 'Canal Yard'),
  ])

  await getButton(page, 'Undo').click()

  await expect(
    getVisibleText(page, 'Now ordering from Alder Street'),
  ).toBeVisible()
})
