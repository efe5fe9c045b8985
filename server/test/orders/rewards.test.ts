import { expect, test } from 'vitest'

import { getBalance } from '../../../test/support/membership'
import { createLine, submitOrder } from '../../../test/support/test-cafe'
import { fetchItems, startOrderFixture } from './order-fixture'

const { server, cafe, freeLatte } = await startOrderFixture()
const { items, options, rewards } = cafe
const freeMatcha = createLine(items.matcha, { reward: rewards.drink })

test('two rewards of one class cost 200 coins', async () => {
  const member = await server.createMember({ coinBalance: 300 })

  const order = await cafe.placeOrder(member, [freeLatte, freeMatcha])

  const rewardLine = { isReward: true, unitCents: 0, costCoins: 100 }
  expect(order).toMatchObject({
    coinsSpent: 200,
    lines: [rewardLine, rewardLine],
  })
  expect(await getBalance(member)).toBe(100)
})

test('a paid option on a reward is charged and earns coins', async () => {
  const line = createLine(items.mocha, {
    reward: rewards.drink,
    options: [options.oatMilk],
  })

  const order = await cafe.placeOrder(
    await server.createMember({ coinBalance: 100 }),
    [line],
  )

  expect(order).toMatchObject({ totalCents: 70, coinsEarned: 7 })
})

test.each([
  ['a third reward', 300, [freeLatte, freeMatcha, freeLatte], 'tooManyRewards'],
  [
    'the wrong class',
    300,
    [createLine(items.cookie, { reward: rewards.drink })],
    'rewardIneligible',
  ],
  [
    'an item of no class',
    300,
    [createLine(items.beans, { reward: rewards.treat })],
    'rewardIneligible',
  ],
  [
    'a quantity of 2',
    300,
    [createLine(items.latte, { reward: rewards.drink, qty: 2 })],
    'invalidRequest',
  ],
  [
    'a cost that the server does not charge',
    300,
    [{ ...freeLatte, coins: 1 }],
    'totalChanged',
  ],
  ['too few coins', 199, [freeLatte, freeMatcha], 'insufficientCoins'],
])(
  '%s is refused and changes nothing',
  async (_name, coinBalance, lines, code) => {
    const member = await server.createMember({ coinBalance })

    const response = await submitOrder(member, cafe.buildRequest(lines))

    expect(response.body.code).toBe(code)
    expect(await getBalance(member)).toBe(coinBalance)
    expect(await fetchItems(member, '/orders')).toEqual([])
  },
)

test('of twenty simultaneous redemptions against 100 coins, one succeeds', async () => {
  const member = await server.createMember({ coinBalance: 100 })

  const responses = await Promise.all(
    Array.from({ length: 20 }, () =>
      submitOrder(member, cafe.buildRequest([freeLatte])),
    ),
  )

  expect(responses.map(({ status }) => status).sort()).toEqual([
    201,
    ...Array(19).fill(409),
  ])
  expect(await getBalance(member)).toBe(0)
})
