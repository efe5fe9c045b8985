import {
  getButton,
  getVisibleText,
  openBag,
  openTab,
} from './support/app-actions'
import {
  expectOrderPlaced,
  getHeading,
  listChargedAmounts,
  payWithNewCard,
} from './support/checkout-actions'
import { expect, test } from './support/fixtures'
import { getTicket, markReady, setPrepTime } from './support/kitchen-actions'
import { addItemFromMenu } from './support/menu-actions'
import { signInThroughScreen } from './support/sign-in-actions'

test('a guest orders, signs in, pays, waits and earns 124 coins', async ({
  cafe,
  openApp,
  openBackOffice,
  page,
}) => {
  // Unlike the consoleErrors fixture, this also counts failed requests.
  const loggedErrors = []
  const recordError = (message) => {
    if (message.type() === 'error')
      loggedErrors.push(`${message.text()} ${message.location().url}`)
  }
  page.on('console', recordError)

  await openApp()
  await addItemFromMenu(page, 'Matcha Latte')
  await addItemFromMenu(page, 'Matcha Crêpe Cake')
  await openBag(page)
  await getButton(page, 'Checkout').click()
  await signInThroughScreen(page, '(202) 555-0142')

  await expect(
    page.getByRole('group', { name: 'Subtotal: $12.40' }),
  ).toBeVisible()
  await page.getByLabel('Name for the order').fill('Ada')
  await payWithNewCard(page)
  await expectOrderPlaced(page)
  const [orderNumber] = (
    await getHeading(page, /^Order \d+$/).innerText()
  ).match(/\d+/)

  const kitchenPage = await openBackOffice('barista')
  kitchenPage.on('console', recordError)
  await expect(getTicket(kitchenPage, orderNumber)).toContainText('Ada')
  await setPrepTime(kitchenPage, orderNumber, 8)
  await expect(page.getByRole('timer')).toHaveText(/^07:\d\d$/)
  await markReady(kitchenPage, orderNumber)
  await expect(getVisibleText(page, 'You earned 124 coins')).toBeVisible()

  await getButton(page, 'Back').click()
  await expect(
    getVisibleText(page, `Order ${orderNumber} is ready`),
  ).toBeVisible()
  await openTab(page, 'Menu')
  await expect(getButton(page, /124 coins/)).toBeVisible()
  expect(listChargedAmounts(cafe)).toEqual([1342])
  expect(loggedErrors).toEqual([])
})
