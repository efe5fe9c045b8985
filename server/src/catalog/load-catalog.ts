import type {
  StaffItem,
  StaffModifierGroup,
} from '@second-steep/domain/contracts/staff/catalog'
import { type Expression, sql } from 'kysely'
import { jsonArrayFrom } from 'kysely/helpers/postgres'

import type { Transaction } from '../database/database'
import { describePicture } from './pictures'

const NO_PICTURE = { imageUrl: null, thumbnailUrl: null, imageColor: null }

function collectIds(subquery: Expression<unknown>) {
  return sql<string[]>`array${subquery}`
}

async function loadItems(transaction: Transaction): Promise<StaffItem[]> {
  const rows = await transaction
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
    .execute()

  return rows.map(({ position, color, ...item }) => ({
    ...item,
    ...(item.pictureId && color
      ? describePicture(item.pictureId, color)
      : NO_PICTURE),
    available: item.soldOutLocationIds.length < item.locationIds.length,
  }))
}

function loadModifierGroups(
  transaction: Transaction,
): Promise<StaffModifierGroup[]> {
  return transaction
    .selectFrom('modifierGroups')
    .select(['id', 'name', 'required', 'maxSelect', 'isArchived', 'version'])
    .select((eb) => {
      const options = eb
        .selectFrom('modifierOptions')
        .select(['id', 'name', 'priceDeltaCents', 'allergens'])
        .select(({ selectFrom }) =>
          collectIds(
            selectFrom('soldOutOptions')
              .select('locationId')
              .whereRef('optionId', '=', 'modifierOptions.id'),
          ).as('soldOutLocationIds'),
        )
        .whereRef('groupId', '=', 'modifierGroups.id')
        .orderBy('modifierOptions.position')
      return jsonArrayFrom(options).as('options')
    })
    .orderBy('position')
    .execute()
}

export async function loadCatalog(transaction: Transaction) {
  return {
    locations: await transaction
      .selectFrom('locations')
      .selectAll()
      .orderBy('position')
      .execute(),
    categories: await transaction
      .selectFrom('categories')
      .select(['id', 'name', 'isArchived', 'version'])
      .orderBy('position')
      .execute(),
    items: await loadItems(transaction),
    modifierGroups: await loadModifierGroups(transaction),
    rewards: await transaction
      .selectFrom('rewards')
      .selectAll()
      .orderBy('rewardClass')
      .execute(),
  }
}

export type CatalogRecords = Awaited<ReturnType<typeof loadCatalog>>
