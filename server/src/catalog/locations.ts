import type {
  LocationInput,
  LocationUpdate,
} from '@second-steep/domain/contracts/staff/location-input'
import { formatTaxPercentage } from '@second-steep/domain/tax-rate'

import type { Transaction } from '../database/database'
import type { CatalogEditor } from './edit-catalog'
import {
  assertNameIsUnique,
  assertRecordsExist,
  incrementVersion,
  requireRecord,
} from './records'

/**
 * Makes the open forms of the items served at `locationId` stale, because
 * saving one would write back its old `locationIds`. Returns those items.
 */
export function incrementItemVersions(
  transaction: Transaction,
  locationId: string,
): Promise<{ id: string }[]> {
  const itemIds = transaction
    .selectFrom('locationItems')
    .select('itemId')
    .where('locationId', '=', locationId)
  return transaction
    .updateTable('menuItems')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', 'in', itemIds)
    .returning('id')
    .execute()
}

async function copyMenu(
  transaction: Transaction,
  sourceId: string,
  targetId: string,
) {
  await assertRecordsExist(transaction, 'locations', [sourceId])
  const items = await incrementItemVersions(transaction, sourceId)
  if (items.length === 0) return
  const rows = items.map(({ id }) => ({ locationId: targetId, itemId: id }))
  await transaction.insertInto('locationItems').values(rows).execute()
}

export async function createLocation(
  { transaction, recordAudit }: CatalogEditor,
  { copyMenuFromId, hours, ...columns }: LocationInput,
): Promise<string> {
  await assertNameIsUnique(transaction, 'locations', columns.name)
  const { id } = await transaction
    .insertInto('locations')
    .values({ ...columns, hours: JSON.stringify(hours) })
    .returning('id')
    .executeTakeFirstOrThrow()
  if (copyMenuFromId) await copyMenu(transaction, copyMenuFromId, id)
  await recordAudit({
    action: 'location.create',
    subjectId: id,
    summary: `Added ${columns.name} with a tax rate of ${formatTaxPercentage(columns.taxRate)}`,
  })
  return id
}

/** False when `update` only pauses or resumes ordering. */
export function hasSettingsChange(update: LocationUpdate): boolean {
  return Object.keys(update).some((field) => field !== 'accepting')
}

export async function updateLocation(
  { transaction, recordAudit }: CatalogEditor,
  id: string,
  update: LocationUpdate,
): Promise<void> {
  const { version, hours, ...columns } = update
  const previous = requireRecord(
    await transaction
      .selectFrom('locations')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
    'location',
  )
  // Pausing keeps the version, so it does not make an open form stale.
  if (hasSettingsChange(update)) {
    await incrementVersion(transaction, 'locations', id, version)
  }
  if (columns.name)
    await assertNameIsUnique(transaction, 'locations', columns.name, id)
  const { name, taxRate } = await transaction
    .updateTable('locations')
    .set({ ...columns, hours: JSON.stringify(hours ?? previous.hours) })
    .where('id', '=', id)
    .returning(['name', 'taxRate'])
    .executeTakeFirstOrThrow()

  if (Number(taxRate) !== Number(previous.taxRate)) {
    await recordAudit({
      action: 'location.setTaxRate',
      subjectId: id,
      summary: `Changed the tax rate of ${name} from ${formatTaxPercentage(previous.taxRate)} to ${formatTaxPercentage(taxRate)}`,
    })
  }
}
