import {
  BinaryBitmap,
  Code128Reader,
  HybridBinarizer,
  RGBLuminanceSource,
} from '@zxing/library'
import sharp from 'sharp'

import {
  getButton,
  getVisibleText,
  waitUntilCached,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'

/** Captures the white panel only: ZXing misreads a row with a dark margin. */
async function scanBarcode(page) {
  const panel = page.getByRole('img', { name: /^Membership barcode/ })
  const { data, info } = await sharp(await panel.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const source = new RGBLuminanceSource(
    new Uint8ClampedArray(data),
    info.width,
    info.height,
  )
  return new Code128Reader()
    .decode(new BinaryBitmap(new HybridBinarizer(source)))
    .getText()
}

function expectBarcode(page, memberCode) {
  return expect(async () =>
    expect(await scanBarcode(page)).toBe(memberCode),
  ).toPass({ timeout: 20_000 })
}

for (const [colorScheme, width] of [
  ['light', 430],
  ['dark', 320],
]) {
  test(`the barcode decodes to the member code in ${colorScheme} mode at width ${width}`, async ({
    page,
    cafe,
    openApp,
  }) => {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width, height: 640 })
    await openApp(
      '/card',
      await cafe.createMember({ memberCode: '004815162342' }),
    )
    await expectBarcode(page, '004815162342')
  })
}

test('the card opens after a restart with no connection', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({
    name: 'Ada Park',
    coinBalance: 120,
    lifetimeCoins: 1500,
  })
  await openApp('/card', member)
  await waitUntilCached(page, member.memberCode)

  await cafe.setFault('offline')
  await page.reload()

  await expectBarcode(page, member.memberCode)
  await expect(getVisibleText(page, 'Ada Park')).toBeVisible()
  await expect(getVisibleText(page, 'Whisk')).toBeVisible()
  await expect(getVisibleText(page, '120 coins')).toBeVisible()
  await expect(getButton(page, 'Go online to add to Wallet')).toBeDisabled()
})

test('Add to Wallet opens the pass by a link without the session token', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember()
  await openApp('/card', member)

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Add to Wallet').click(),
  ])

  expect(download.suggestedFilename()).toMatch(/\.pkpass$/)
  expect(download.url()).not.toContain(member.token)
})
