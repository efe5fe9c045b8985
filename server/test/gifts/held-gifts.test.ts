import { describe, expect, it } from 'vitest'

import {
  countOutcomes,
  getBalance,
  requestCode,
  runConcurrently,
  sendGift,
  signIn,
  verifyCode,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { expireHeldGifts } from '../../src/gifts/held-gifts'
import { HOUR_MS } from '../../src/time'

const GIFT_LIFETIME_MS = 90 * 24 * HOUR_MS

const server = await startTestServer()

async function sendHeldGift(toPhone = createPhone()) {
  const sender = await server.createMember({ coinBalance: 120 })
  const { body: gift } = await sendGift(sender, { toPhone, amount: 50 })
  return { sender, toPhone, gift }
}

async function getLatestGift(member) {
  return (await member.get('/gifts')).body.items[0]
}

describe('a gift to an unregistered phone', () => {
  it('is held for 90 times 24 hours', async () => {
    const { sender, gift } = await sendHeldGift()

    expect(gift.status).toBe('held')
    expect(Date.parse(gift.expiresAt) - Date.parse(gift.createdAt)).toBe(
      GIFT_LIFETIME_MS,
    )
    expect(await getBalance(sender)).toBe(70)
  })

  it('replays its first response after it is claimed', async () => {
    const sender = await server.createMember({ coinBalance: 50 })
    const toPhone = createPhone()
    const { body: gift } = await sendGift(sender, { toPhone }, 'key')
    await signIn(server, toPhone)

    expect((await sendGift(sender, { toPhone }, 'key')).body).toEqual(gift)
  })

  it('sends no text', async () => {
    const { toPhone } = await sendHeldGift()
    await server.runDueWork()

    expect(server.sms.messages.map(({ phone }) => phone)).not.toContain(toPhone)
  })

  it('is in the balance when that phone signs up', async () => {
    const { sender, toPhone } = await sendHeldGift()

    const { user } = await signIn(server, toPhone)

    expect(user).toMatchObject({ coinBalance: 50, lifetimeCoins: 0 })
    expect(await getLatestGift(sender)).toMatchObject({
      status: 'claimed',
      claimedAt: user.createdAt,
    })
  })

  it('is claimed with every other gift to that number, however it was typed', async () => {
    await sendHeldGift('(202) 555-0142')
    await sendHeldGift('+1 202.555.0142')

    expect((await signIn(server, '+12025550142')).user.coinBalance).toBe(100)
  })

  it('is not claimed again at the next sign-in', async () => {
    const { toPhone } = await sendHeldGift()
    await signIn(server, toPhone)

    expect((await signIn(server, toPhone)).user.coinBalance).toBe(50)
  })

  it('is never left held by a concurrent sign-up', async () => {
    for (let round = 0; round < 12; round++) {
      const sender = await server.createMember({ coinBalance: 50 })
      const toPhone = createPhone()
      const code = await requestCode(server, toPhone)

      const responses = await Promise.all([
        verifyCode(server, toPhone, code),
        sendGift(sender, { toPhone }),
      ])

      expect(countOutcomes(responses)).toEqual({ 200: 1, 201: 1 })
      expect((await signIn(server, toPhone)).user.coinBalance).toBe(50)
    }
  })
})

describe('gift expiry', () => {
  it('leaves a gift held until its time', async () => {
    const { sender } = await sendHeldGift()
    server.clock.advanceTime(GIFT_LIFETIME_MS - HOUR_MS)

    await server.runDueWork()

    expect((await getLatestGift(sender)).status).toBe('held')
  })

  it('returns the coins to the sender as a refund', async () => {
    const { sender, gift } = await sendHeldGift()
    server.clock.setTime(gift.expiresAt)

    await server.runDueWork()

    expect(await getBalance(sender)).toBe(120)
    expect((await sender.get('/me/ledger')).body.items[0]).toMatchObject({
      kind: 'refund',
      reason: 'giftExpired',
      delta: 50,
    })
  })

  it('returns the coins once among concurrent sweeps', async () => {
    const { sender, gift } = await sendHeldGift()
    server.clock.setTime(gift.expiresAt)

    await runConcurrently(4, () => expireHeldGifts(server.context))

    expect(await getBalance(sender)).toBe(120)
  })

  it('is checked at sign-up, before any sweep', async () => {
    const { sender, toPhone, gift } = await sendHeldGift()
    server.clock.setTime(gift.expiresAt)

    const { user } = await signIn(server, toPhone)

    expect(user.coinBalance).toBe(0)
    expect(await getBalance(sender)).toBe(120)
  })

  it('pays out once when it races a sign-up', async () => {
    for (let round = 0; round < 12; round++) {
      const { sender, toPhone, gift } = await sendHeldGift()
      const code = await requestCode(server, toPhone)
      // Only the sweep's clock has reached the expiry, so both sides try to pay.
      const clock = { now: () => new Date(gift.expiresAt) }

      const [{ body }] = await Promise.all([
        verifyCode(server, toPhone, code),
        expireHeldGifts({ ...server.context, clock }),
      ])

      expect(body.user.coinBalance + (await getBalance(sender))).toBe(120)
    }
  })
})
