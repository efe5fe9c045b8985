import { expect } from '@playwright/test'

/** `title` is "New", "Preparing" or "Ready". */
export function getColumn(kitchenPage, title) {
  return kitchenPage.getByRole('region', { name: title, exact: true })
}

/** `scope` is the kitchen page or one of its columns. */
export function getTicket(scope, orderNumber) {
  return scope.getByRole('article', {
    name: `Order ${orderNumber}`,
    exact: true,
  })
}

function clickTicketButton(kitchenPage, orderNumber, name) {
  return getTicket(kitchenPage, orderNumber)
    .getByRole('button', { name, exact: true })
    .click()
}

/** Accepts a new order; `prepMinutes` is 3, 5, 8 or 12. */
export async function setPrepTime(kitchenPage, orderNumber, prepMinutes) {
  await clickTicketButton(kitchenPage, orderNumber, `${prepMinutes} minutes`)
  await expect(
    getTicket(getColumn(kitchenPage, 'Preparing'), orderNumber),
  ).toBeVisible()
}

export async function markReady(kitchenPage, orderNumber) {
  await clickTicketButton(kitchenPage, orderNumber, 'Mark ready')
  await expect(
    getTicket(getColumn(kitchenPage, 'Ready'), orderNumber),
  ).toBeVisible()
}

export async function handOver(kitchenPage, orderNumber) {
  await clickTicketButton(kitchenPage, orderNumber, 'Hand over')
  await expect(getTicket(kitchenPage, orderNumber)).toBeHidden()
}

export async function cancelOrder(kitchenPage, orderNumber, reason) {
  await clickTicketButton(kitchenPage, orderNumber, 'Cancel order')
  const dialog = kitchenPage.getByRole('dialog')
  await dialog.getByLabel('Reason').fill(reason)
  await dialog.getByRole('button', { name: 'Cancel order' }).click()
  await expect(dialog).toBeHidden()
}
