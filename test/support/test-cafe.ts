import { randomUUID } from 'node:crypto'

import { createCardToken } from '../../dev/server/card-token'

const ALL_DAY_HOURS = [0, 1, 2, 3, 4, 5, 6].map((day) => ({
  day,
  open: '00:00',
  close: '00:00',
}))

const ITEMS = {
  latte: { name: 'Latte', priceCents: 450, rewardClass: 'drink' },
  matcha: { name: 'Matcha', priceCents: 500, rewardClass: 'drink' },
  brulee: { name: 'Crème Brûlée', priceCents: 620, rewardClass: 'treat' },
  cookie: { name: 'Cookie', priceCents: 200, rewardClass: 'treat' },
  beans: { name: 'House Beans', priceCents: 1800, rewardClass: 'none' },
}

const MILK_GROUP = {
  name: 'Milk',
  required: true,
  maxSelect: 1,
  options: [
    { name: 'Whole milk', priceDeltaCents: 0 },
    { name: 'Oat milk', priceDeltaCents: 70 },
  ],
}

/** Returns the body of a 2xx response, and throws for any other. */
export function getSuccessBody({ status, body }) {
  if (status >= 300)
    throw new Error(`Expected 2xx, got ${status}: ${JSON.stringify(body)}`)
  return body
}

/**
 * A line with the amounts that the app would show for it. They are worked out
 * here, not by the pricing rules, so that tests check those rules.
 */
export function createLine(
  item,
  { qty = 1, options = [], reward, request } = {},
) {
  const optionCents = options.reduce(
    (sum, option) => sum + option.priceDeltaCents,
    0,
  )
  return {
    selection: {
      itemId: item.id,
      qty,
      optionIds: options.map(({ id }) => id),
      rewardId: reward?.id,
      request,
    },
    cents: qty * (optionCents + (reward ? 0 : item.priceCents)),
    coins: reward?.costCoins ?? 0,
  }
}

export function createCardPayment(outcome = 'approve', { save, card } = {}) {
  return { method: 'card', token: createCardToken(outcome, card), save }
}

export function submitOrder(member, request, idempotencyKey = randomUUID()) {
  return member.post('/orders', request, { 'idempotency-key': idempotencyKey })
}

/** Creates an always-open, tax-free location and its menu, as `owner`. */
export async function createTestCafe(owner, locationOverrides = {}) {
  const createRecord = async (path, record) =>
    getSuccessBody(await owner.post(path, record))
  const locationCount = getSuccessBody(await owner.get('/locations')).length
  const location = await createRecord('/staff/locations', {
    name:
      locationCount === 0 ? 'Test Street' : `Test Street ${locationCount + 1}`,
    address: '1 Test Street',
    phone: '+12025550100',
    timeZone: 'America/New_York',
    modes: ['pickup', 'dineIn'],
    hours: ALL_DAY_HOURS,
    taxRate: '0',
    ...locationOverrides,
  })
  const createItem = (item) =>
    createRecord('/staff/items', {
      category: 'Menu',
      description: '',
      rewardClass: 'none',
      modifierGroupIds: [],
      locationIds: [location.id],
      ...item,
    })

  const milk = await createRecord('/staff/modifier-groups', MILK_GROUP)
  const items = {
    mocha: await createItem({
      name: 'Mocha',
      priceCents: 550,
      rewardClass: 'drink',
      modifierGroupIds: [milk.id],
    }),
  }
  for (const [key, item] of Object.entries(ITEMS))
    items[key] = await createItem(item)
  const rewards = getSuccessBody(await owner.get('/rewards'))

  function buildRequest(lines = [createLine(items.latte)], overrides = {}) {
    const { tipCents = 0 } = overrides
    const expectedTotalCents = lines.reduce(
      (sum, line) => sum + line.cents,
      tipCents,
    )
    return {
      locationId: location.id,
      mode: 'pickup',
      lines: lines.map((line) => line.selection),
      tipCents,
      expectedTotalCents,
      expectedCoinsSpent: lines.reduce((sum, line) => sum + line.coins, 0),
      payment: expectedTotalCents > 0 ? createCardPayment() : undefined,
      ...overrides,
    }
  }

  return {
    location,
    items,
    options: { wholeMilk: milk.options[0], oatMilk: milk.options[1] },
    rewards: Object.fromEntries(
      rewards.map((reward) => [reward.rewardClass, reward]),
    ),
    createItem,
    buildRequest,
    /** Resolves to the order; one latte by default. */
    placeOrder: async (member, lines?, overrides?) =>
      getSuccessBody(await submitOrder(member, buildRequest(lines, overrides))),
    /** Accepts `order` and marks it ready. */
    async markReady(order) {
      await createRecord(`/staff/orders/${order.id}/prepare`, {
        prepMinutes: 5,
      })
      return getSuccessBody(await owner.post(`/staff/orders/${order.id}/ready`))
    },
  }
}
