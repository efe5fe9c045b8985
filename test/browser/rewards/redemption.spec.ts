import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import {
  getButton,
  getVisibleText,
  openBag,
  openTab,
} from '../support/app-actions'
import { expect, test } from '../support/fixtures'
import { getBagLine } from '../support/menu-actions'
import {
  chooseRewardItem,
  getBalance,
  getChoiceTile,
  getRewardCard,
  leaveChooser,
} from '../support/reward-actions'

test('a free drink is in the bag two taps from Home', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/', await cafe.signIn(MEMBER_LOGINS.sam.phone))

  await getButton(page, /Ready to redeem$/).click()
  await getChoiceTile(page, 'Latte').click()

  await expect(getVisibleText(page, 'Latte is in your bag')).toBeVisible()
  await leaveChooser(page, 'View bag')
  await expect(getBagLine(page, 'Latte')).toContainText('$0.00')
})

test('a reward is ordered without payment, cancelled and returned', async ({
  page,
  cafe,
  openApp,
}) => {
  const member = await cafe.createMember({ name: 'Ada', coinBalance: 120 })
  await openApp('/rewards', member)
  await chooseRewardItem(page, 'drink', 'Matcha Latte')
  await leaveChooser(page, 'View bag')
  await getButton(page, 'Checkout').click()
  await getButton(page, 'Place order').click()
  await expect(getButton(page, 'Cancel order')).toBeVisible()
  expect((await member.get('/me')).body.coinBalance).toBe(20)

  await getButton(page, 'Cancel order').click()
  await getButton(page.getByRole('dialog'), /cancel/i).click()
  await expect(page.getByRole('dialog')).toBeHidden()
  await getButton(page, 'Back').click()
  await openTab(page, 'Rewards')

  await expect(getButton(page, /^Coins returned/)).toContainText('+100')
  await expect(getButton(page, /^Free Matcha Latte/)).toContainText('−100')
  await expect(getBalance(page, 120)).toBeVisible()
})

test('a third reward is refused with the reason', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 300 }))
  for (const itemName of ['Matcha Latte', 'Ube Matcha']) {
    await chooseRewardItem(page, 'drink', itemName)
    await leaveChooser(page, 'Close')
  }

  await expect(getRewardCard(page, 'drink')).toBeDisabled()
  await expect(getRewardCard(page, 'drink')).toContainText(
    '2 rewards already chosen',
  )
  await expect(
    getVisibleText(page, '200 coins will be used at checkout'),
  ).toBeVisible()
})

test('Home leads to the bag when its reward takes the available coins', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 160 }))
  await chooseRewardItem(page, 'treat', 'Basque Cheesecake')
  await leaveChooser(page, 'Close')

  await openTab(page, 'Home')
  await getButton(page, /Your reward is in your bag$/).click()

  await expect(getBagLine(page, 'Basque Cheesecake')).toBeVisible()
})

test('Undo empties the bag and returns to the grid', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 100 }))
  await chooseRewardItem(page, 'drink', 'Matcha Latte')

  await getButton(page, 'Undo').click()

  await expect(getChoiceTile(page, 'Matcha Latte')).toBeVisible()
  await leaveChooser(page, 'Close')
  await expect(getButton(page, 'Bag, empty')).toBeVisible()
})

test('a swap replaces the item and keeps the special request', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 100 }))
  await chooseRewardItem(page, 'drink', 'Matcha Latte')
  await getButton(page, 'Customise').click()
  await page.getByRole('textbox', { name: 'Special request' }).fill('No nuts')
  await getButton(page, 'Update bag · $0.00').click()
  await openBag(page)

  await getButton(page, /^Swap/).click()
  await getChoiceTile(page, 'Ube Matcha').click()
  await leaveChooser(page, 'View bag')

  await expect(getBagLine(page, 'Ube Matcha')).toContainText('No nuts')
  await expect(getBagLine(page, 'Matcha Latte')).toBeHidden()
})

test('Undo after a swap restores the first item', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 100 }))
  await chooseRewardItem(page, 'drink', 'Matcha Latte')
  await leaveChooser(page, 'View bag')
  await getButton(page, /^Swap/).click()
  await getChoiceTile(page, 'Ube Matcha').click()

  await getButton(page, 'Undo').click()
  await leaveChooser(page, 'Close')

  await expect(getBagLine(page, 'Matcha Latte')).toContainText('$0.00')
  await expect(getBagLine(page, 'Ube Matcha')).toBeHidden()
})
