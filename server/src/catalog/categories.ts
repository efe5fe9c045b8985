import type { CategoryInput } from '@second-steep/domain/contracts/staff/menu-input'
import { foldText } from '@second-steep/domain/text'

import type { Transaction } from '../database/database'
import { Refusal } from '../http/refusal'
import { incrementVersion } from './records'

async function findCategoryByName(transaction: Transaction, name: string) {
  const categories = await transaction
    .selectFrom('categories')
    .selectAll()
    .execute()
  return categories.find(
    (category) => foldText(category.name) === foldText(name),
  )
}

async function assertNameIsFree(
  transaction: Transaction,
  name: string,
  ownId?: string,
) {
  const category = await findCategoryByName(transaction, name)
  if (category && category.id !== ownId) {
    const kind = category.isArchived ? 'an archived category' : 'a category'
    throw new Refusal(
      'categoryNameTaken',
      `There is already ${kind} called ${category.name}.`,
    )
  }
}

export async function createCategory(
  transaction: Transaction,
  name: string,
): Promise<string> {
  await assertNameIsFree(transaction, name)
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
  const category = await findCategoryByName(transaction, name)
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
  await assertNameIsFree(transaction, name, id)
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
