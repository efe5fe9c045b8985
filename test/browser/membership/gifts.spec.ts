import { getBalance, sendGift } from '../../support/membership'
import {
  getButton,
  getSystemBanner,
  getVisibleText,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import {
  confirmGift,
  getGiftField,
  reviewGift,
  sendGiftThroughScreen,
} from '../support/gift-actions'

const GIFT = { phone: '(202) 555-0199', amount: '50' }

let sender

/** The server processes the next gift, but its response never arrives. */
function dropNextGiftResponse(page) {
  return page.route(
    '**/gifts',
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
}

test.beforeEach(async ({ cafe, openApp }) => {
  sender = await cafe.createMember({ phone: '+12025550123', coinBalance: 120 })
  await openApp('/gift', sender)
})

test('a quick amount for a member is Sent', async ({ page, cafe }) => {
  const friend = await cafe.createMember()
  await getGiftField(page, "Friend's phone number").fill(friend.phone)
  await page.getByRole('radio', { name: '25' }).click()
  await getButton(page, 'Review gift').click()
  await confirmGift(page)

  await expect(
    page.getByRole('heading', { name: 'Sent', exact: true }),
  ).toBeVisible()
  expect(await getBalance(friend)).toBe(25)
})

test('a held gift can be shared with the invite link', async ({ page }) => {
  await Promise.all([
    page.waitForResponse('**/me/referrals'),
    sendGiftThroughScreen(page, GIFT),
  ])
  await getButton(page, 'Tell your friend').click()

  await expect(getSystemBanner(page)).toContainText('I sent you 50 coins')
  await expect(getSystemBanner(page)).toContainText(
    `/invite/${sender.referralCode}`,
  )
})

test("the member's own number, pasted from a contact list, is refused", async ({
  page,
}) => {
  await reviewGift(page, { ...GIFT, phone: '\u202D(202) 555-0123\u202C' })

  await expect(page.getByRole('alert')).toContainText("That's your own number")
  expect(await getBalance(sender)).toBe(120)
})

test('invalid input gets an inline message and moves no coins', async ({
  page,
}) => {
  const cases = [
    [{ phone: '555' }, 'Enter a valid phone number'],
    [{ amount: '9' }, 'The smallest gift is 10 coins'],
    [{ amount: '121' }, 'You have 120 coins to give'],
    [{ amount: '12.5' }, 'Enter a whole number of coins'],
    [{ message: '🍵'.repeat(141) }, 'up to 140 characters'],
  ]
  for (const [fields, expectedMessage] of cases) {
    await reviewGift(page, { ...GIFT, ...fields })
    await expect(page.getByRole('alert')).toContainText([expectedMessage])
  }
  expect(await getBalance(sender)).toBe(120)
})

test("the server's refusal is shown, and the form is kept", async ({
  page,
  cafe,
}) => {
  await cafe.devConsole.put('/clock', { now: '2030-06-03T16:00:00Z' })
  for (let count = 0; count < 5; count++)
    await sendGift(sender, { toPhone: GIFT.phone, amount: 10 })
  await sendGiftThroughScreen(page, GIFT)

  await expect(page.getByRole('alert')).toContainText(
    'You can send 5 gifts a day',
  )
  await getButton(page, 'Not yet').click()
  await expect(getGiftField(page, 'Coins')).toHaveValue('50')
  await expect(getVisibleText(page, "We couldn't confirm")).toBeHidden()
})

test('a retry after a lost response and a restart sends the whole balance once', async ({
  page,
}) => {
  await dropNextGiftResponse(page)
  await sendGiftThroughScreen(page, { ...GIFT, amount: '120' })
  await expect(page.getByRole('alert')).toContainText("We can't reach the cafe")

  await page.reload()
  await getButton(page, 'Try again').click()
  await confirmGift(page)

  await expect(
    page.getByRole('heading', { name: 'Held until they join' }),
  ).toBeVisible()
  expect((await sender.get('/gifts')).body.items).toHaveLength(1)
})

test('editing a gift after a lost response does not send a second one', async ({
  page,
}) => {
  await dropNextGiftResponse(page)
  await sendGiftThroughScreen(page, GIFT)
  await expect(page.getByRole('alert')).toBeVisible()
  await getButton(page, 'Not yet').click()

  await sendGiftThroughScreen(page, { ...GIFT, amount: '60' })

  await expect(page.getByRole('alert')).toContainText(
    'Your earlier gift already went through',
  )
  expect(await getBalance(sender)).toBe(70)
})

test('leaving asks before typed text is discarded', async ({ page }) => {
  await getGiftField(page, 'Message').fill('Happy birthday')
  await getButton(page, 'Back').click()
  await getButton(page, 'Keep editing').click()
  await expect(getGiftField(page, 'Message')).toHaveValue('Happy birthday')

  await getButton(page, 'Back').click()
  await getButton(page, 'Discard').click()
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible()
  await expect(page.getByRole('dialog')).toBeHidden()
})

test('the list shows messages and the expiry date of a held gift', async ({
  page,
  cafe,
}) => {
  await cafe.devConsole.put('/clock', { now: '2030-06-03T16:00:00Z' })
  const friend = await cafe.createMember({ name: 'Ada', coinBalance: 30 })
  await sendGift(friend, {
    toPhone: sender.phone,
    amount: 30,
    message: 'Thank you 🍵',
  })
  await sendGift(sender, { toPhone: GIFT.phone, amount: 50 })

  await getButton(page, 'Your gifts').click()

  await expect(page.getByRole('article')).toContainText([
    /To \(202\) 555-0199.*−50.*Held until they join.*Sep 1, 2030/,
    /From Ada.*\+30.*Thank you 🍵/,
  ])
})

test('Home greets a received gift until it is dismissed', async ({
  page,
  cafe,
}) => {
  await getButton(page, 'Back').click()
  const friend = await cafe.createMember({ name: 'Ada', coinBalance: 30 })
  await sendGift(friend, { toPhone: sender.phone, amount: 30 })
  await expect(getVisibleText(page, '30 coins from Ada')).toBeVisible()

  await getButton(page, 'Dismiss gift greeting').click()

  await expect(getVisibleText(page, '30 coins from Ada')).toBeHidden()
  await expect
    .poll(async () => (await sender.get('/gifts/unseen')).body)
    .toEqual([])
})
