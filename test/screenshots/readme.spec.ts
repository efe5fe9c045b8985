import { mkdir } from 'node:fs/promises'

import sharp from 'sharp'

import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton, openTab } from '../browser/support/app-actions'
import { test } from '../browser/support/fixtures'

const IMAGE_DIRECTORY = 'docs/images'
const SETTLE_DURATION_MS = 2000
const ROUNDED_MASK = Buffer.from(
  '<svg width="780" height="1688"><rect width="100%" height="100%" rx="64"/></svg>',
)

test.use({ deviceScaleFactor: 2 })

async function captureRoundedScreen(page) {
  await page.waitForTimeout(SETTLE_DURATION_MS)
  return sharp(await page.screenshot())
    .composite([{ input: ROUNDED_MASK, blend: 'dest-in' }])
    .toBuffer()
}

test("the README's strip of screens", async ({ page, cafe, openApp }) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  await openApp('/', sam)
  await getButton(page, 'Reorder').waitFor()
  const home = await captureRoundedScreen(page)

  await getButton(page, /Ready to redeem/).click()
  const chooser = await captureRoundedScreen(page)
  await getButton(page, 'Close').click()

  await openTab(page, 'Menu')
  const menu = await captureRoundedScreen(page)

  await openTab(page, 'History')
  const history = await captureRoundedScreen(page)

  const order = await cafe.placeOrder(sam, [
    { name: 'Matcha Latte' },
    { name: 'Matcha Crêpe Cake' },
  ])
  await cafe.owner.post(`/staff/orders/${order.id}/prepare`, { prepMinutes: 8 })
  cafe.standIns.clock.advanceTime(90_000)
  await page.emulateMedia({ colorScheme: 'dark' })
  await getButton(page, 'Track order').click()
  await getButton(page, 'Notify me').click()
  const tracking = await captureRoundedScreen(page)

  await mkdir(IMAGE_DIRECTORY, { recursive: true })
  await sharp([home, menu, chooser, history, tracking], {
    join: { across: 5, shim: 40, background: 'transparent' },
  }).toFile(`${IMAGE_DIRECTORY}/app.webp`)
})
