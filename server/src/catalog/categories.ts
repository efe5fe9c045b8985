import type { CategoryInput } from '@second-steep/domain/contracts/staff/menu-input'

import type { Transaction } from '../database/database'
import { Refusal } from '../http/refusal'
import {
  assertNameIsUnique,
  findRecordByName,
  incrementVersion,
} from './records'

export async function createCategory(
  transaction: Transaction,
  name: string,
): Promise<string> {
  await assertNameIsUnique(transaction, 'categories', name)
  const { id } = await transaction
    .insertInto('categories')
    .values({ name })
    .returning('id')
    .executeTakeFirstOrThrow()
  return id
}

export async function findOrCreateCategory(
  transaction: Transaction,
  name: string,
): Promise<string> {
  const category = await findRecordByName(transaction, 'categories', name)
  if (category?.isArchived) {
    throw new Refusal(
      'categoryArchived',
      `The category ${category.name} is archived. Restore it, or choose another.`,
    )
  }
  return category?.id ?? createCategory(transaction, name)
}

export async function renameCategory(
  transaction: Transaction,
  id: string,
  { name, version }: CategoryInput,
): Promise<void> {
  await incrementVersion(transaction, 'categories', id, version)
  await assertNameIsUnique(transaction, 'categories', name, id)
  await transaction
    .updateTable('categories')
    .set({ name })
    .where('id', '=', id)
    .execute()
  // An open item form holds the old name, and saving it would recreate that category.
  await transaction
    .updateTable('menuItems')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('categoryId', '=', id)
    .execute()
}
