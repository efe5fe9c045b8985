import { ACTIVE_STATUSES } from '@second-steep/domain/order-status'

import type { Transaction } from '../database/database'
import { createNotFoundRefusal, Refusal } from '../http/refusal'
import type { CatalogEditor } from './edit-catalog'
import { incrementItemVersions } from './locations'
import { setArchived } from './records'

async function assertCanArchive(
  transaction: Transaction,
  { id, name }: { id: string; name: string },
) {
  const otherLocation = await transaction
    .selectFrom('locations')
    .select('id')
    .where('id', '<>', id)
    .where('isArchived', '=', false)
    .executeTakeFirst()
  if (!otherLocation) {
    throw new Refusal(
      'lastLocation',
      'The cafe needs at least one location. Edit this one, or add another first.',
    )
  }

  const activeOrder = await transaction
    .selectFrom('orders')
    .select('id')
    .where('locationId', '=', id)
    .where('status', 'in', ACTIVE_STATUSES)
    .executeTakeFirst()
  if (activeOrder) {
    throw new Refusal(
      'locationHasOrders',
      `${name} has an order in progress. Pause ordering there, finish or cancel its orders, then try again.`,
    )
  }
}

/** The row stays, because orders, coins and reports refer to it. */
export async function setLocationArchived(
  { transaction, recordAudit }: CatalogEditor,
  id: string,
  isArchived: boolean,
): Promise<void> {
  // The lock waits for any checkout that is inserting an order at this location.
  const location = await transaction
    .selectFrom('locations')
    .select(['id', 'name', 'isArchived'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundRefusal('location'))
  if (location.isArchived === isArchived) return
  if (isArchived) await assertCanArchive(transaction, location)

  await setArchived(transaction, 'locations', id, isArchived)
  await incrementItemVersions(transaction, id)
  await recordAudit({
    action: isArchived ? 'location.archive' : 'location.restore',
    subjectId: id,
    summary: `${isArchived ? 'Archived' : 'Restored'} ${location.name}`,
  })
}
