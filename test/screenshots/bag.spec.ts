import {
  getButton,
  getVisibleText,
  openBag,
} from '../browser/support/app-actions'
import {
  markSoldOut,
  setDrinkRewardCost,
  updateItem,
} from '../browser/support/catalog-edits'
import { expect, test } from '../browser/support/fixtures'
import {
  addItemFromMenu,
  getBagLine,
  openItemFromMenu,
} from '../browser/support/menu-actions'
import { captureApp } from './capture'

test('a full bag, then menu changes', async ({ page, openApp, cafe }) => {
  await openApp('/menu', await cafe.createMember({ coinBalance: 220 }))
  await addItemFromMenu(page, 'Tiramisu')
  await openItemFromMenu(page, 'Ube Matcha')
  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await page.getByLabel('Special request').fill('Light ice, please')
  await getButton(page, 'More Ube Matcha').click()
  await getButton(page, /^Add to bag/).click()
  await openBag(page)
  await getButton(getBagLine(page, 'Ube Matcha'), 'Use 100 coins').click()
  await captureApp(page, 'bag')

  await markSoldOut(cafe, 'Tiramisu')
  await updateItem(cafe, 'Ube Matcha', { priceCents: 700 })
  await setDrinkRewardCost(cafe, 300)
  await expect(getVisibleText(page, /no longer cover/)).toBeVisible()
  await captureApp(page, 'bag-problems')
})

test('an offline bag, then an empty one', async ({ page, openApp, cafe }) => {
  await openApp('/menu')
  await addItemFromMenu(page, 'Tomato Mozzarella Bagel')
  await openBag(page)
  await cafe.setFault('offline')
  await expect(getButton(page, /You're offline/)).toBeVisible()
  await captureApp(page, 'bag-offline')

  await cafe.setFault('none')
  await expect(getButton(page, 'Checkout')).toBeEnabled()
  await getButton(page, 'Remove Tomato Mozzarella Bagel').click()
  await captureApp(page, 'bag-empty')
})
