import type { Transaction } from '../database/database'
import { assertRecordsExist, requireRecord } from './records'

export async function setItemAvailability(
  transaction: Transaction,
  locationId: string,
  itemId: string,
  available: boolean,
): Promise<void> {
  const row = await transaction
    .updateTable('locationItems')
    .set({ available })
    .where('locationId', '=', locationId)
    .where('itemId', '=', itemId)
    .returning('itemId')
    .executeTakeFirst()
  requireRecord(row, 'item at this location')
}

export async function setOptionAvailability(
  transaction: Transaction,
  locationId: string,
  optionId: string,
  available: boolean,
): Promise<void> {
  await assertRecordsExist(transaction, 'locations', [locationId])
  await assertRecordsExist(transaction, 'modifierOptions', [optionId])
  await transaction
    .deleteFrom('soldOutOptions')
    .where('locationId', '=', locationId)
    .where('optionId', '=', optionId)
    .execute()
  if (!available) {
    await transaction
      .insertInto('soldOutOptions')
      .values({ locationId, optionId })
      .execute()
  }
}
