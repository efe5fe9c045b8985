import { describe, expect, test, vi } from 'vitest'

import {
  countOutcomes,
  getBalance,
  runConcurrently,
} from '../../../test/support/membership'
import { createCardPayment, submitOrder } from '../../../test/support/test-cafe'
import { DAY_MS } from '../../src/time'
import { startOrderFixture } from './order-fixture'

const DECLINE_LIMIT = 3

const { server, cafe, freeLatte, paidCookie } = await startOrderFixture({
  environment: { DECLINES_PER_MEMBER_PER_DAY: String(DECLINE_LIMIT) },
})

function submitDeclinedCard(member, idempotencyKey?) {
  const payment = createCardPayment('decline')
  const request = cafe.buildRequest(undefined, { payment })
  return submitOrder(member, request, idempotencyKey)
}

async function createLimitedMember() {
  const member = await server.createMember({ coinBalance: 100 })
  await submitOrder(member, cafe.buildRequest(), 'paid')
  await runConcurrently(DECLINE_LIMIT, (index) =>
    submitDeclinedCard(member, `declined-${index}`),
  )
  return member
}

test('concurrent declined cards stop at the limit', async () => {
  const member = await server.createMember()

  const responses = await runConcurrently(12, () => submitDeclinedCard(member))

  expect(countOutcomes(responses)).toEqual({
    paymentDeclined: DECLINE_LIMIT,
    tooManyDeclines: 12 - DECLINE_LIMIT,
  })
})

test('approved payments do not count, even when their orders are cancelled', async () => {
  const member = await server.createMember()
  await runConcurrently(DECLINE_LIMIT, async () => {
    const order = await cafe.placeOrder(member)
    await member.post(`/orders/${order.id}/cancel`)
  })

  expect((await submitOrder(member, cafe.buildRequest())).status).toBe(201)
})

test("another member's declines do not count", async () => {
  await createLimitedMember()
  const member = await server.createMember()

  expect((await submitOrder(member, cafe.buildRequest())).status).toBe(201)
})

describe('a member at the limit', () => {
  test('is told when to try again', async () => {
    const member = await createLimitedMember()

    expect(await submitOrder(member, cafe.buildRequest())).toMatchObject({
      status: 429,
      body: {
        code: 'tooManyDeclines',
        message:
          "Too many of your payments haven't gone through. You can still pay at the counter. Try again in 24 hours.",
      },
    })
  })

  test('moves no money and no coins', async () => {
    const member = await createLimitedMember()
    const charge = vi.spyOn(server.payments, 'charge')

    await submitOrder(member, cafe.buildRequest([freeLatte, paidCookie]))

    expect(charge).not.toHaveBeenCalled()
    expect(await getBalance(member)).toBe(100)
  })

  test('can place a $0.00 order', async () => {
    const order = await cafe.placeOrder(await createLimitedMember(), [
      freeLatte,
    ])

    expect(order.status).toBe('paid')
  })

  test.each([
    ['paid', 201],
    ['declined-0', 402],
  ])('replays the key "%s" as %i', async (idempotencyKey, status) => {
    const member = await createLimitedMember()

    const replay = await submitOrder(
      member,
      cafe.buildRequest(),
      idempotencyKey,
    )

    expect(replay.status).toBe(status)
  })

  test('can pay again after 24 hours', async () => {
    const member = await createLimitedMember()
    server.clock.advanceTime(DAY_MS)

    expect((await submitOrder(member, cafe.buildRequest())).status).toBe(201)
  })
})
