import type { CafeLocation } from '@second-steep/domain/contracts/location'
import { sql } from 'kysely'

import type { Database } from '../database/database'
import { type Placeholders, prepareQuery } from '../database/prepared-query'
import { getLocalDate } from '../time'

type OrderKey = { userId: string; idempotencyKey: string }

const incrementCounter = prepareQuery(
  'incrementCounter',
  (
    database,
    {
      locationId,
      localDate,
      ...orderKey
    }: Placeholders<OrderKey & { locationId: string; localDate: string }>,
  ) =>
    database
      .insertInto('orderCounters')
      .columns(['locationId', 'localDate', 'lastNumber'])
      .expression(
        sql`select ${locationId}, ${localDate}, 1 where not exists ${database
          .selectFrom('orders')
          .select('id')
          .where((eb) => eb.and(orderKey))}`,
      )
      .onConflict((conflict) =>
        conflict.columns(['locationId', 'localDate']).doUpdateSet((eb) => ({
          lastNumber: eb('orderCounters.lastNumber', '+', 1),
        })),
      )
      .returning('lastNumber'),
)

/**
 * Commits by itself, so checkouts at one location do not queue on its row.
 * Returns undefined, and uses no number, when the key already has an order.
 */
export async function allocateOrderNumber(
  database: Database,
  { userId, idempotencyKey, location }: OrderKey & { location: CafeLocation },
  now: Date,
): Promise<number | undefined> {
  const [counter] = await incrementCounter(database, {
    userId,
    idempotencyKey,
    locationId: location.id,
    localDate: getLocalDate(now, location.timeZone).toString(),
  })
  return counter?.lastNumber
}
