import { describe, expect, test } from 'vitest'

import { getBalance, getProfile } from '../../../test/support/membership'
import { createLine } from '../../../test/support/test-cafe'
import { fetchItems, sendAction, startOrderFixture } from './order-fixture'

const { server, owner, barista, cafe, freeLatte, paidCookie } =
  await startOrderFixture()

describe('earning', () => {
  test.each([
    { lifetimeCoins: 0, prices: [1240], expectedCoins: 124 },
    { lifetimeCoins: 0, prices: [330, 510], expectedCoins: 84 },
    { lifetimeCoins: 1000, prices: [1000], expectedCoins: 100 },
    { lifetimeCoins: 3000, prices: [1000], expectedCoins: 150 },
    { lifetimeCoins: 3000, prices: [459], expectedCoins: 67 },
  ])(
    '$prices cents at lifetime $lifetimeCoins earn $expectedCoins, whatever the tip',
    async ({ lifetimeCoins, prices, expectedCoins }) => {
      const member = await server.createMember({ lifetimeCoins })
      const items = await Promise.all(
        prices.map((priceCents) =>
          cafe.createItem({ name: 'Special', priceCents }),
        ),
      )
      const order = await cafe.placeOrder(
        member,
        items.map((item) => createLine(item)),
        { tipCents: 200 },
      )

      await cafe.markReady(order)

      expect(await getBalance(member)).toBe(expectedCoins)
    },
  )

  test('coins are not credited before the order is ready', async () => {
    const member = await server.createMember()
    const order = await cafe.placeOrder(member)

    await sendAction(barista, order, 'prepare', { prepMinutes: 8 })

    expect(await getBalance(member)).toBe(0)
  })

  test('lifetime 990 and 20 earned is Whisk', async () => {
    const member = await server.createMember({ lifetimeCoins: 990 })

    await cafe.markReady(await cafe.placeOrder(member, [paidCookie]))

    expect(await getProfile(member)).toMatchObject({
      lifetimeCoins: 1010,
      tier: 'whisk',
    })
  })

  test('the rate is that of the tier at checkout', async () => {
    const member = await server.createMember({ lifetimeCoins: 2990 })
    const orders = [
      await cafe.placeOrder(member, [paidCookie]),
      await cafe.placeOrder(member, [paidCookie]),
    ]

    for (const order of orders) await cafe.markReady(order)

    expect(await getProfile(member)).toMatchObject({
      coinBalance: 40,
      tier: 'goldSpoon',
    })
  })

  test('two simultaneous Ready actions credit the coins once', async () => {
    const member = await server.createMember()
    const order = await cafe.placeOrder(member, [
      createLine(cafe.items.brulee, { qty: 2 }),
    ])
    await sendAction(barista, order, 'prepare', { prepMinutes: 8 })

    const responses = await Promise.all([
      sendAction(barista, order, 'ready'),
      sendAction(owner, order, 'ready'),
    ])

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
    expect(await getBalance(member)).toBe(124)
  })

  test('spending leaves the lifetime total unchanged', async () => {
    const member = await server.createMember({
      coinBalance: 1000,
      lifetimeCoins: 1000,
    })

    await cafe.placeOrder(member, [freeLatte])

    expect(await getProfile(member)).toMatchObject({
      coinBalance: 900,
      lifetimeCoins: 1000,
    })
  })
})

describe('coin activity', () => {
  async function createActivity() {
    const member = await server.createMember({ coinBalance: 100 })
    const order = await cafe.markReady(
      await cafe.placeOrder(member, [freeLatte, paidCookie]),
    )
    return { member, order }
  }

  test('lists entries newest first, with their order', async () => {
    const { member, order } = await createActivity()

    const orderFields = {
      orderId: order.id,
      orderNumber: order.number,
      locationName: 'Test Street',
    }
    expect(await fetchItems(member, '/me/ledger')).toMatchObject([
      { kind: 'earn', delta: 20, ...orderFields, rewardItemNames: [] },
      {
        kind: 'redeem',
        delta: -100,
        ...orderFields,
        rewardItemNames: ['Latte'],
      },
      { kind: 'adjustment', delta: 100, orderId: null },
    ])
  })

  test.each([
    ['earned', [20, 100]],
    ['spent', [-100]],
  ])('direction=%s keeps %j', async (direction, expectedDeltas) => {
    const { member } = await createActivity()

    const entries = await fetchItems(
      member,
      `/me/ledger?direction=${direction}`,
    )

    expect(entries.map(({ delta }) => delta)).toEqual(expectedDeltas)
  })

  test('a received gift shows its sender and message', async () => {
    const sender = await server.createMember({ coinBalance: 50, name: 'Ada' })
    const recipient = await server.createMember()

    await sender.post(
      '/gifts',
      { toPhone: recipient.phone, amount: 50, message: 'Enjoy' },
      { 'idempotency-key': 'gift' },
    )

    expect(await fetchItems(recipient, '/me/ledger')).toMatchObject([
      { kind: 'giftIn', counterparty: 'Ada', note: 'Enjoy' },
    ])
  })
})
