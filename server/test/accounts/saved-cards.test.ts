import { describe, expect, it, vi } from 'vitest'

import {
  createCardPayment,
  createTestCafe,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS } from '../../src/time'

const CARD = { brand: 'Visa', last4: '4242', expMonth: 6, expYear: 2090 }

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })
const cafe = await createTestCafe(await server.createStaff('owner'))

async function createCardholder() {
  const member = await server.createMember()
  const payment = createCardPayment('approve', { save: true, card: CARD })
  await cafe.placeOrder(member, undefined, { payment })
  const card = await server.database
    .selectFrom('savedCards')
    .selectAll()
    .where('userId', '=', member.id)
    .executeTakeFirstOrThrow()
  return { member, card }
}

describe('DELETE /me/cards/:id', () => {
  it('removes the card from the list', async () => {
    const { member, card } = await createCardholder()

    expect((await member.delete(`/me/cards/${card.id}`)).status).toBe(204)

    expect((await member.get('/me/cards')).body).toEqual([])
  })

  it('retries the removal at the processor after a failure', async () => {
    await server.runDueWork()
    const { member, card } = await createCardholder()
    vi.spyOn(server.payments, 'removeCard').mockRejectedValueOnce(
      new Error('Unavailable'),
    )
    await member.delete(`/me/cards/${card.id}`)
    await server.runDueWork()

    server.clock.advanceTime(HOUR_MS)
    await server.runDueWork()

    expect(server.payments.removedCardTokens).toContain(card.processorToken)
  })

  it("does not remove another member's card", async () => {
    const { member, card } = await createCardholder()
    const otherMember = await server.createMember()

    expect((await otherMember.delete(`/me/cards/${card.id}`)).status).toBe(404)

    expect((await member.get('/me/cards')).body).toHaveLength(1)
  })
})

describe('GET /me/cards', () => {
  it("lists only the member's own cards, without processor tokens", async () => {
    await createCardholder()
    const { member, card } = await createCardholder()

    expect((await member.get('/me/cards')).body).toEqual([
      { ...CARD, id: card.id, userId: member.id, isExpired: false },
    ])
  })

  it('marks a card as expired after its month', async () => {
    const { member } = await createCardholder()
    server.clock.setTime('2090-07-01T12:00:00Z')

    expect((await member.get('/me/cards')).body).toMatchObject([
      { isExpired: true },
    ])
  })
})
