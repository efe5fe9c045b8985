import { getButton } from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getGiftField } from '../support/gift-actions'

test('a balance under the minimum gift offers the menu, not the form', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/gift', await cafe.createMember({ coinBalance: 9 }))

  await expect(getButton(page, 'Browse the menu')).toBeVisible()
  await expect(getGiftField(page, 'Message')).toBeHidden()
})

test('typed text stays when the balance drops under the minimum', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ coinBalance: 10 })
  await openApp('/gift', member)
  await getGiftField(page, 'Message').fill('Happy birthday')

  await cafe.owner.post(`/staff/members/${member.id}/adjustments`, {
    delta: -1,
    reason: 'Correction',
  })

  await expect(getButton(page, 'You need at least 10 coins')).toBeDisabled()
  await expect(getGiftField(page, 'Message')).toHaveValue('Happy birthday')
})
