import { getVisibleText } from '../support/app-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'

test("Checkout shows a line's options before payment", async ({
  openCheckout,
  page,
}) => {
  await openCheckout({ lines: [{ name: 'Ube Matcha' }] })

  await expect(getVisibleText(page, 'Whole milk · House matcha')).toBeVisible()
})
