import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { getButton, getVisibleText } from '../support/app-actions'
import {
  confirmPayment,
  expectOrderPlaced,
  getHeading,
  getPayButton,
  getRadio,
  listChargedAmounts,
  listOrders,
  openCardSheet,
  payWithNewCard,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { addItemFromMenu, confirmLocationSheet } from '../support/menu-actions'

const FREE_LATTE = [{ name: 'Latte', isReward: true }]

async function startNextCheckout(page) {
  await expectOrderPlaced(page)
  await getButton(page, 'Back').click()
  await addItemFromMenu(page, 'Espresso')
  await getButton(page, 'Bag, 1 item').click()
  await getButton(page, 'Checkout').click()
}

test('Back after paying opens Home, with the order and an empty bag', async ({
  openCheckout,
  page,
}) => {
  await openCheckout()
  await payWithNewCard(page)
  await expectOrderPlaced(page)
  await getButton(page, 'Back').click()

  await expect(getButton(page, /^Order \d+ placed/)).toBeVisible()
  await expect(getButton(page, 'Bag, empty')).toBeVisible()
})

test('the table chosen at checkout applies to that order only', async ({
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getButton(page, /^Pickup.*Change$/).click()
  await confirmLocationSheet(page, { mode: 'Dine in', table: '7' })
  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect(await listOrders(member)).toMatchObject([
    { mode: 'dineIn', tableNumber: 7 },
  ])
  const storedBag = await page.evaluate(() =>
    localStorage.getItem('second-steep.bag'),
  )
  expect(JSON.parse(storedBag).state.tableNumber).toBeNull()
})

test('a declined card and then another card make one charge and one order', async ({
  cafe,
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await payWithNewCard(page, 'decline')
  await expect(page.getByRole('alert')).toContainText(
    'Your card was declined. Try another card.',
  )
  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect(listChargedAmounts(cafe)).toEqual([520])
  expect(await listOrders(member)).toHaveLength(1)
})

test('two quick presses on Pay with a saved card charge once', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout({ member: await cafe.signIn(MEMBER_LOGINS.sam.phone) })
  await expect(getRadio(page, /^Visa •••• 4821/)).toBeChecked()
  await expect(getPayButton(page)).toBeEnabled()
  await getPayButton(page).evaluate((button) => {
    button.click()
    button.click()
  })
  await expectOrderPlaced(page)

  expect(listChargedAmounts(cafe)).toEqual([520])
})

test('Pay is disabled during a double tap on Checkout', async ({
  openCheckout,
  page,
}) => {
  await page.clock.install()
  await openCheckout({ lines: FREE_LATTE })
  await getButton(page, 'Back').click()
  await getButton(page, 'Bag, 1 item').click()
  await expect(getButton(page, 'Checkout')).toBeEnabled()
  await page.clock.pauseAt(Date.now() + 60_000)

  await getButton(page, 'Checkout').click()

  await page.clock.runFor(300)
  await expect(getButton(page, 'Place order')).toBeDisabled()
  await page.clock.resume()
  await expect(getButton(page, 'Place order')).toBeEnabled()
})

test('a card saved at checkout is preselected next time', async ({
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getRadio(page, 'New card').click()
  await page.getByRole('switch', { name: 'Save card' }).click()
  await payWithNewCard(page)
  await startNextCheckout(page)

  await expect(getRadio(page, /^Visa •••• 4242/)).toBeChecked()
})

test('the last method used is preselected over a saved card', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout({ member: await cafe.signIn(MEMBER_LOGINS.sam.phone) })
  await getRadio(page, 'Wallet pay').click()
  await getPayButton(page).click()
  await confirmPayment(page.getByRole('dialog', { name: 'Wallet' }))
  await startNextCheckout(page)

  await expect(getRadio(page, 'Wallet pay')).toBeChecked()
})

test('an expired card is marked and cannot be chosen', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await cafe.context.database
    .updateTable('savedCards')
    .set({ expYear: 2020 })
    .execute()
  await openCheckout({ member: await cafe.signIn(MEMBER_LOGINS.sam.phone) })

  await expect(getRadio(page, 'Visa •••• 4821 Expired')).toBeDisabled()
})

test("no card number reaches the cafe's server", async ({
  openCheckout,
  page,
}) => {
  const requests = []
  page.on('request', (request) =>
    requests.push(`${request.url()} ${request.postData()}`),
  )
  await openCheckout()
  const sheet = await openCardSheet(page)
  await expect(sheet).toContainText('4242 4242 4242 4242')
  await confirmPayment(sheet)
  await expectOrderPlaced(page)

  expect(requests.join('\n')).toContain('tok_approve_')
  expect(requests.join('\n')).not.toMatch(/(4242\D?){3}/)
})

test('closing the card sheet places no order', async ({
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getButton(await openCardSheet(page), 'Close').click()

  await expect(getPayButton(page)).toBeEnabled()
  expect(await listOrders(member)).toEqual([])
})

test('a bag holding only a reward is placed without a card', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout({ lines: FREE_LATTE })
  await expect(getButton(page, 'Place order')).toBeEnabled()
  await expect(getHeading(page, 'Pay with')).toBeHidden()
  await getButton(page, 'Place order').click()
  await expectOrderPlaced(page)

  expect(listChargedAmounts(cafe)).toEqual([])
})

test('a reward and a $0.25 tip are blocked by the minimum charge', async ({
  member,
  openCheckout,
  page,
}) => {
  await openCheckout({ lines: FREE_LATTE })
  await getRadio(page, 'Custom').click()
  await page.getByLabel('Custom tip').fill('0.25')

  await expect(
    getVisibleText(page, 'The smallest card payment is $0.50'),
  ).toBeVisible()
  await expect(getButton(page, 'Minimum payment $0.50')).toBeDisabled()
  expect((await member.get('/me')).body.coinBalance).toBe(120)
})

test('a custom tip over $50 blocks payment until it is corrected', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getRadio(page, 'Custom').click()
  await page.getByLabel('Custom tip').fill('50.01')
  await expect(page.getByRole('alert')).toContainText(
    'A custom tip can be up to $50.00.',
  )
  await expect(getButton(page, 'Check your tip')).toBeDisabled()
  await page.getByLabel('Custom tip').fill('4,35')
  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect(listChargedAmounts(cafe)).toEqual([520 + 435])
})

test('choosing a tip of 20 % and then 0 % leaves no tip', async ({
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  await getRadio(page, '20%').click()
  await expect(getButton(page, 'Pay $6.16')).toBeVisible()
  await getRadio(page, '0%').click()
  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect(await listOrders(member)).toMatchObject([
    { tipCents: 0, totalCents: 520 },
  ])
})

test('a name typed at checkout is saved to the member', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const member = await cafe.createMember()
  await openCheckout({ member })
  await page.getByLabel('Name for the order').fill('  Zoë ')
  await payWithNewCard(page)
  await expectOrderPlaced(page)

  expect((await member.get('/me')).body.name).toBe('Zoë')
})
