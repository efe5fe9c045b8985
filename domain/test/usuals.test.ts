import fc from 'fast-check'
import { expect, test } from 'vitest'

import { findUsualOrder, listUsualItems } from '../src/usuals'

const createLine = (itemId, overrides = {}) => ({
  itemId,
  qty: 1,
  optionIds: [],
  ...overrides,
})
const createOrder = (...lines) => ({ lines })
const latte = createLine('latte')
const oatLatte = createLine('latte', { optionIds: ['oat'] })
const cookie = createLine('cookie')

test('there is no usual order without orders', () => {
  expect(findUsualOrder([])).toBeNull()
})

test('the newest order is the usual when none is repeated', () => {
  const orders = [
    createOrder(cookie),
    createOrder(latte),
    createOrder(oatLatte),
  ]

  expect(findUsualOrder(orders)).toBe(orders[0])
})

test('line order does not distinguish two orders', () => {
  const orders = [
    createOrder(oatLatte),
    createOrder(latte, cookie),
    createOrder(cookie, latte),
  ]

  expect(findUsualOrder(orders)).toBe(orders[1])
})

test('a reward split from a line repeats the fully paid order', () => {
  const orders = [
    createOrder(cookie),
    createOrder(latte, { ...latte, rewardId: 'drink' }),
    createOrder({ ...latte, qty: 2 }),
  ]

  expect(findUsualOrder(orders)).toBe(orders[1])
})

test('usual items are ranked by frequency and keep the options last ordered', () => {
  const orders = [
    createOrder(cookie),
    createOrder(oatLatte),
    createOrder(latte),
  ]

  expect(listUsualItems(orders)).toEqual([
    { itemId: 'latte', optionIds: ['oat'] },
    { itemId: 'cookie', optionIds: [] },
  ])
})

test('no order is repeated more often than the usual one', () => {
  const itemIdLists = fc.array(fc.constantFrom('a', 'b', 'c', 'd'), {
    minLength: 1,
    maxLength: 30,
  })
  fc.assert(
    fc.property(itemIdLists, (itemIds) => {
      const countOrders = (itemId) =>
        itemIds.filter((id) => id === itemId).length

      const usualOrder = findUsualOrder(
        itemIds.map((itemId) => createOrder(createLine(itemId))),
      )

      expect(countOrders(usualOrder.lines[0].itemId)).toBe(
        Math.max(...itemIds.map(countOrders)),
      )
    }),
    { seed: 1 },
  )
})
