import { readFile } from 'node:fs/promises'

import { foldText } from '@second-steep/domain/text'

import { setItemAvailability } from '../../server/src/catalog/availability'
import type { CatalogEditor } from '../../server/src/catalog/edit-catalog'
import { createItem } from '../../server/src/catalog/items'
import { createLocation } from '../../server/src/catalog/locations'
import { createModifierGroup } from '../../server/src/catalog/modifier-groups'
import { storePicture } from '../../server/src/catalog/pictures'
import type { Transaction } from '../../server/src/database/database'
import { DRINK_CATEGORIES } from './drinks'
import { FOOD_CATEGORIES } from './food'
import { DEMO_LOCATIONS } from './locations'
import { DEMO_MODIFIER_GROUPS } from './modifier-groups'
import { getRecordByName } from './record-lookup'

const DEMO_ITEMS = [...DRINK_CATEGORIES, ...FOOD_CATEGORIES].flatMap(
  ({ name: category, rewardClass, items }) =>
    items.map((item) => ({ ...item, category, rewardClass })),
)

async function storeItemPicture(transaction: Transaction, itemName: string) {
  const fileName = `${foldText(itemName).replaceAll(' ', '-')}.webp`
  const file = await readFile(new URL(`pictures/${fileName}`, import.meta.url))
  const { id } = await storePicture(transaction, file)
  return { id, name: itemName }
}

async function createRecords<Input extends { name: string }>(
  inputs: Input[],
  createRecord: (input: Input) => Promise<string>,
) {
  const records: { id: string; name: string }[] = []
  for (const input of inputs) {
    records.push({ id: await createRecord(input), name: input.name })
  }
  return records
}

export async function seedCatalog(transaction: Transaction): Promise<void> {
  // No staff member made these edits, so the audit log stays empty.
  const editor: CatalogEditor = { transaction, recordAudit: async () => {} }
  const locations = await createRecords(DEMO_LOCATIONS, (input) =>
    createLocation(editor, input),
  )
  const modifierGroups = await createRecords(DEMO_MODIFIER_GROUPS, (input) =>
    createModifierGroup(editor, input),
  )
  const pictures = await Promise.all(
    DEMO_ITEMS.map(({ name }) => storeItemPicture(transaction, name)),
  )

  for (const { groups = [], onlyAt, soldOutAt, ...item } of DEMO_ITEMS) {
    const servedAt = onlyAt ? [getRecordByName(locations, onlyAt)] : locations
    const itemId = await createItem(editor, {
      ...item,
      pictureId: getRecordByName(pictures, item.name).id,
      locationIds: servedAt.map(({ id }) => id),
      modifierGroupIds: groups.map(
        (name) => getRecordByName(modifierGroups, name).id,
      ),
    })
    if (soldOutAt) {
      const locationId = getRecordByName(locations, soldOutAt).id
      await setItemAvailability(transaction, locationId, itemId, false)
    }
  }
}
