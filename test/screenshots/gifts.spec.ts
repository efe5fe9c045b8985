import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { getButton, getVisibleText } from '../browser/support/app-actions'
import { expect, test } from '../browser/support/fixtures'
import { confirmGift, reviewGift } from '../browser/support/gift-actions'
import { captureApp } from './capture'

const GIFT = {
  phone: '2025550123',
  amount: '50',
  message: 'Good luck on Monday! Have a matcha on me.',
}

test('sending a gift', async ({ page, cafe, openApp }) => {
  await openApp('/gift', await cafe.signIn(MEMBER_LOGINS.sam.phone))
  await expect(getButton(page, 'Review gift')).toBeVisible()
  await captureApp(page, 'gift')

  await reviewGift(page, { phone: MEMBER_LOGINS.sam.phone, amount: '500' })
  await captureApp(page, 'gift-invalid')

  await reviewGift(page, GIFT)
  await captureApp(page, 'gift-confirm')

  await cafe.setFault('offline')
  await confirmGift(page)
  await expect(page.getByRole('alert')).toBeVisible()
  await getButton(page, 'Not yet').click()
  await captureApp(page, 'gift-unconfirmed')

  await cafe.setFault('none')
  await getButton(page, 'Try again').click()
  await confirmGift(page)
  await expect(getButton(page, 'Done')).toBeVisible()
  await captureApp(page, 'gift-held')
})

test('received gifts', async ({ page, cafe, openApp }) => {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  const friend = await cafe.createMember({
    coinBalance: 2000,
    name: 'Maximiliana Featherstonehaugh',
  })
  await sam.post(
    '/gifts',
    { toPhone: GIFT.phone, amount: 25 },
    { 'idempotency-key': 'held' },
  )
  await friend.post(
    '/gifts',
    { toPhone: sam.phone, amount: 1200, message: GIFT.message },
    { 'idempotency-key': 'sent' },
  )

  await openApp('/gifts', sam)
  await expect(getVisibleText(page, 'Held until they join')).toBeVisible()
  await captureApp(page, 'gift-list')

  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Dismiss gift greeting')).toBeVisible()
  await captureApp(page, 'gift-greeting')
})

test('no coins and no gifts', async ({ page, cafe, openApp }) => {
  await openApp('/gift', await cafe.createMember())
  await expect(getButton(page, 'Your gifts')).toBeVisible()
  await captureApp(page, 'gift-no-coins')

  await cafe.setFault('timeout')
  await getButton(page, 'Your gifts').click()
  await captureApp(page, 'gift-list-loading')

  await cafe.setFault('offline')
  await expect(getButton(page, 'Try again')).toBeVisible()
  await captureApp(page, 'gift-list-failed')

  await cafe.setFault('none')
  await page.reload()
  await expect(getVisibleText(page, 'No gifts yet')).toBeVisible()
  await captureApp(page, 'gift-list-empty')
})
