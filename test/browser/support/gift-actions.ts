import { getButton } from './app-actions'

export function getGiftField(page, name) {
  return page.getByRole('textbox', { name, exact: true })
}

/** Fills the open Gift coins form, and presses Review gift. */
export async function reviewGift(page, { phone, amount, message = '' }) {
  await getGiftField(page, "Friend's phone number").fill(phone)
  await getGiftField(page, 'Coins').fill(amount)
  await getGiftField(page, 'Message').fill(message)
  await getButton(page, 'Review gift').click()
}

export function confirmGift(page) {
  return getButton(page.getByRole('dialog'), /^Send [\d,]+ coins$/).click()
}

export async function sendGiftThroughScreen(page, gift) {
  await reviewGift(page, gift)
  await confirmGift(page)
}
