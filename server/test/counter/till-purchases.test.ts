import { randomUUID } from 'node:crypto'

import { beforeEach, describe, expect, test } from 'vitest'

import {
  countOutcomes,
  getBalance,
  getProfile,
  runConcurrently,
} from '../../../test/support/membership'
import { createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const { location } = await createTestCafe(owner)
let barista
let member

beforeEach(async () => {
  server.clock.setTime(new Date('2027-03-10T12:00:00-05:00'))
  barista = await server.createStaff('barista')
  member = await server.createMember()
})

function creditPurchase({ id }, overrides = {}) {
  return barista.post(`/staff/members/${id}/purchases`, {
    locationId: location.id,
    receiptNumber: randomUUID(),
    amountCents: 1240,
    ...overrides,
  })
}

test('$12.40 adds 124 coins to the balance and the lifetime total', async () => {
  await creditPurchase(member)
  expect(await getProfile(member)).toMatchObject({
    coinBalance: 124,
    lifetimeCoins: 124,
  })
})

test('Gold Spoon earns at 1.5 times the rate', async () => {
  const goldMember = await server.createMember({ lifetimeCoins: 3000 })
  expect(
    (await creditPurchase(goldMember, { amountCents: 1000 })).body,
  ).toEqual({ coinsEarned: 150 })
})

test('the owner sees who entered a purchase', async () => {
  await creditPurchase(member, { receiptNumber: '7001' })
  const { body } = await owner.get(`/staff/audit-log?staffId=${barista.id}`)
  expect(body.items).toMatchObject([
    {
      memberId: member.id,
      summary:
        'Credited 124 coins for a $12.40 till purchase at Test Street, receipt 7001',
    },
  ])
})

test.each([
  { amountCents: 0 },
  { amountCents: -500 },
  { amountCents: 12.4 },
  { amountCents: 20_001 },
  { receiptNumber: ' # ' },
])('refuses %j', async (overrides) => {
  expect((await creditPurchase(member, overrides)).status).toBe(400)
})

test('answers 404 for an unknown location', async () => {
  expect(
    (await creditPurchase(member, { locationId: randomUUID() })).status,
  ).toBe(404)
})

describe('a receipt', () => {
  test('earns once when submitted concurrently', async () => {
    await runConcurrently(4, () =>
      creditPurchase(member, { receiptNumber: '7002' }),
    )
    expect(await getBalance(member)).toBe(124)
  })

  test.each([
    ['42', '#0042'],
    ['A17', ' a 17 '],
  ])(
    '%j cannot earn for another member as %j',
    async (receiptNumber, variant) => {
      await creditPurchase(member, { receiptNumber })
      const { body } = await creditPurchase(await server.createMember(), {
        receiptNumber: variant,
      })
      expect(body.code).toBe('receiptAlreadyCredited')
    },
  )

  test('number can be used again at another location', async () => {
    const otherCafe = await createTestCafe(owner, { name: 'Other Street' })
    await creditPurchase(member, { receiptNumber: '7003' })
    const response = await creditPurchase(member, {
      receiptNumber: '7003',
      locationId: otherCafe.location.id,
    })
    expect(response.status).toBe(201)
  })
})

describe('the limit of $200 a day', () => {
  test('allows exactly $200', async () => {
    await creditPurchase(member, { amountCents: 15_000 })
    expect((await creditPurchase(member, { amountCents: 5000 })).status).toBe(
      201,
    )
  })

  test('says how much is left', async () => {
    await creditPurchase(member, { amountCents: 15_000 })
    const { body } = await creditPurchase(member, { amountCents: 5001 })
    expect(body.message).toContain('$50.00 left today')
  })

  test('holds for concurrent purchases', async () => {
    const responses = await runConcurrently(5, () =>
      creditPurchase(member, { amountCents: 8000 }),
    )
    expect(countOutcomes(responses)).toEqual({ 201: 2, tillLimitReached: 3 })
  })

  test.each([
    ['2027-03-10T23:50:00-05:00', 409],
    ['2027-03-11T00:00:00-05:00', 201],
  ])(
    "follows the cafe's calendar day: %s answers %i",
    async (time, expectedStatus) => {
      await creditPurchase(member, { amountCents: 20_000 })
      server.clock.setTime(new Date(time))
      expect((await creditPurchase(member)).status).toBe(expectedStatus)
    },
  )
})
