import type {
  ItemInput,
  ItemUpdate,
} from '@second-steep/domain/contracts/staff/menu-input'
import { formatCents } from '@second-steep/domain/money'
import { sql } from 'kysely'

import type { Transaction } from '../database/database'
import { findOrCreateCategory } from './categories'
import type { CatalogEditor } from './edit-catalog'
import { assertRecordsExist, incrementVersion } from './records'

/** Rows that stay keep their sold-out state. Those of archived locations all stay. */
async function replaceLocations(
  transaction: Transaction,
  itemId: string,
  locationIds: string[],
) {
  await assertRecordsExist(transaction, 'locations', locationIds)
  const removedLocationIds = transaction
    .selectFrom('locations')
    .select('id')
    .where('isArchived', '=', false)
    .where('id', '<>', sql<string>`all(${locationIds})`)
  await transaction
    .deleteFrom('locationItems')
    .where('itemId', '=', itemId)
    .where('locationId', 'in', removedLocationIds)
    .execute()
  if (locationIds.length === 0) return
  await transaction
    .insertInto('locationItems')
    .values(locationIds.map((locationId) => ({ itemId, locationId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute()
}

async function replaceGroups(
  transaction: Transaction,
  itemId: string,
  groupIds: string[],
) {
  await assertRecordsExist(transaction, 'modifierGroups', groupIds)
  await transaction
    .deleteFrom('itemModifierGroups')
    .where('itemId', '=', itemId)
    .execute()
  if (groupIds.length === 0) return
  const rows = groupIds.map((groupId) => ({ itemId, groupId }))
  await transaction.insertInto('itemModifierGroups').values(rows).execute()
}

export async function createItem(
  { transaction, recordAudit }: CatalogEditor,
  { category, locationIds, modifierGroupIds, ...columns }: ItemInput,
): Promise<string> {
  if (columns.pictureId) {
    await assertRecordsExist(transaction, 'pictures', [columns.pictureId])
  }
  const categoryId = await findOrCreateCategory(transaction, category)
  const { id } = await transaction
    .insertInto('menuItems')
    .values({ ...columns, categoryId })
    .returning('id')
    .executeTakeFirstOrThrow()
  await replaceLocations(transaction, id, locationIds)
  await replaceGroups(transaction, id, modifierGroupIds)
  await recordAudit({
    action: 'item.create',
    subjectId: id,
    summary: `Added ${columns.name} at ${formatCents(columns.priceCents)}`,
  })
  return id
}

export async function updateItem(
  { transaction, recordAudit }: CatalogEditor,
  id: string,
  { version, category, locationIds, modifierGroupIds, ...columns }: ItemUpdate,
): Promise<void> {
  await incrementVersion(transaction, 'menuItems', id, version)
  if (columns.pictureId) {
    await assertRecordsExist(transaction, 'pictures', [columns.pictureId])
  }
  const previous = await transaction
    .selectFrom('menuItems')
    .select(['name', 'priceCents', 'categoryId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow()
  const categoryId = category
    ? await findOrCreateCategory(transaction, category)
    : previous.categoryId

  await transaction
    .updateTable('menuItems')
    .set({ ...columns, categoryId })
    .where('id', '=', id)
    .execute()
  if (locationIds) await replaceLocations(transaction, id, locationIds)
  if (modifierGroupIds) await replaceGroups(transaction, id, modifierGroupIds)

  const { name = previous.name, priceCents = previous.priceCents } = columns
  if (priceCents !== previous.priceCents) {
    await recordAudit({
      action: 'item.reprice',
      subjectId: id,
      summary: `Changed the price of ${name} from ${formatCents(previous.priceCents)} to ${formatCents(priceCents)}`,
    })
  }
}
