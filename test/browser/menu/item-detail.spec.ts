import { getButton, getVisibleText, openBag } from '../support/app-actions'
import { markSoldOut } from '../support/catalog-edits'
import { expect, test } from '../support/fixtures'
import {
  confirmLocationSheet,
  getAddButton,
  getBagLine,
} from '../support/menu-actions'

async function getItemPath(cafe, name, locationName?) {
  return `/item/${(await cafe.findItem(name, locationName)).id}`
}

test('options, quantity and request reach the bag at the live total', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp(await getItemPath(cafe, 'Latte'))
  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await page.getByRole('checkbox', { name: 'Extra shot' }).click()
  await page.getByRole('checkbox', { name: 'Vanilla shot' }).click()
  await expect(
    page.getByRole('checkbox', { name: 'Hazelnut shot' }),
  ).toBeDisabled()
  await page.getByLabel('Special request').fill('no nuts 🥜')
  await getButton(page, 'More Latte').click()
  await getButton(page, 'Add to bag · $14.00').click()
  await openBag(page)

  const line = getBagLine(page, 'Latte')
  await expect(line).toContainText(
    'Oat milk · Extra shot · Vanilla shot · “no nuts 🥜”',
  )
  await expect(line).toContainText('$14.00')
})

test('a request is limited to 140 code points', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp(await getItemPath(cafe, 'Tiramisu'))
  await page.getByLabel('Special request').fill(`${'a'.repeat(139)}🥜`)
  await expect(getVisibleText(page, '140/140')).toBeVisible()
  await expect(getButton(page, /^Add to bag/)).toBeEnabled()

  await page.getByLabel('Special request').press('a')
  await expect(page.getByRole('alert')).toContainText('up to 140 characters')
  await expect(getButton(page, 'Check your request')).toBeDisabled()
})

test('Back asks before discarding a typed request', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp(await getItemPath(cafe, 'Tiramisu'))
  await page.getByLabel('Special request').fill('Two spoons')
  await getButton(page, 'Back').click()
  const sheet = page.getByRole('dialog', { name: 'Discard your request?' })
  await getButton(sheet, 'Discard').click()

  await expect(getButton(page, 'Bag, empty')).toBeVisible()
})

test('the plus opens the item when its default is sold out', async ({
  page,
  openApp,
  cafe,
}) => {
  await markSoldOut(cafe, 'Matcha Latte', 'Whole milk')
  await openApp('/menu')
  await getAddButton(page, 'Matcha Latte').click()

  await expect(page.getByRole('radio', { name: 'Whole milk' })).toBeDisabled()
  await expect(getButton(page, 'Choose milk')).toBeDisabled()
})

test('initial choices leave a missing required choice unfilled', async ({
  page,
  openApp,
  cafe,
}) => {
  const latte = await cafe.findItem('Latte')
  const extraShot = latte.groups[1].options[0]
  await openApp(`/item/${latte.id}?optionIds=${extraShot.id}&qty=2&request=Hot`)
  await expect(getButton(page, 'Choose milk')).toBeDisabled()
  await expect(page.getByLabel('Special request')).toHaveValue('Hot')

  await page.getByRole('radio', { name: 'Soy milk' }).click()
  await expect(getButton(page, 'Add to bag · $12.40')).toBeEnabled()
})

test('the button turns amber once the required choice is made', async ({
  page,
  openApp,
  cafe,
}) => {
  const latte = await cafe.findItem('Latte')
  await openApp(`/item/${latte.id}?optionIds=`)
  await expect(getButton(page, 'Choose milk')).toBeDisabled()

  await page.getByRole('radio', { name: 'Soy milk' }).click()

  await expect(getButton(page, /^Add to bag/)).toHaveCSS(
    'background-color',
    'rgb(247, 167, 55)',
  )
})

test('a link to a removed item says that it is gone', async ({
  page,
  openApp,
  cafe,
}) => {
  const latte = await cafe.findItem('Latte')
  await cafe.owner.delete(`/staff/items/${latte.id}`)
  await openApp(`/item/${latte.id}`)

  await expect(
    getVisibleText(page, 'This item is no longer on the menu'),
  ).toBeVisible()
})

test("a link to another location's item offers that location", async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp(await getItemPath(cafe, 'House Beans', 'Canal Yard'))
  await expect(getVisibleText(page, 'Not served at Alder Street')).toBeVisible()
  await getButton(page, 'Change location').click()
  await confirmLocationSheet(page, { location: 'Canal Yard' })

  await expect(getButton(page, 'Add to bag · $15.00')).toBeEnabled()
})

test('the reward form adds one item and charges only its extras', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp(
    await getItemPath(cafe, 'Latte'),
    await cafe.createMember({ coinBalance: 120 }),
  )
  await getButton(page, 'More Latte').click()
  await page.getByRole('checkbox', { name: 'Use 100 coins' }).click()
  await page.getByRole('radio', { name: 'Oat milk' }).click()
  await getButton(page, 'Add to bag · $0.70').click()
  await getButton(page, 'Bag, 1 item').click()

  await expect(getBagLine(page, 'Latte')).toContainText(
    /\$0\.00.*Oat milk\+\$0\.70.*Reward/,
  )
})
