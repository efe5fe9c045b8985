import type {
  StaffItem,
  StaffModifierGroup,
} from '@second-steep/domain/contracts/staff/catalog'
import { type Expression, sql } from 'kysely'

import type { Database, Transaction } from '../database/database'
import { describePicture } from './describe-picture'

const NO_PICTURE = { imageUrl: null, thumbnailUrl: null, imageColor: null }

function collectIds(subquery: Expression<unknown>) {
  return sql<string[]>`array${subquery}`
}

/** Loads every item, or only the one with `itemId`. */
export async function loadItems(
  transaction: Transaction,
  itemId?: string,
): Promise<StaffItem[]> {
  let query = transaction
    .selectFrom('menuItems')
    .innerJoin('categories', 'categories.id', 'menuItems.categoryId')
    .leftJoin('pictures', 'pictures.id', 'menuItems.pictureId')
    .selectAll('menuItems')
    .select(['categories.name as category', 'pictures.color'])
    .select((eb) => {
      const locations = eb
        .selectFrom('locationItems')
        .innerJoin('locations', 'locations.id', 'locationId')
        .select('locationId')
        .whereRef('itemId', '=', 'menuItems.id')
        .where('locations.isArchived', '=', false)
        .orderBy('locations.position')
      const groups = eb
        .selectFrom('itemModifierGroups')
        .innerJoin('modifierGroups', 'modifierGroups.id', 'groupId')
        .select('groupId')
        .whereRef('itemId', '=', 'menuItems.id')
        .orderBy('modifierGroups.position')
      const soldOutLocations = locations.where('available', '=', false)
      return [
        collectIds(locations).as('locationIds'),
        collectIds(soldOutLocations).as('soldOutLocationIds'),
        collectIds(groups).as('modifierGroupIds'),
      ]
    })
    .orderBy('categories.position')
    .orderBy('menuItems.position')
  if (itemId) query = query.where('menuItems.id', '=', itemId)

  const rows = await query.execute()
  return rows.map(({ position, color, ...item }) => ({
    ...item,
    ...(item.pictureId && color
      ? describePicture(item.pictureId, color)
      : NO_PICTURE),
    available: item.soldOutLocationIds.length < item.locationIds.length,
  }))
}

export async function loadModifierGroups(
  transaction: Transaction,
): Promise<StaffModifierGroup[]> {
  const groups = await transaction
    .selectFrom('modifierGroups')
    .select(['id', 'name', 'required', 'maxSelect', 'isArchived', 'version'])
    .orderBy('position')
    .execute()
  const options = await transaction
    .selectFrom('modifierOptions')
    .select(['groupId', 'id', 'name', 'priceDeltaCents', 'allergens'])
    .select(({ selectFrom }) =>
      collectIds(
        selectFrom('soldOutOptions')
          .select('locationId')
          .whereRef('optionId', '=', 'modifierOptions.id'),
      ).as('soldOutLocationIds'),
    )
    .orderBy('position')
    .execute()

  return groups.map((group) => ({
    ...group,
    options: options
      .filter(({ groupId }) => groupId === group.id)
      .map(({ groupId, ...option }) => option),
  }))
}

export function loadLocations(database: Database) {
  return database
    .selectFrom('locations')
    .selectAll()
    .orderBy('position')
    .execute()
}

export function loadCategories(transaction: Transaction) {
  return transaction
    .selectFrom('categories')
    .select(['id', 'name', 'isArchived', 'version'])
    .orderBy('position')
    .execute()
}

export function loadRewards(transaction: Transaction) {
  return transaction
    .selectFrom('rewards')
    .selectAll()
    .orderBy('rewardClass')
    .execute()
}

export async function loadCatalog(transaction: Transaction) {
  return {
    locations: await loadLocations(transaction),
    categories: await loadCategories(transaction),
    items: await loadItems(transaction),
    modifierGroups: await loadModifierGroups(transaction),
    rewards: await loadRewards(transaction),
  }
}

export type CatalogRecords = Awaited<ReturnType<typeof loadCatalog>>
