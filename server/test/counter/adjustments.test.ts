import { randomUUID } from 'node:crypto'

import { expect, test } from 'vitest'

import { getProfile } from '../../../test/support/membership'
import { startTestServer } from '../../../test/support/test-server'

const server = await startTestServer()
const owner = await server.createStaff('owner')

function adjustCoins({ id }, overrides) {
  return owner.post(`/staff/members/${id}/adjustments`, {
    delta: 50,
    reason: 'A long wait',
    ...overrides,
  })
}

test.each([
  [5000, 5120],
  [-120, 0],
])(
  'a delta of %i changes the balance but not the lifetime total',
  async (delta, coinBalance) => {
    const member = await server.createMember({
      coinBalance: 120,
      lifetimeCoins: 120,
    })
    await adjustCoins(member, { delta })
    expect(await getProfile(member)).toMatchObject({
      coinBalance,
      lifetimeCoins: 120,
    })
  },
)

test("the member's ledger shows the reason", async () => {
  const member = await server.createMember()
  await adjustCoins(member)
  expect((await member.get('/me/ledger')).body.items).toMatchObject([
    { kind: 'adjustment', delta: 50, note: 'A long wait' },
  ])
})

test('a balance cannot be taken below zero', async () => {
  const member = await server.createMember({ coinBalance: 120 })
  expect((await adjustCoins(member, { delta: -121 })).body.code).toBe(
    'insufficientCoins',
  )
})

test.each([{ delta: 0 }, { delta: 1.5 }, { delta: 100_001 }, { reason: '  ' }])(
  'refuses %j',
  async (overrides) => {
    expect(
      (await adjustCoins(await server.createMember(), overrides)).status,
    ).toBe(400)
  },
)

test('answers 404 for an unknown member', async () => {
  expect((await adjustCoins({ id: randomUUID() })).status).toBe(404)
})

test('answers 404 for a deleted member', async () => {
  const member = await server.createMember()
  await member.delete('/me')
  expect((await adjustCoins(member)).status).toBe(404)
})
