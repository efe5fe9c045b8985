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
  routeOrderRequests,
  waitForOrderRequest,
} from '../support/checkout-actions'
import { test } from '../support/checkout-fixtures'
import { expect } from '../support/fixtures'
import { getTicket } from '../support/kitchen-actions'

const NOT_RECEIVED_TITLE = "We haven't received your order"

/** The processor still charges, but times out until the result is called. */
function withholdChargeOutcomes(cafe) {
  const { payments, clock } = cafe.standIns
  const charge = payments.charge.bind(payments)
  payments.charge = (...parameters) =>
    charge(...parameters).then(() => ({ status: 'unknown' }))
  return async function releaseOutcomes() {
    payments.charge = charge
    clock.advanceTime(60_000)
    await cafe.devConsole.post('/sweep')
  }
}

/** Pays with a request that fails in transit, and returns its late delivery. */
async function payWithDelayedRequest(page, member) {
  await routeOrderRequests(page, (route) => route.abort())
  const [request] = await Promise.all([
    waitForOrderRequest(page),
    payWithNewCard(page),
  ])
  await expect(getVisibleText(page, NOT_RECEIVED_TITLE)).toBeVisible()
  await page.unrouteAll()
  const headers = { 'idempotency-key': request.headers()['idempotency-key'] }
  return () => member.post('/orders', request.postDataJSON(), headers)
}

test('a processor timeout and a restart end in one paid order in the kitchen', async ({
  cafe,
  member,
  openBackOffice,
  openCheckout,
  page,
}) => {
  const releaseOutcomes = withholdChargeOutcomes(cafe)
  await openCheckout()
  await payWithNewCard(page, 'timeout')
  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await page.reload()
  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await releaseOutcomes()
  await expectOrderPlaced(page)

  const [order] = await listOrders(member)
  expect(listChargedAmounts(cafe)).toEqual([520])
  await expect(
    getTicket(await openBackOffice('barista'), order.number),
  ).toBeVisible()
})

test('a paid order whose answer was lost leaves the bag after a restart', async ({
  cafe,
  openCheckout,
  page,
}) => {
  await routeOrderRequests(page, (route) => route.fetch())
  await openCheckout()
  await payWithNewCard(page)
  await expect.poll(() => listChargedAmounts(cafe)).toEqual([520])
  await page.goto('/')

  await expect(getButton(page, /^Order \d+ placed/)).toBeVisible()
  await expect(getButton(page, 'Bag, empty')).toBeVisible()
  expect(listChargedAmounts(cafe)).toEqual([520])
})

test('a payment that fails as the connection drops is not resent by itself', async ({
  cafe,
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  const sheet = await openCardSheet(page)
  await cafe.setFault('offline')
  await confirmPayment(sheet)
  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await cafe.setFault('none')

  await expect(getVisibleText(page, NOT_RECEIVED_TITLE)).toBeVisible()
  await page.waitForResponse(/by-key/)
  await expect(getPayButton(page)).toBeEnabled()
  expect(await listOrders(member)).toEqual([])
})

test('a request that arrives after its retry is not charged', async ({
  cafe,
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  const deliverRequest = await payWithDelayedRequest(page, member)
  await payWithNewCard(page)
  await expectOrderPlaced(page)
  await deliverRequest()

  expect(listChargedAmounts(cafe)).toEqual([520])
})

test('a request that arrives during a retry with another tip is the only charge', async ({
  cafe,
  member,
  openCheckout,
  page,
}) => {
  await openCheckout()
  const deliverRequest = await payWithDelayedRequest(page, member)
  await getRadio(page, '20%').click()
  const sheet = await openCardSheet(page)
  await deliverRequest()
  await confirmPayment(sheet)
  await expectOrderPlaced(page)

  expect(listChargedAmounts(cafe)).toEqual([520])
})

test('a decline learned after a restart shows on Home, and allows a new payment', async ({
  cafe,
  openCheckout,
  page,
}) => {
  const releaseOutcomes = withholdChargeOutcomes(cafe)
  await openCheckout()
  await payWithNewCard(page, 'decline')
  await expect(getHeading(page, 'Checking your payment')).toBeVisible()
  await page.goto('/')
  await expect(getButton(page, /^Checking your payment/)).toBeVisible()
  await releaseOutcomes()

  await expect(page.getByRole('alert')).toContainText('Your card was declined.')
  await getButton(page, 'Back to checkout').click()
  await payWithNewCard(page)
  await expectOrderPlaced(page)
})
