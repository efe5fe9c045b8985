import { randomUUID } from 'node:crypto'

import { createLineDraft } from '@second-steep/domain/bag'
import { getDefaultOptionIds } from '@second-steep/domain/options'
import { priceLine } from '@second-steep/domain/pricing'

import { test as base } from './fixtures'

/** Builds a bag line of `entry` with its default options. */
export function createBagLine(entry, reward?) {
  const selection = {
    itemId: entry.id,
    qty: 1,
    optionIds: getDefaultOptionIds(entry),
    rewardId: reward?.id,
  }
  const { line } = priceLine(
    selection,
    new Map([[entry.id, entry]]),
    reward ? [reward] : [],
  )
  return { ...createLineDraft(line), id: randomUUID() }
}

/** Stores `bag` before the first launch; a reload keeps the app's own changes. */
export function seedBag(page, bag) {
  return page.addInitScript(
    ([key, value]) =>
      localStorage.setItem(key, localStorage.getItem(key) ?? value),
    ['second-steep.bag', JSON.stringify({ state: bag, version: 1 })],
  )
}

export const test = base.extend({
  async member({ cafe }, provide) {
    await provide(await cafe.createMember({ name: 'Robin', coinBalance: 120 }))
  },

  /** Opens Checkout with a stored bag. Each line is `{ name, isReward? }`. */
  async openCheckout({ cafe, member: defaultMember, openApp, page }, provide) {
    await provide(
      async ({
        member = defaultMember,
        lines = [{ name: 'Latte' }],
        ...fulfilment
      } = {}) => {
        const { body: rewards } = await cafe.guest.get('/rewards')
        const bagLines = []
        for (const { name, isReward } of lines) {
          const entry = await cafe.findItem(name)
          const reward = rewards.find(
            ({ rewardClass }) => isReward && rewardClass === entry.rewardClass,
          )
          bagLines.push(createBagLine(entry, reward))
        }
        const { id: locationId } = await cafe.findLocation()
        await seedBag(page, { locationId, lines: bagLines, ...fulfilment })
        await openApp('/checkout', member)
      },
    )
  },

  /** Pays for a Latte through the API, opens its tracking and returns it. */
  async openTracking({ cafe, member, openApp, page }, provide) {
    await provide(async ({ lines = [{ name: 'Latte' }], ...options } = {}) => {
      const order = await cafe.placeOrder(member, lines, options)
      await openApp(`/track/${order.id}`, member)
      await page
        .getByRole('heading', { name: 'The cafe has your order' })
        .waitFor()
      return order
    })
  },
})
