import { getButton, getVisibleText } from '../support/app-actions'
import {
  markRewardItemsSoldOut,
  moveRewardItems,
} from '../support/catalog-edits'
import { getHeading } from '../support/checkout-actions'
import { expect, test } from '../support/fixtures'
import { confirmLocationSheet, getSearchField } from '../support/menu-actions'
import { getChoiceTile, getRewardCard } from '../support/reward-actions'

async function openTreatChooser({ page, cafe, openApp }) {
  await openApp('/rewards', await cafe.createMember({ coinBalance: 150 }))
  await getRewardCard(page, 'treat').click()
}

test('the chooser says when a location serves no eligible item', async ({
  page,
  cafe,
  openApp,
}) => {
  await moveRewardItems(cafe, 'treat')

  await openTreatChooser({ page, cafe, openApp })

  await expect(getHeading(page, 'No free treats at Alder Street')).toBeVisible()
})

test.describe('with every eligible item sold out', () => {
  const TITLE = 'Treats are sold out at Alder Street'

  test.beforeEach(async ({ page, cafe, openApp }) => {
    await markRewardItemsSoldOut(cafe, 'treat')
    await openTreatChooser({ page, cafe, openApp })
    await expect(getHeading(page, TITLE)).toBeVisible()
  })

  test('the reward can be chosen at another location', async ({ page }) => {
    await getButton(page, 'Change location').click()
    await confirmLocationSheet(page, { location: 'Canal Yard' })

    await getChoiceTile(page, 'Tiramisu').click()

    await expect(getVisibleText(page, 'Tiramisu is in your bag')).toBeVisible()
  })

  test('closing the location sheet returns to the chooser', async ({
    page,
  }) => {
    await getButton(page, 'Change location').click()
    await expect(getHeading(page, TITLE)).toBeHidden()

    await getButton(page, 'Close').click()

    await expect(getHeading(page, TITLE)).toBeVisible()
  })

  test('"Browse the menu" closes the chooser', async ({ page }) => {
    await getButton(page, 'Browse the menu').click()

    await expect(getSearchField(page)).toBeVisible()
    await expect(page.getByRole('dialog')).toBeHidden()
  })
})
