import { sql } from 'kysely'
import { describe, expect, it } from 'vitest'

import {
  countOutcomes,
  getBalance,
  runConcurrently,
  sendGift,
  signIn,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import {
  createCardPayment,
  createLine,
  createTestCafe,
  getSuccessBody,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS } from '../../src/time'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)

async function placeCompletedOrder(member, lines?, overrides?) {
  const order = await cafe.markReady(
    await cafe.placeOrder(member, lines, overrides),
  )
  return getSuccessBody(await owner.post(`/staff/orders/${order.id}/complete`))
}

async function deleteAccount(member) {
  getSuccessBody(await member.delete('/me'))
}

function getRow(table, id) {
  return server.database
    .selectFrom(table)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
}

async function listTablesMatching(pattern) {
  const tableNames = []
  for (const {
    schema,
    name,
  } of await server.database.introspection.getTables()) {
    const { rows } =
      await sql`select from ${sql.id(schema, name)} as record where record::text ~* ${pattern}`.execute(
        server.database,
      )
    if (rows.length > 0) tableNames.push(name)
  }
  return tableNames
}

describe('DELETE /me', () => {
  it('leaves the name, phone number and push token in no table', async () => {
    const friend = await server.createMember({ coinBalance: 200 })
    const toPhone = createPhone()
    await sendGift(friend, { toPhone, message: 'Expired, for Zuleika' })
    server.clock.advanceTime(90 * 24 * HOUR_MS)
    await sendGift(friend, { toPhone, message: 'Claimed, for Zuleika' })
    const member = await signIn(server, toPhone, friend.referralCode)
    await member.patch('/me', { name: 'Zuleika', pushToken: 'erased-token' })
    await sendGift(member, { toPhone: friend.phone, message: 'From Zuleika' })
    await placeCompletedOrder(member, [
      createLine(cafe.items.latte, { request: 'Write Zuleika on it' }),
    ])
    getSuccessBody(
      await owner.post(`/staff/members/${member.id}/adjustments`, {
        delta: 5,
        reason: 'Spilt a drink on Zuleika',
      }),
    )
    const pattern = `zuleika|erased-token|${toPhone.slice(2)}`
    expect(await listTablesMatching(pattern)).toEqual(
      expect.arrayContaining(['gifts', 'orders', 'users']),
    )

    await deleteAccount(member)

    expect(await listTablesMatching(pattern)).toEqual([])
  })

  it('redacts only the name and phone number from a reason that staff typed', async () => {
    const member = await server.createMember({
      name: 'Zoë (Mil) 2',
      phone: '+12025550177',
    })
    const order = await cafe.placeOrder(member)
    await owner.post(`/staff/orders/${order.id}/cancel`, {
      reason: 'No milk for 2 hours, rang zoë on 202-555-0177',
    })

    await deleteAccount(member)

    expect((await getRow('orders', order.id)).cancelReason).toBe(
      'No milk for 2 hours, rang [removed] on [removed]',
    )
    expect(await listTablesMatching('zoë|555-0177')).toEqual([])
  })

  it('revokes every session', async () => {
    const member = await server.createMember()
    const otherSession = await signIn(server, member.phone)

    await deleteAccount(member)

    expect((await member.get('/me')).status).toBe(401)
    expect((await otherSession.get('/me')).status).toBe(401)
  })

  it('is refused while an order is active', async () => {
    const member = await server.createMember({ coinBalance: 40 })
    const order = await cafe.placeOrder(member)

    const response = await member.delete('/me')

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'orderInProgress', details: { orderId: order.id } },
    })
    expect(await getBalance(member)).toBe(40)
  })

  it('keeps orders without their owner', async () => {
    const member = await server.createMember()
    const { id, lines, totalCents } = await placeCompletedOrder(member, [
      createLine(cafe.items.matcha),
      createLine(cafe.items.cookie),
    ])

    await deleteAccount(member)

    expect(await getRow('orders', id)).toMatchObject({
      userId: null,
      cardLast4: null,
      lines,
      totalCents,
    })
  })

  it('forfeits the balance through the ledger', async () => {
    const member = await server.createMember({ coinBalance: 120 })

    await deleteAccount(member)

    const entries = await server.database
      .selectFrom('ledgerEntries')
      .select(['reason', 'delta'])
      .where('userId', '=', member.id)
      .execute()
    expect(entries).toContainEqual({ reason: 'accountDeleted', delta: -120 })
    expect((await getRow('users', member.id)).coinBalance).toBe(0)
  })

  it('removes saved cards at the processor', async () => {
    const member = await server.createMember()
    await placeCompletedOrder(member, undefined, {
      payment: createCardPayment('approve', { save: true }),
    })

    await deleteAccount(member)
    await server.runDueWork()

    expect(server.payments.removedCardTokens).toHaveLength(1)
  })

  it('lets a pending refund finish', async () => {
    const member = await server.createMember()
    const order = await cafe.placeOrder(member)
    await member.post(`/orders/${order.id}/cancel`)

    await deleteAccount(member)
    await server.runDueWork()

    expect(server.payments.refunds).toContainEqual(
      expect.objectContaining({ orderId: order.id, amountCents: 450 }),
    )
  })

  it('lets the phone number join again as a new member', async () => {
    const member = await server.createMember({
      name: 'Sam',
      coinBalance: 120,
      lifetimeCoins: 3000,
    })
    await deleteAccount(member)

    expect(await signIn(server, member.phone)).toMatchObject({
      isNewMember: true,
      user: { name: null, coinBalance: 0, tier: 'sprout' },
    })
  })
})

describe("a deleted sender's held gift", () => {
  async function sendGiftAndDeleteSender() {
    const sender = await server.createMember({ name: 'Sam', coinBalance: 50 })
    const toPhone = createPhone()
    const { body: gift } = await sendGift(sender, { toPhone })
    await deleteAccount(sender)
    return { sender, toPhone, gift }
  }

  it('can still be claimed', async () => {
    const { toPhone } = await sendGiftAndDeleteSender()

    const recipient = await signIn(server, toPhone)

    expect(recipient.user.coinBalance).toBe(50)
    expect((await recipient.get('/gifts/unseen')).body).toMatchObject([
      { counterparty: null },
    ])
  })

  it('leaves no balance on the deleted account when it expires', async () => {
    const { sender, gift } = await sendGiftAndDeleteSender()
    server.clock.setTime(gift.expiresAt)

    await server.runDueWork()

    expect((await getRow('gifts', gift.id)).status).toBe('expired')
    expect((await getRow('users', sender.id)).coinBalance).toBe(0)
  })
})

describe('deletion under concurrency', () => {
  it('never succeeds together with a checkout', async () => {
    await runConcurrently(8, async () => {
      const member = await server.createMember()

      const responses = await Promise.all([
        submitOrder(member, cafe.buildRequest()),
        member.delete('/me'),
      ])

      expect([
        [201, 409],
        [401, 204],
      ]).toContainEqual(responses.map(({ status }) => status))
    })
  })

  it('leaves no incoming gift on the deleted account', async () => {
    await runConcurrently(8, async () => {
      const sender = await server.createMember({ coinBalance: 50 })
      const member = await server.createMember()

      const responses = await Promise.all([
        sendGift(sender, { toPhone: member.phone }),
        member.delete('/me'),
      ])

      expect(countOutcomes(responses)).toEqual({ 201: 1, 204: 1 })
      expect((await getRow('users', member.id)).coinBalance).toBe(0)
    })
  })

  it('does not deadlock between two members who exchanged gifts', async () => {
    await runConcurrently(6, async () => {
      const first = await server.createMember({ coinBalance: 50 })
      const second = await server.createMember({ coinBalance: 50 })
      await sendGift(first, { toPhone: second.phone })
      await sendGift(second, { toPhone: first.phone })

      const responses = await Promise.all([
        first.delete('/me'),
        second.delete('/me'),
      ])

      expect(countOutcomes(responses)).toEqual({ 204: 2 })
    })
  })
})
