import { beforeEach, describe, expect, it } from 'vitest'

import {
  countOutcomes,
  getBalance,
  getProfile,
  runConcurrently,
  sendGift,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import {
  createLine,
  createTestCafe,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const cafe = await createTestCafe(await server.createStaff('owner'))

function createSender() {
  return server.createMember({ coinBalance: 100 })
}

function sendSmallGifts(count, sender, toPhone?) {
  return runConcurrently(count, () =>
    sendGift(sender, { toPhone: toPhone ?? createPhone(), amount: 10 }),
  )
}

describe('POST /gifts', () => {
  it.each([10, 100])('moves %i of 100 coins to a member', async (amount) => {
    const sender = await createSender()
    const recipient = await server.createMember()

    const response = await sendGift(sender, {
      toPhone: recipient.phone,
      amount,
    })

    expect(response).toMatchObject({
      status: 201,
      body: { status: 'sent', amount, expiresAt: null },
    })
    expect(await getBalance(sender)).toBe(100 - amount)
    expect(await getBalance(recipient)).toBe(amount)
  })

  it('changes neither lifetime total', async () => {
    const sender = await server.createMember({
      coinBalance: 3000,
      lifetimeCoins: 3000,
    })
    const recipient = await server.createMember()

    await sendGift(sender, { toPhone: recipient.phone, amount: 3000 })

    expect(await getProfile(sender)).toMatchObject({
      coinBalance: 0,
      lifetimeCoins: 3000,
    })
    expect(await getProfile(recipient)).toMatchObject({
      coinBalance: 3000,
      lifetimeCoins: 0,
    })
  })

  it("refuses the sender's own number as a contact list pastes it", async () => {
    const sender = await server.createMember({
      phone: '+12025550123',
      coinBalance: 100,
    })

    const response = await sendGift(sender, {
      toPhone: '\u202D(202) 555-0123\u202C',
    })

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'giftToSelf' },
    })
  })

  it.each([
    ['9 coins', { amount: 9 }, 400, 'invalidRequest'],
    ['a negative amount', { amount: -50 }, 400, 'invalidRequest'],
    ['a fraction', { amount: 10.5 }, 400, 'invalidRequest'],
    ['an amount beyond 32 bits', { amount: 2 ** 40 }, 400, 'invalidRequest'],
    ['more than the balance', { amount: 101 }, 409, 'insufficientCoins'],
    ['a long message', { message: 'x'.repeat(141) }, 400, 'invalidRequest'],
    ['an incomplete number', { toPhone: '555-0123' }, 400, 'invalidPhone'],
    [
      'a number that cannot join',
      { toPhone: '+442079460018' },
      400,
      'countryNotAllowed',
    ],
  ])('refuses %s and moves no coins', async (_input, fields, status, code) => {
    const sender = await createSender()

    const response = await sendGift(sender, {
      toPhone: createPhone(),
      ...fields,
    })

    expect(response).toMatchObject({ status, body: { code } })
    expect(await getBalance(sender)).toBe(100)
  })
})

describe('the idempotency key', () => {
  it('is required', async () => {
    const sender = await createSender()

    const response = await sender.post('/gifts', {
      toPhone: createPhone(),
      amount: 50,
    })

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('Idempotency-Key') },
    })
  })

  it('makes one gift of concurrent repeats', async () => {
    const sender = await createSender()
    const request = { toPhone: createPhone(), amount: 60 }

    const responses = await runConcurrently(6, () =>
      sendGift(sender, request, 'key'),
    )

    expect(countOutcomes(responses)).toEqual({ 201: 6 })
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1)
    expect(await getBalance(sender)).toBe(40)
  })

  it.each([{ amount: 20 }, { toPhone: '+12025550199' }, { message: 'Enjoy' }])(
    'is refused when repeated with %j',
    async (change) => {
      const sender = await createSender()
      const toPhone = createPhone()
      const { body: gift } = await sendGift(sender, { toPhone }, 'key')

      const response = await sendGift(sender, { toPhone, ...change }, 'key')

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'idempotencyKeyReused', details: { giftId: gift.id } },
      })
    },
  )

  it('belongs to one member', async () => {
    const request = { toPhone: createPhone() }
    await sendGift(await createSender(), request, 'key')
    const otherSender = await createSender()

    await sendGift(otherSender, request, 'key')

    expect(await getBalance(otherSender)).toBe(50)
  })
})

describe('the daily limit', () => {
  beforeEach(() => server.clock.setTime('2027-03-10T12:00:00-05:00'))

  it('allows 5 of 8 concurrent gifts', async () => {
    const responses = await sendSmallGifts(8, await createSender())

    expect(countOutcomes(responses)).toEqual({ 201: 5, giftLimitReached: 3 })
  })

  it('does not count refused gifts', async () => {
    const sender = await createSender()
    await sendSmallGifts(5, sender, sender.phone)

    expect(countOutcomes(await sendSmallGifts(5, sender))).toEqual({ 201: 5 })
  })

  // 14 March 2027 has 23 hours in the cafe's time zone.
  it.each([
    [
      '2027-03-14T23:30:00-04:00',
      {
        status: 429,
        body: {
          message: 'You can send 5 gifts a day. Try again in 30 minutes.',
        },
      },
    ],
    ['2027-03-15T00:00:00-04:00', { status: 201 }],
  ])("follows the cafe's calendar day at %s", async (time, expected) => {
    const sender = await createSender()
    server.clock.setTime('2027-03-14T00:00:00-05:00')
    await sendSmallGifts(5, sender)

    server.clock.setTime(time)

    expect(await sendGift(sender, { toPhone: createPhone() })).toMatchObject(
      expected,
    )
  })
})

describe('gifts under concurrency', () => {
  it('never deadlocks two members who gift each other', async () => {
    for (let round = 0; round < 5; round++) {
      const first = await createSender()
      const second = await createSender()

      const responses = await runConcurrently(10, (index) => {
        const [sender, recipient] =
          index % 2 ? [first, second] : [second, first]
        return sendGift(sender, { toPhone: recipient.phone, amount: 10 })
      })

      expect(countOutcomes(responses)).toEqual({ 201: 10 })
      expect([await getBalance(first), await getBalance(second)]).toEqual([
        100, 100,
      ])
    }
  })

  it('spends 100 coins once between a reward order and a gift', async () => {
    const request = cafe.buildRequest([
      createLine(cafe.items.latte, { reward: cafe.rewards.drink }),
    ])

    await runConcurrently(6, async () => {
      const sender = await createSender()

      const responses = await Promise.all([
        submitOrder(sender, request),
        sendGift(sender, { toPhone: createPhone(), amount: 100 }),
      ])

      expect(countOutcomes(responses)).toEqual({ 201: 1, insufficientCoins: 1 })
      expect(await getBalance(sender)).toBe(0)
    })
  })
})
