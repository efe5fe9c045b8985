import { describe, expect, test, vi } from 'vitest'

import { getBalance } from '../../../test/support/membership'
import { createCardPayment, submitOrder } from '../../../test/support/test-cafe'
import { fetchItems, startOrderFixture } from './order-fixture'

const { server, cafe, freeLatte, paidCookie, listChargedCents } =
  await startOrderFixture()
const CARD = { brand: 'Mastercard', last4: '4444', expMonth: 6, expYear: 2090 }

function submitPayment(member, payment, lines?) {
  return submitOrder(member, cafe.buildRequest(lines, { payment }))
}

async function saveCard(member, outcome = 'approve') {
  await submitPayment(
    member,
    createCardPayment(outcome, { save: true, card: CARD }),
  )
  await server.runDueWork()
  return (await member.get('/me/cards')).body
}

test.each(['card', 'wallet'])(
  'an approved %s payment makes the order paid',
  async (method) => {
    const payment = { ...createCardPayment('approve', { card: CARD }), method }

    const { status, body: order } = await submitPayment(
      await server.createMember(),
      payment,
    )

    expect(status).toBe(201)
    expect(order).toMatchObject({
      status: 'paid',
      paymentRef: expect.any(String),
      payment: { method, brand: 'Mastercard', last4: '4444' },
    })
    expect(listChargedCents(order)).toEqual([450])
  },
)

test('a total above $0.00 needs a payment method', async () => {
  const response = await submitPayment(await server.createMember(), undefined)

  expect(response.body.code).toBe('paymentRequired')
})

test('a bag of only a reward is paid without the processor', async () => {
  const charge = vi.spyOn(server.payments, 'charge')

  const order = await cafe.placeOrder(
    await server.createMember({ coinBalance: 100 }),
    [freeLatte],
  )

  expect(order).toMatchObject({ status: 'paid', totalCents: 0, payment: null })
  expect(charge).not.toHaveBeenCalled()
})

test('a total under the minimum charge is explained, and no coins move', async () => {
  const member = await server.createMember({ coinBalance: 100 })

  const response = await submitOrder(
    member,
    cafe.buildRequest([freeLatte], { tipCents: 25 }),
  )

  expect(response.body).toMatchObject({
    code: 'belowMinimumCharge',
    message: expect.stringContaining('$0.50'),
  })
  expect(await getBalance(member)).toBe(100)
})

describe('a decline', () => {
  async function declineRewardOrder(memberOptions = {}) {
    const member = await server.createMember({
      coinBalance: 120,
      ...memberOptions,
    })
    const response = await submitPayment(member, createCardPayment('decline'), [
      freeLatte,
      paidCookie,
    ])
    return { member, response }
  }

  test("is a 402 with the processor's message", async () => {
    const { response } = await declineRewardOrder()

    expect(response).toMatchObject({
      status: 402,
      body: { message: 'Your card was declined. Try another card.' },
    })
  })

  test('returns the reserved coins', async () => {
    const { member } = await declineRewardOrder()

    expect(await getBalance(member)).toBe(120)
  })

  test('adds nothing to the coin activity', async () => {
    const { member } = await declineRewardOrder()

    expect(await fetchItems(member, '/me/ledger')).toMatchObject([
      { delta: 120 },
    ])
  })

  test('sends no push', async () => {
    await declineRewardOrder({ pushToken: 'declined-device' })

    await server.runDueWork()

    expect(server.push.messages).toEqual([])
  })

  test('followed by another card leaves one order and one charge', async () => {
    const chargeCount = server.payments.charges.length
    const { member } = await declineRewardOrder()

    const order = await cafe.placeOrder(member, [freeLatte, paidCookie])

    expect(await fetchItems(member, '/orders')).toEqual([order])
    expect(server.payments.charges).toHaveLength(chargeCount + 1)
  })
})

describe('saved cards', () => {
  test('a card saved at checkout pays for later orders', async () => {
    const member = await server.createMember()
    const [card] = await saveCard(member)

    const { body: order } = await submitPayment(member, {
      method: 'savedCard',
      cardId: card.id,
    })

    expect(order).toMatchObject({
      status: 'paid',
      payment: { method: 'savedCard', last4: '4444' },
    })
  })

  test('a card is not saved unless the member asks', async () => {
    const member = await server.createMember()

    await cafe.placeOrder(member)

    expect((await member.get('/me/cards')).body).toEqual([])
  })

  test('a declined card is removed here and at the processor', async () => {
    const removeCard = vi.spyOn(server.payments, 'removeCard')

    const cards = await saveCard(await server.createMember(), 'decline')

    expect(cards).toEqual([])
    expect(removeCard).toHaveBeenCalledOnce()
  })

  test('a card is saved when its timed-out charge is recovered', async () => {
    expect(
      await saveCard(await server.createMember(), 'timeout'),
    ).toMatchObject([CARD])
  })

  test('a failed call to save the card is repeated', async () => {
    vi.spyOn(server.payments, 'saveCard').mockRejectedValueOnce(
      new Error('Connection reset'),
    )

    expect(await saveCard(await server.createMember())).toMatchObject([CARD])
  })

  test('saving the same card twice lists it once', async () => {
    const member = await server.createMember()
    await saveCard(member)

    expect(await saveCard(member)).toHaveLength(1)
  })

  test("another member's card is not found", async () => {
    const [card] = await saveCard(await server.createMember())

    const response = await submitPayment(await server.createMember(), {
      method: 'savedCard',
      cardId: card.id,
    })

    expect(response.status).toBe(404)
  })

  test('an expired card is refused', async () => {
    const member = await server.createMember()
    const [card] = await saveCard(member)
    server.clock.setTime('2090-07-02T12:00Z')

    const response = await submitPayment(member, {
      method: 'savedCard',
      cardId: card.id,
    })

    expect(response.body.code).toBe('cardExpired')
  })
})
