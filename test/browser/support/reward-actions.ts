import { expect } from '@playwright/test'

import { getButton, getVisibleText } from './app-actions'
import { advanceOrderToReady } from './order-actions'

/** The balance on Home, Rewards or Coin activity; `coins` is as displayed. */
export function getBalance(page, coins) {
  return page
    .getByRole('img', { name: /^Balance: / })
    .getByText(String(coins), { exact: true })
}

export function getTierBadge(page, tierName) {
  return page.getByRole('img', { name: `${tierName} tier`, exact: true })
}

/** `rewardClass` is "drink" or "treat". */
export function getRewardCard(page, rewardClass) {
  return getButton(page, new RegExp(`^Free ${rewardClass} · `))
}

export function getChoiceTile(page, itemName) {
  return getButton(page.getByRole('dialog'), new RegExp(`^${itemName} · `))
}

/** From the Rewards tab. Leaves the chooser open on its confirmation. */
export async function chooseRewardItem(page, rewardClass, itemName) {
  await getRewardCard(page, rewardClass).click()
  await getChoiceTile(page, itemName).click()
  await expect(getVisibleText(page, `${itemName} is in your bag`)).toBeVisible()
}

/** `buttonName` is "Close" or "View bag". */
export async function leaveChooser(page, buttonName) {
  const dialog = page.getByRole('dialog')
  await getButton(dialog, buttonName).click()
  await expect(dialog).toBeHidden()
}

/** Earns 120, spends 100, then has the 120 reversed: a balance of -100. */
export async function createOverdrawnMember(cafe) {
  const member = await cafe.createMember()
  const order = await cafe.placeOrder(member, [{ name: 'Tiramisu', qty: 2 }])
  await advanceOrderToReady(cafe, order)
  await cafe.placeOrder(member, [{ name: 'Latte', isReward: true }])
  await cafe.owner.post(`/staff/orders/${order.id}/refund`, {
    reason: 'Wrong order',
  })
  return member
}
