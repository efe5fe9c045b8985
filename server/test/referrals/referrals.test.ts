import { describe, expect, it } from 'vitest'

import {
  getBalance,
  getProfile,
  runConcurrently,
  sendGift,
  signIn,
} from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { createLine, createTestCafe } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const LATTE_COINS = 45

const server = await startTestServer({
  environment: { PUBLIC_URL: 'https://cafe.example/' },
})
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)

async function createReferral(referrerColumns?) {
  const referrer = await server.createMember(referrerColumns)
  const referee = await signIn(server, createPhone(), referrer.referralCode)
  return { referrer, referee }
}

async function placeReadyOrder(member, lines?) {
  return cafe.markReady(await cafe.placeOrder(member, lines))
}

describe('GET /me/referrals', () => {
  it("builds the link from the public URL and the member's code", async () => {
    const member = await server.createMember({ referralCode: 'K7MQ2XWP' })

    expect((await member.get('/me/referrals')).body).toEqual({
      code: 'K7MQ2XWP',
      link: 'https://cafe.example/invite/K7MQ2XWP',
      joined: 0,
      qualified: 0,
    })
  })

  it('counts the friends who joined and those who qualified', async () => {
    const { referrer, referee } = await createReferral()
    await signIn(server, createPhone(), referrer.referralCode)
    await placeReadyOrder(referee)

    expect((await referrer.get('/me/referrals')).body).toMatchObject({
      joined: 2,
      qualified: 1,
    })
  })
})

describe('a referral code at sign-in', () => {
  it.each([
    [
      'typed loosely',
      ({ code }) => ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase(),
    ],
    ['pasted as a link', ({ link }) => link],
  ])('is applied when %s', async (_format, formatCode) => {
    const referrer = await server.createMember()
    const { body: summary } = await referrer.get('/me/referrals')

    const referee = await signIn(server, createPhone(), formatCode(summary))

    expect(referee).toMatchObject({
      referral: 'applied',
      user: { referredBy: referrer.id, coinBalance: 0 },
    })
  })

  it.each([
    ['unknown', 'ZZZZZZZZ'],
    ['malformed', '\u0000\ud800'],
    ['too long', 'A'.repeat(5000)],
  ])('does not fail the sign-in when it is %s', async (_problem, code) => {
    expect(await signIn(server, createPhone(), code)).toMatchObject({
      referral: 'notApplied',
      user: { referredBy: null },
    })
  })

  it('counts as absent when it is blank', async () => {
    expect((await signIn(server, createPhone(), '  ')).referral).toBeNull()
  })

  it('is not applied to its own member', async () => {
    const { phone, referralCode } = await server.createMember()

    expect(await signIn(server, phone, referralCode)).toMatchObject({
      referral: 'notApplied',
      user: { referredBy: null },
    })
  })

  it('is not applied after the first sign-up', async () => {
    const { referrer, referee } = await createReferral()
    const { referralCode } = await server.createMember()

    expect(await signIn(server, referee.phone, referralCode)).toMatchObject({
      referral: 'notApplied',
      user: { referredBy: referrer.id },
    })
  })

  it('is not applied to a referred phone that was deleted and joins again', async () => {
    const { referrer, referee } = await createReferral()
    await referee.delete('/me')

    expect(
      await signIn(server, referee.phone, referrer.referralCode),
    ).toMatchObject({ isNewMember: true, referral: 'notApplied' })
  })

  it('is not applied once its member is deleted', async () => {
    const member = await server.createMember()
    await member.delete('/me')

    expect(
      await signIn(server, member.phone, member.referralCode),
    ).toMatchObject({ isNewMember: true, referral: 'notApplied' })
  })
})

describe('the referral bonus', () => {
  it("adds 100 to both balances and lifetime totals when the friend's order is ready", async () => {
    const { referrer, referee } = await createReferral()

    await placeReadyOrder(referee)

    expect(await getProfile(referrer)).toMatchObject({
      coinBalance: 100,
      lifetimeCoins: 100,
    })
    expect(await getProfile(referee)).toMatchObject({
      coinBalance: 100 + LATTE_COINS,
      lifetimeCoins: 100 + LATTE_COINS,
    })
  })

  it('is not paid for a cancelled order', async () => {
    const { referrer, referee } = await createReferral()
    const order = await cafe.placeOrder(referee)

    await referee.post(`/orders/${order.id}/cancel`)

    expect(await getBalance(referrer)).toBe(0)
  })

  it('waits for an order with a paid line that is not a reward', async () => {
    const { referrer, referee } = await createReferral({ coinBalance: 100 })
    await sendGift(referrer, { toPhone: referee.phone, amount: 100 })
    const rewardLine = createLine(cafe.items.mocha, {
      reward: cafe.rewards.drink,
      options: [cafe.options.oatMilk],
    })

    await placeReadyOrder(referee, [rewardLine])
    expect(await getBalance(referrer)).toBe(0)

    await placeReadyOrder(referee)
    expect(await getBalance(referrer)).toBe(100)
  })

  it('is paid once when several orders become ready concurrently', async () => {
    const { referrer, referee } = await createReferral()

    await runConcurrently(4, () => placeReadyOrder(referee))

    expect(await getBalance(referrer)).toBe(100)
    expect(await getBalance(referee)).toBe(100 + 4 * LATTE_COINS)
  })

  it('stays after the qualifying order is refunded', async () => {
    const { referrer, referee } = await createReferral()
    const order = await placeReadyOrder(referee)

    await owner.post(`/staff/orders/${order.id}/refund`, { reason: 'Spilt' })

    expect([await getBalance(referrer), await getBalance(referee)]).toEqual([
      100, 100,
    ])
  })

  it('is paid only to the friend once the referrer is deleted', async () => {
    const { referrer, referee } = await createReferral()
    await referrer.delete('/me')

    await placeReadyOrder(referee)

    const referrerEntries = await server.database
      .selectFrom('ledgerEntries')
      .selectAll()
      .where('userId', '=', referrer.id)
      .execute()
    expect(referrerEntries).toEqual([])
    expect(await getBalance(referee)).toBe(100 + LATTE_COINS)
  })

  it('does not deadlock with gifts between the two members', async () => {
    for (let round = 0; round < 6; round++) {
      const { referrer, referee } = await createReferral({ coinBalance: 40 })
      const order = await cafe.placeOrder(referee)

      await Promise.all([
        cafe.markReady(order),
        runConcurrently(4, () =>
          sendGift(referrer, { toPhone: referee.phone, amount: 10 }),
        ),
      ])

      expect([await getBalance(referrer), await getBalance(referee)]).toEqual([
        100,
        140 + LATTE_COINS,
      ])
    }
  })
})
