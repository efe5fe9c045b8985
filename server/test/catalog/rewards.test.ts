import { expect, test } from 'vitest'

import { startCatalogServer } from './catalog-fixture'

const { guest, owner, listAuditSummaries } = await startCatalogServer()
const [drink, treat] = (await guest.get('/rewards')).body

const putReward = ({ id }, update) => owner.put(`/staff/rewards/${id}`, update)

test('a new database has a 100-coin drink and a 150-coin treat', () => {
  expect([drink, treat]).toEqual([
    { id: expect.any(String), rewardClass: 'drink', costCoins: 100 },
    { id: expect.any(String), rewardClass: 'treat', costCoins: 150 },
  ])
})

test('a new cost shows on the next request', async () => {
  await putReward(drink, { costCoins: 400 })
  expect((await guest.get('/rewards')).body[0]).toEqual({
    ...drink,
    costCoins: 400,
  })
})

test('a cost change is logged', async () => {
  await putReward(treat, { costCoins: 1200 })
  expect(await listAuditSummaries(treat)).toEqual([
    'Changed the cost of a free treat from 150 to 1,200 coins',
  ])
})

test('an edit from a stale form is refused', async () => {
  const { version } = (await putReward(drink, { costCoins: 200 })).body
  await putReward(drink, { costCoins: 250, version })
  expect((await putReward(drink, { costCoins: 300, version })).body.code).toBe(
    'staleVersion',
  )
})

test.each([0, -100, 99.5, 100_001])(
  'a cost of %d is refused',
  async (costCoins) => {
    expect((await putReward(drink, { costCoins })).status).toBe(400)
  },
)
