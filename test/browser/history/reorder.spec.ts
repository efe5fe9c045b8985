import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import {
  getButton,
  getVisibleText,
  openBag,
  waitUntilCached,
} from '../support/app-actions'
import { markSoldOut } from '../support/catalog-edits'
import { getPayButton, payWithNewCard } from '../support/checkout-actions'
import { expect, test } from '../support/fixtures'
import { getHistoryCards, reorderNewestOrder } from '../support/history-actions'
import { addItemFromMenu } from '../support/menu-actions'
import { placeCompletedOrder } from '../support/order-actions'

async function expectBagCount(page, expectedLabel) {
  await getButton(page, 'Back').click()
  await expect(getButton(page, `Bag, ${expectedLabel}`)).toBeVisible()
}

test('the usual goes from Home to a paid order in three taps', async ({
  page,
  cafe,
  openApp,
}) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await openApp('/', sam)

  await getButton(page, 'Reorder').click()
  await getButton(page, 'Checkout').click()
  await getPayButton(page).click()

  await expect(page).toHaveURL(/\/track\//)
  expect((await sam.get('/orders')).body.items[0]).toMatchObject({
    status: 'paid',
    lines: [{ name: 'Ube Matcha', unitCents: 720 }],
  })
})

test.describe('an order of two oat lattes and a reward', () => {
  let member
  let order

  test.beforeEach(async ({ page, cafe, openApp }) => {
    member = await cafe.createMember({ coinBalance: 300 })
    order = await placeCompletedOrder(cafe, member, [
      { name: 'Latte', qty: 2, options: ['Oat milk'], request: 'Extra hot' },
      { name: 'Tiramisu', isReward: true },
    ])
    await openApp('/history', member)
    await expect(getHistoryCards(page)).toHaveCount(1)
  })

  test('names a changed price', async ({ page, cafe }) => {
    await cafe.owner.patch(`/staff/items/${order.lines[0].itemId}`, {
      priceCents: 500,
    })
    await reorderNewestOrder(page)
    await expect(
      getVisibleText(page, 'Latte is now $5.70 (was $5.50).'),
    ).toBeVisible()
  })

  test('brings the reward back as a paid line that can use coins', async ({
    page,
  }) => {
    await reorderNewestOrder(page)

    await expect(
      getVisibleText(page, 'Tiramisu was a reward last time'),
    ).toBeVisible()
    await expect(getButton(page, /^Use 150 coins/)).toBeVisible()
  })

  test('offers "Choose again" for a sold-out option, with the other choices kept', async ({
    page,
    cafe,
  }) => {
    await markSoldOut(cafe, 'Latte', 'Oat milk')
    await reorderNewestOrder(page)
    await getButton(page, 'Choose again: Latte').click()

    await expect(
      page.getByRole('radio', { name: 'Whole milk' }),
    ).not.toBeChecked()
    await expect(
      page.getByRole('textbox', { name: /Special request/ }),
    ).toHaveValue('Extra hot')
  })

  test('leaves the bag alone when nothing can be added', async ({
    page,
    cafe,
  }) => {
    for (const line of order.lines) await markSoldOut(cafe, line.name)
    await reorderNewestOrder(page)

    await expect(getVisibleText(page, "We couldn't add anything")).toBeVisible()
    await expectBagCount(page, 'empty')
  })

  test('is undone from the notice', async ({ page }) => {
    await reorderNewestOrder(page)
    await getButton(page, 'Undo').click()
    await expect(getVisibleText(page, 'Your bag is empty')).toBeVisible()
  })

  test('is added once by a double tap', async ({ page }) => {
    await getButton(page, 'Reorder').evaluate((button) => {
      button.click()
      button.click()
    })
    await expectBagCount(page, '3 items')
  })

  test('is added from the cached menu when offline', async ({ page, cafe }) => {
    await waitUntilCached(page, 'modifierGroups')
    await cafe.setFault('offline')
    await reorderNewestOrder(page)
    await expectBagCount(page, '3 items')
  })

  test('is payable after adding a cookie', async ({ page }) => {
    await reorderNewestOrder(page)
    await getButton(page, 'Back').click()
    await addItemFromMenu(page, 'Chocolate Chunk Cookie')
    await openBag(page)
    await getButton(page, 'Checkout').click()
    await payWithNewCard(page)

    await expect(page).toHaveURL(/\/track\//)
    expect((await member.get('/orders')).body.items[0].lines).toHaveLength(3)
  })
})

test("an empty bag takes the order's location and mode, and says so", async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/history', await cafe.signIn(MEMBER_LOGINS.sam.phone))
  await page.getByLabel('Search your orders').fill('halloumi')
  await expect(getHistoryCards(page)).toHaveText([/Halloumi Fries/])

  await reorderNewestOrder(page)

  await expect(
    getVisibleText(page, 'Your bag is set to Dine in at Canal Yard.'),
  ).toBeVisible()
})
