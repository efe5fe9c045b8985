import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton, getVisibleText } from '../browser/support/app-actions'
import {
  confirmPayment,
  getHeading,
  getPayButton,
  getRadio,
  openCardSheet,
} from '../browser/support/checkout-actions'
import { test } from '../browser/support/checkout-fixtures'
import { captureApp } from './capture'

test('checkout with a saved card', async ({ cafe, openCheckout, page }) => {
  await openCheckout({
    member: await cafe.signIn(MEMBER_LOGINS.sam.phone),
    lines: [
      { name: 'Tomato Mozzarella Bagel' },
      { name: 'Latte', isReward: true },
      { name: 'Tiramisu' },
    ],
    mode: 'dineIn',
    tableNumber: 7,
  })
  await getRadio(page, '15%').click()
  await captureApp(page, 'checkout')

  const sheet = await openCardSheet(page)
  await captureApp(page, 'checkout-card-sheet')
  await confirmPayment(sheet, 'decline')
  await page.getByRole('alert').waitFor()
  await captureApp(page, 'checkout-declined')
})

test('checkout below the minimum charge', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout({
    member: await cafe.createMember({ coinBalance: 100 }),
    lines: [{ name: 'Latte', isReward: true }],
  })
  await getRadio(page, 'Custom').click()
  await page.getByLabel('Custom tip').fill('0.25')
  await captureApp(page, 'checkout-minimum')
})

test('checkout with an unknown outcome', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getPayButton(page).click()
  await captureApp(page, 'checkout-wallet-sheet')
  await cafe.setFault('offline')
  await confirmPayment(page.getByRole('dialog'))
  await captureApp(page, 'checkout-checking')

  await cafe.setFault('none')
  await getVisibleText(page, "We haven't received your order").waitFor()
  const item = await cafe.findItem('Latte')
  await cafe.owner.patch(`/staff/items/${item.id}`, { priceCents: 500 })
  await getVisibleText(page, 'A price has changed').waitFor()
  await cafe.setFault('offline')
  await captureApp(page, 'checkout-offline')
  await cafe.setFault('none')
  await getButton(page, 'Back').click()
  await captureApp(page, 'home-unfinished-payment')
})

test('checkout without a member or a bag', async ({
  member,
  openApp,
  page,
}) => {
  await openApp('/checkout')
  await getHeading(page, 'Sign in to pay').waitFor()
  await captureApp(page, 'checkout-guest')
  await openApp('/checkout', member)
  await getHeading(page, 'Your bag is empty').waitFor()
  await captureApp(page, 'checkout-empty')
})
