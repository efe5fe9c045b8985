import { sendGift } from '../support/membership'
import { getVisibleText } from './support/app-actions'
import { expect, test } from './support/fixtures'

const NAME = '<b>Ada</b>'
const MESSAGE = '<img src=x onerror=alert(1)> &amp;'

test('markup in a name or gift message stays text in the app', async ({
  page,
  cafe,
  openApp,
}) => {
  const sender = await cafe.createMember({ name: NAME, coinBalance: 50 })
  const member = await cafe.createMember()
  await sendGift(sender, { toPhone: member.phone, message: MESSAGE })

  for (const path of ['/', '/activity', '/gifts']) {
    await openApp(path, member)
    await expect(getVisibleText(page, NAME)).toBeVisible()
    await expect(getVisibleText(page, MESSAGE)).toBeVisible()
  }
})
