import { expect, test } from '../support/fixtures'
import { getBagLine } from '../support/menu-actions'
import {
  getChoiceTile,
  getRewardCard,
  leaveChooser,
} from '../support/reward-actions'

test('a balance of 120 enables only the drink reward, and a latte joins the bag at $0.00', async ({
  page,
  cafe,
  openApp,
}) => {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 120 }))
  await expect(getRewardCard(page, 'drink')).toBeEnabled()
  await expect(getRewardCard(page, 'treat')).toBeDisabled()
  await expect(getRewardCard(page, 'treat')).toContainText('30 coins to go')

  await getRewardCard(page, 'drink').click()
  await page.getByRole('tab', { name: 'Coffee' }).click()
  await getChoiceTile(page, 'Latte').click()
  await leaveChooser(page, 'View bag')

  await expect(getBagLine(page, 'Latte')).toContainText('$0.00')
  await expect(getBagLine(page, 'Latte')).toContainText('Reward')
})
