import { cafeSchema } from '@second-steep/domain/contracts/cafe'
import { giftSchema } from '@second-steep/domain/contracts/gift'
import { locationSchema } from '@second-steep/domain/contracts/location'
import { menuSchema } from '@second-steep/domain/contracts/menu'
import { orderSchema } from '@second-steep/domain/contracts/order'
import { rewardSchema } from '@second-steep/domain/contracts/reward'
import { userSchema } from '@second-steep/domain/contracts/user'
import * as z from 'zod'

import { RESPONSES, startFixedApi } from '../../fixed-api/start-fixed-api'
import { getButton, getVisibleText } from '../support/app-actions'
import {
  getHeading,
  getPayButton,
  payWithNewCard,
  waitForOrderRequest,
} from '../support/checkout-actions'
import { createBagLine, seedBag } from '../support/checkout-fixtures'
import { test as base, expect } from '../support/fixtures'

const test = base.extend({
  async cafe({}, provide) {
    const api = await startFixedApi()
    await provide({ ...api, consoleUrl: api.apiUrl })
    await api.close()
  },

  async openCheckout({ openApp, page }, provide) {
    await provide(async (reward?) => {
      const line = createBagLine(
        { ...RESPONSES.menu.items[0], groups: [] },
        reward,
      )
      await seedBag(page, {
        locationId: RESPONSES.locations[0].id,
        lines: [line],
      })
      await openApp('/checkout', { token: 'fixed-session-token' })
    })
  },
})

test('the fixed responses follow the contracts', () => {
  const responsesSchema = z.strictObject({
    cafe: cafeSchema,
    locations: z.array(locationSchema),
    menu: menuSchema,
    rewards: z.array(rewardSchema),
    user: userSchema,
    order: orderSchema,
    gift: giftSchema,
  })
  expect(responsesSchema.parse(RESPONSES)).toEqual(RESPONSES)
})

test('an order is placed against the fixed responses', async ({
  openCheckout,
  page,
}) => {
  await openCheckout()
  await payWithNewCard(page)

  await expect(getHeading(page, 'Order 42')).toBeVisible()
})

test('a slow call shows a spinner after 400 ms', async ({
  cafe,
  openCheckout,
  page,
}) => {
  cafe.setFault('POST /orders', 'timeout')
  await page.clock.install()
  await openCheckout(RESPONSES.rewards[0])
  const button = getButton(page, 'Place order')
  await expect(button).toBeEnabled()
  await page.clock.pauseAt(Date.now() + 60_000)
  await Promise.all([waitForOrderRequest(page), button.click()])

  await page.clock.runFor(399)
  await expect(button.getByRole('progressbar')).toBeHidden()
  await page.clock.runFor(1)
  await expect(button.getByRole('progressbar')).toBeVisible()
})

test('a call without an answer times out at 15 s', async ({
  cafe,
  openCheckout,
  page,
}) => {
  cafe.setFault('POST /orders', 'timeout')
  // A fake clock cannot advance XMLHttpRequest's timer, so its setting is read.
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype
    XMLHttpRequest.prototype.send = function (body) {
      this.addEventListener(
        'timeout',
        () => (globalThis.expiredTimeoutMs = this.timeout),
      )
      send.call(this, body)
    }
  })
  await openCheckout()
  await payWithNewCard(page)

  await expect(
    getVisibleText(page, "We haven't received your order"),
  ).toBeVisible({ timeout: 60_000 })
  expect(await page.evaluate(() => globalThis.expiredTimeoutMs)).toBe(15_000)
  await expect(getPayButton(page)).toBeEnabled()
})

test("a 409 shows the server's message and keeps the bag", async ({
  cafe,
  openCheckout,
  page,
}) => {
  cafe.setFault('POST /orders', 'conflict')
  await openCheckout()
  await payWithNewCard(page)

  await expect(page.getByRole('alert')).toContainText('Latte is sold out.')
  await getButton(page, 'Back').click()
  await expect(getButton(page, 'Bag, 1 item')).toBeVisible()
})
