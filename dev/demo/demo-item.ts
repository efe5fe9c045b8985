import type { MenuItem } from '@second-steep/domain/contracts/menu'
import type { Allergen, Diet } from '@second-steep/domain/menu-attributes'

import type { DemoLocationName } from './locations'
import type { DemoGroupName } from './modifier-groups'

interface DemoItem {
  name: string
  description: string
  priceCents: number
  groups?: DemoGroupName[]
  allergens?: Allergen[]
  diets?: Diet[]
  onlyAt?: DemoLocationName
  soldOutAt?: DemoLocationName
}

export interface DemoCategory {
  name: string
  rewardClass: MenuItem['rewardClass']
  items: DemoItem[]
}
