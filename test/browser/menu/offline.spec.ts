import {
  getButton,
  getVisibleText,
  waitUntilCached,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  getAddButton,
  getBagLine,
  getMenuRow,
  getSearchField,
} from '../support/menu-actions'

const BAG_KEY = 'second-steep.bag'
const CACHE_KEY = 'second-steep.query-cache'
const THREE_DAYS_MS = 3 * 24 * 60 * 60 * 1000

function readStorage(page, key) {
  return page.evaluate((name) => localStorage.getItem(name), key)
}

function writeSavedBag(page, text) {
  return page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [BAG_KEY, text],
  )
}

test('the menu opens offline three days after a failed refetch', async ({
  page,
  openApp,
  cafe,
}) => {
  await openApp('/menu')
  await waitUntilCached(page, 'Tiramisu')
  await cafe.setFault('offline')
  await page.reload()
  await expect(getVisibleText(page, "You're offline")).toBeVisible()
  await expect
    .poll(() => readStorage(page, CACHE_KEY))
    .toMatch(/"errorUpdateCount":[1-9]/)

  await page.clock.setSystemTime(Date.now() + THREE_DAYS_MS)
  await page.reload()
  await getSearchField(page).fill('tiramisu')
  await expect(getMenuRow(page, 'Tiramisu')).toBeVisible()
})

test('a first launch offline offers a retry, and recovers', async ({
  page,
  openApp,
  cafe,
}) => {
  // Without the health probe and the live connection, only a retry recovers.
  await page.route('**/health', (route) => route.abort())
  await page.routeWebSocket(/\/live/, () => undefined)
  await cafe.setFault('offline')
  await openApp('/menu')
  await expect(getVisibleText(page, "You're offline")).toBeVisible()

  await cafe.setFault('none')
  await getButton(page, 'Try again').click()
  await expect(getMenuRow(page, 'Matcha Latte')).toBeVisible()
})

test('a damaged saved bag keeps its intact lines', async ({
  page,
  openApp,
}) => {
  await openApp('/menu')
  await getAddButton(page, 'Strawberry Matcha').click()
  await getAddButton(page, 'Matcha Latte').click()
  const savedBag = JSON.parse(await readStorage(page, BAG_KEY))
  savedBag.state.lines[0].options = null
  await writeSavedBag(page, JSON.stringify(savedBag))
  await page.goto('/bag')

  await expect(getBagLine(page, 'Matcha Latte')).toBeVisible()
  await expect(getBagLine(page, 'Strawberry Matcha')).toBeHidden()
})

test('an unreadable saved bag starts a new one', async ({ page, openApp }) => {
  await openApp('/menu')
  await getAddButton(page, 'Matcha Latte').click()
  await writeSavedBag(page, '{"state":{"lines":[{')
  await page.reload()
  await getAddButton(page, 'Matcha Latte').click()

  await expect(getButton(page, 'Bag, 1 item')).toBeVisible()
})
