import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { expandCafe, LARGE_CAFE } from '../../bench/cafe/large-cafe'
import { FREQUENT_MEMBERS } from '../../bench/cafe/members'
import { seedDemoCafe } from '../../dev/demo/seed'
import { startTestServer } from '../support/test-server'

const SCALE = 100

const { context, database } = await startTestServer()
await seedDemoCafe(context)
await expandCafe(
  database,
  {
    ...LARGE_CAFE,
    memberCount: LARGE_CAFE.memberCount / SCALE,
    orderCount: LARGE_CAFE.orderCount / SCALE,
  },
  new Date(),
)

async function selectRows(query) {
  return (await query.execute(database)).rows
}

test('each of the 500 items has a picture of its own', async () => {
  const query = sql`select distinct picture_id from menu_items`
  expect(await selectRows(query)).toHaveLength(500)
})

test.each([
  [5000, FREQUENT_MEMBERS.with5000Orders],
  [1000, FREQUENT_MEMBERS.with1000Orders],
])('one member has %i orders at full scale', async (orderCount, { phone }) => {
  const query = sql`
    select from orders join users on users.id = user_id where phone = ${phone}`
  expect(await selectRows(query)).toHaveLength(orderCount / SCALE)
})

test('every balance equals its ledger', async () => {
  const query = sql`
    select id from users where coin_balance is distinct from
      (select sum(delta) from ledger_entries where user_id = users.id)`
  expect(await selectRows(query)).toEqual([])
})

test('no balance is negative', async () => {
  const query = sql`select id from users where coin_balance < 0`
  expect(await selectRows(query)).toEqual([])
})
