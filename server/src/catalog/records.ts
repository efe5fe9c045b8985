import { foldText } from '@second-steep/domain/text'

import type { Transaction } from '../database/database'
import { createNotFoundRefusal, Refusal } from '../http/refusal'

const RECORD_LABELS = {
  categories: 'category',
  menuItems: 'item',
  modifierGroups: 'option group',
  modifierOptions: 'option',
  pictures: 'photo',
  locations: 'location',
  rewards: 'reward',
}

const NAME_TAKEN_CODES = {
  categories: 'categoryNameTaken',
  locations: 'locationNameTaken',
} as const

type UniqueNameTable = keyof typeof NAME_TAKEN_CODES
export type ArchivableTable =
  'categories' | 'menuItems' | 'modifierGroups' | 'locations'
type VersionedTable = ArchivableTable | 'rewards'

export function requireRecord<Row>(
  record: Row | undefined,
  label: string,
): Row {
  if (record === undefined) throw createNotFoundRefusal(label)
  return record
}

export function getRecordById<Row extends { id: string }>(
  records: Row[],
  id: string,
): Row {
  return requireRecord(
    records.find((record) => record.id === id),
    'record',
  )
}

/** `ids` must be free of duplicates. */
export async function assertRecordsExist(
  transaction: Transaction,
  table: keyof typeof RECORD_LABELS,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return
  const rows = await transaction
    .selectFrom(table)
    .select('id')
    .where('id', 'in', ids)
    .execute()
  if (rows.length < ids.length)
    throw createNotFoundRefusal(RECORD_LABELS[table])
}

/** Ignores case and accents, and includes archived records. */
export async function findRecordByName(
  transaction: Transaction,
  table: UniqueNameTable,
  name: string,
) {
  const records = await transaction
    .selectFrom(table)
    .select(['id', 'name', 'isArchived'])
    .execute()
  return records.find((record) => foldText(record.name) === foldText(name))
}

export async function assertNameIsUnique(
  transaction: Transaction,
  table: UniqueNameTable,
  name: string,
  ownId?: string,
): Promise<void> {
  const record = await findRecordByName(transaction, table, name)
  if (!record || record.id === ownId) return
  throw new Refusal(
    NAME_TAKEN_CODES[table],
    `There is already ${record.isArchived ? 'an archived' : 'a'} ${RECORD_LABELS[table]} called ${record.name}.`,
  )
}

/** Throws `staleVersion` when `expectedVersion` is given and is not current. */
export async function incrementVersion(
  transaction: Transaction,
  table: VersionedTable,
  id: string,
  expectedVersion?: number,
): Promise<void> {
  const label = RECORD_LABELS[table]
  const { version } = await transaction
    .updateTable(table)
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', id)
    .returning('version')
    .executeTakeFirstOrThrow(() => createNotFoundRefusal(label))
  if (expectedVersion !== undefined && version !== expectedVersion + 1) {
    throw new Refusal(
      'staleVersion',
      `Someone changed this ${label} after you opened it, so your edit wasn't saved.`,
    )
  }
}

export async function setArchived(
  transaction: Transaction,
  table: ArchivableTable,
  id: string,
  isArchived: boolean,
): Promise<void> {
  await incrementVersion(transaction, table, id)
  await transaction
    .updateTable(table)
    .set({ isArchived })
    .where('id', '=', id)
    .execute()
}

/** Reassigns the positions that the records in `ids` hold, in that order. */
export async function reorderRecords(
  transaction: Transaction,
  table: ArchivableTable,
  ids: string[],
): Promise<void> {
  const rows = await transaction
    .selectFrom(table)
    .select('position')
    .where('id', 'in', ids)
    .orderBy('position')
    .execute()
  for (const [index, id] of ids.entries()) {
    const { position } = requireRecord(rows[index], RECORD_LABELS[table])
    await transaction
      .updateTable(table)
      .set({ position })
      .where('id', '=', id)
      .execute()
  }
}
