import { getButton } from './app-actions'

const CARD_BUTTONS = { decline: 'Declined', timeout: 'Times out' }

export function getPayButton(page) {
  return getButton(page, /^Pay \$/)
}

/** Presses Pay on Checkout, and returns the processor's card sheet. */
export async function openCardSheet(page) {
  await page.getByRole('radio', { name: 'New card' }).click()
  await getPayButton(page).click()
  return page.getByRole('dialog', { name: 'Card details' })
}

/** `outcome` is "approve", "decline" or "timeout". */
export async function confirmPayment(sheet, outcome = 'approve') {
  if (outcome !== 'approve') {
    await sheet.getByRole('radio', { name: CARD_BUTTONS[outcome] }).click()
  }
  await getButton(sheet, /^Confirm \$/).click()
  await sheet.waitFor({ state: 'hidden' })
}

export async function payWithNewCard(page, outcome?) {
  await confirmPayment(await openCardSheet(page), outcome)
}
