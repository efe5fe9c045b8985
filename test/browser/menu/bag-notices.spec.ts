import { MAX_ORDER_LINES } from '@second-steep/domain/limits'

import { getButton, getVisibleText } from '../support/app-actions'
import { muteLiveConnection } from '../support/checkout-actions'
import { createBagLine, seedBag } from '../support/checkout-fixtures'
import { expect, test } from '../support/fixtures'

test('a full bag refuses another item with the reason', async ({
  page,
  openApp,
  cafe,
}) => {
  const latte = await cafe.findItem('Latte')
  const lines = Array.from({ length: MAX_ORDER_LINES }, (_, index) => ({
    ...createBagLine(latte),
    request: `Cup ${index}`,
  }))
  await seedBag(page, { lines })
  await openApp(`/item/${latte.id}`)

  await getButton(page, /^Add to bag/).click()

  await expect(getVisibleText(page, 'Your bag is full')).toBeVisible()
})

test('a retry enables Checkout after the menu failed to load', async ({
  page,
  openApp,
  cafe,
}) => {
  await muteLiveConnection(page)
  await page.route('**/menu?*', (route) => route.fulfill({ status: 500 }))
  await seedBag(page, { lines: [createBagLine(await cafe.findItem('Latte'))] })
  await openApp('/bag')
  await expect(page.getByRole('alert')).toContainText(
    "We couldn't check your bag",
  )

  await page.unroute('**/menu?*')
  await getButton(page, 'Try again').click()

  await expect(getButton(page, 'Checkout')).toBeEnabled()
})
