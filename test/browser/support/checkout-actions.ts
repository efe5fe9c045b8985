import { expect } from '@playwright/test'

import { getButton } from './app-actions'

const OUTCOME_LABELS = { decline: 'Declined', timeout: 'Times out' }

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true })
}

export function getRadio(scope, name) {
  return scope.getByRole('radio', { name, exact: true })
}

export function getPayButton(page) {
  return getButton(page, /^Pay \$/)
}

/** Presses Pay on Checkout, and returns the processor's card sheet. */
export async function openCardSheet(page) {
  await getRadio(page, 'New card').click()
  await getPayButton(page).click()
  const sheet = page.getByRole('dialog', { name: 'Card details' })
  await sheet.waitFor()
  return sheet
}

/** `outcome` is "approve", "decline" or "timeout". */
export async function confirmPayment(sheet, outcome = 'approve') {
  if (outcome !== 'approve')
    await getRadio(sheet, OUTCOME_LABELS[outcome]).click()
  await getButton(sheet, /^Confirm \$/).click()
  await sheet.waitFor({ state: 'hidden' })
}

export async function payWithNewCard(page, outcome?) {
  await confirmPayment(await openCardSheet(page), outcome)
}

// History reads the same path with GET.
const isOrderRequest = (request) =>
  request.method() === 'POST' && request.url().endsWith('/orders')

export function waitForOrderRequest(page) {
  return page.waitForRequest(isOrderRequest)
}

export function routeOrderRequests(page, handleRoute) {
  return page.route('**/orders', (route, request) =>
    isOrderRequest(request) ? handleRoute(route) : route.fallback(),
  )
}

export function expectOrderPlaced(page) {
  return expect(getHeading(page, 'The cafe has your order')).toBeVisible()
}

/** The money that the processor really took, in cents. */
export function listChargedAmounts(cafe) {
  return cafe.standIns.payments.charges.map(({ amountCents }) => amountCents)
}

export async function listOrders(member) {
  return (await member.get('/orders')).body.items
}

export function waitForPushToken(member) {
  return expect
    .poll(async () => (await member.get('/me')).body.pushToken)
    .not.toBeNull()
}

/** Accepts the prompt on the open tracking screen. */
export async function allowNotifications(page, member) {
  await getButton(page, 'Notify me').click()
  await waitForPushToken(member)
}

/** The app's live socket opens, and then receives nothing. */
export function muteLiveConnection(page) {
  return page.routeWebSocket(/\/live$/, () => undefined)
}
