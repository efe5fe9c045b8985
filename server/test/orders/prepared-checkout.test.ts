import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { submitOrder } from '../../../test/support/test-cafe'
import { startOrderFixture } from './order-fixture'

const { server, cafe } = await startOrderFixture()

test('checkout still works after a migration adds columns', async () => {
  const member = await server.createMember()
  await cafe.placeOrder(member)
  await sql`
    alter table users add column added_column text;
    alter table orders add column added_column text;
  `.execute(server.database)

  const response = await submitOrder(member, cafe.buildRequest())

  expect(response).toMatchObject({ status: 201, body: { status: 'paid' } })
})
