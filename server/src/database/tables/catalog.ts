import type { HoursRange } from '@second-steep/domain/contracts/location'
import type { Mode } from '@second-steep/domain/fulfilment'
import type {
  Allergen,
  Diet,
  RewardClass,
} from '@second-steep/domain/menu-attributes'
import type { Generated, JSONColumnType } from 'kysely'

interface VersionedColumns {
  id: Generated<string>
  version: Generated<number>
}

interface ArchivableColumns extends VersionedColumns {
  name: string
  isArchived: Generated<boolean>
  position: Generated<number>
}

export interface CatalogTables {
  catalogRevision: { revision: string }
  locations: ArchivableColumns & {
    address: string
    phone: string
    timeZone: string
    modes: Mode[]
    hours: JSONColumnType<HoursRange[]>
    taxRate: string
    accepting: Generated<boolean>
  }
  pictures: {
    id: Generated<string>
    detail: Buffer
    thumbnail: Buffer
    color: string
    /** Set by `deleteUnusedPictures`; null until its first run. */
    lastUsedAt: Date | null
  }
  categories: ArchivableColumns
  menuItems: ArchivableColumns & {
    categoryId: string
    pictureId: string | null
    description: string
    priceCents: number
    rewardClass: RewardClass | 'none'
    allergens: Generated<Allergen[]>
    diets: Generated<Diet[]>
  }
  modifierGroups: ArchivableColumns & { required: boolean; maxSelect: number }
  modifierOptions: {
    id: Generated<string>
    groupId: string
    name: string
    priceDeltaCents: number
    allergens: Generated<Allergen[]>
    position: number
  }
  itemModifierGroups: { itemId: string; groupId: string }
  locationItems: {
    locationId: string
    itemId: string
    available: Generated<boolean>
  }
  soldOutOptions: { locationId: string; optionId: string }
  rewards: VersionedColumns & { rewardClass: RewardClass; costCoins: number }
}
