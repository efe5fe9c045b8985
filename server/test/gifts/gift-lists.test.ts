import { describe, expect, it } from 'vitest'

import { sendGift, signIn } from '../../../test/support/membership'
import { createPhone } from '../../../test/support/test-accounts'
import { startTestServer } from '../../../test/support/test-server'
import { HOUR_MS } from '../../src/time'

const MESSAGE = '<b>Happy birthday</b> 🎂'

const server = await startTestServer()

async function exchangeGift(senderColumns = {}, recipientColumns = {}) {
  const sender = await server.createMember({
    coinBalance: 50,
    ...senderColumns,
  })
  const recipient = await server.createMember(recipientColumns)
  const { body: gift } = await sendGift(sender, {
    toPhone: recipient.phone,
    message: MESSAGE,
  })
  return { sender, recipient, gift }
}

describe('GET /gifts', () => {
  it("shows the recipient the sender's name and the message", async () => {
    const { recipient } = await exchangeGift({ name: 'Sam' })

    expect((await recipient.get('/gifts')).body.items).toMatchObject([
      {
        direction: 'received',
        counterparty: 'Sam',
        amount: 50,
        message: MESSAGE,
      },
    ])
  })

  it('shows the phone number of a sender who has no name', async () => {
    const { recipient } = await exchangeGift({ phone: '+12025550111' })

    expect((await recipient.get('/gifts')).body.items[0].counterparty).toBe(
      '(202) 555-0111',
    )
  })

  it("never tells the sender the recipient's name or id", async () => {
    const { sender, recipient, gift } = await exchangeGift(
      {},
      { name: 'Zuleika', phone: '+12025550112' },
    )

    const gifts = await sender.get('/gifts')
    const ledger = await sender.get('/me/ledger')

    expect(gifts.body.items).toMatchObject([
      { direction: 'sent', counterparty: '(202) 555-0112' },
    ])
    expect(
      JSON.stringify([gift, gifts.body.items, ...ledger.body.items]),
    ).not.toMatch(new RegExp(`Zuleika|${recipient.id}`))
  })

  it("omits other members' gifts", async () => {
    await exchangeGift()
    const otherMember = await server.createMember()

    expect((await otherMember.get('/gifts')).body).toEqual({
      items: [],
      nextCursor: null,
    })
  })

  it('pages through sent and received gifts, newest first', async () => {
    const { sender, recipient, gift } = await exchangeGift()
    const expectedIds = [gift.id]
    for (let index = 0; index < 22; index++) {
      server.clock.advanceTime(12 * HOUR_MS)
      const [from, to] = index % 2 ? [sender, recipient] : [recipient, sender]
      expectedIds.unshift((await sendGift(from, { toPhone: to.phone })).body.id)
    }

    const { body: firstPage } = await sender.get('/gifts')
    const { body: lastPage } = await sender.get(
      `/gifts?cursor=${firstPage.nextCursor}`,
    )

    expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(
      expectedIds,
    )
    expect(lastPage.nextCursor).toBeNull()
  })
})

describe('unseen gifts', () => {
  it('include a gift claimed at sign-up', async () => {
    const toPhone = createPhone()
    await sendGift(
      await server.createMember({ name: 'Sam', coinBalance: 50 }),
      { toPhone },
    )

    const recipient = await signIn(server, toPhone)

    expect((await recipient.get('/gifts/unseen')).body).toMatchObject([
      { status: 'claimed', counterparty: 'Sam', amount: 50 },
    ])
  })

  it('omit a gift that the member sent', async () => {
    const { sender } = await exchangeGift()

    expect((await sender.get('/gifts/unseen')).body).toEqual([])
  })

  it('omit a gift once it is marked as seen', async () => {
    const { recipient, gift } = await exchangeGift()

    expect((await recipient.post(`/gifts/${gift.id}/seen`)).status).toBe(204)

    expect((await recipient.get('/gifts/unseen')).body).toEqual([])
  })

  it('can be marked as seen only by the recipient', async () => {
    const { sender, recipient, gift } = await exchangeGift()

    expect((await sender.post(`/gifts/${gift.id}/seen`)).status).toBe(404)

    expect((await recipient.get('/gifts/unseen')).body).toHaveLength(1)
  })
})
