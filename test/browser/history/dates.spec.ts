import { expect, test } from '../support/fixtures'
import { getHistoryCards } from '../support/history-actions'

test('an order of today reads "Yesterday" once midnight has passed', async ({
  page,
  cafe,
  openApp,
}) => {
  // 23:50 in New York, the browser's time zone.
  await cafe.devConsole.put('/clock', { now: '2030-01-16T04:50:00Z' })
  const member = await cafe.createMember()
  await cafe.placeOrder(member, [{ name: 'Latte' }])
  await page.clock.install()
  await openApp('/history', member)
  await expect(getHistoryCards(page)).toContainText('Today')

  await cafe.devConsole.put('/clock', { now: '2030-01-16T05:10:00Z' })
  await page.clock.fastForward('20:00')

  await expect(getHistoryCards(page)).toContainText('Yesterday')
})
