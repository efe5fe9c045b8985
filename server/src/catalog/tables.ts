import type { HoursRange } from '@second-steep/domain/contracts/location'
import type { Mode } from '@second-steep/domain/fulfilment'
import type {
  Allergen,
  Diet,
  RewardClass,
} from '@second-steep/domain/menu-index'
import type { Generated, JSONColumnType } from 'kysely'

export interface CatalogTables {
  locations: {
    id: Generated<string>
    name: string
    address: string
    phone: string
    timeZone: string
    modes: Mode[]
    hours: JSONColumnType<HoursRange[]>
    taxRate: string
    accepting: Generated<boolean>
    position: Generated<number>
  }
  pictures: {
    id: Generated<string>
    detail: Buffer
    thumbnail: Buffer
    color: string
  }
  categories: {
    id: Generated<string>
    name: string
    position: Generated<number>
  }
  menuItems: {
    id: Generated<string>
    categoryId: string
    pictureId: string | null
    name: string
    description: string
    priceCents: number
    rewardClass: RewardClass | 'none'
    allergens: Generated<Allergen[]>
    diets: Generated<Diet[]>
    position: Generated<number>
  }
  modifierGroups: {
    id: Generated<string>
    name: string
    required: boolean
    maxSelect: number
  }
  modifierOptions: {
    id: Generated<string>
    groupId: string
    name: string
    priceDeltaCents: number
    allergens: Generated<Allergen[]>
    position: number
  }
  itemModifierGroups: { itemId: string; groupId: string; position: number }
  locationItems: {
    locationId: string
    itemId: string
    available: Generated<boolean>
  }
  soldOutOptions: { locationId: string; optionId: string }
  rewards: {
    id: Generated<string>
    rewardClass: RewardClass
    costCoins: number
  }
}
