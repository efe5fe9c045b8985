import { buildLocationMenu } from '@second-steep/domain/location-menu'
import { buildMenuIndex, type MenuEntry } from '@second-steep/domain/menu-index'
import {
  calculateUnitCents,
  type PricedLine,
} from '@second-steep/domain/pricing'

import type { CatalogRecords } from '../../server/src/catalog-cache/load-catalog'
import type { DemoLine } from './demo-order'
import { getRecordByName } from './record-lookup'

function selectOptions(entry: MenuEntry, optionNames: string[] = []) {
  return entry.groups.flatMap(({ required, options }) => {
    const selected = options.filter(({ name }) => optionNames.includes(name))
    return required && selected.length === 0 ? options.slice(0, 1) : selected
  })
}

/** Ignores availability: a past order may hold an item that is sold out now. */
export function priceDemoLines(
  catalog: CatalogRecords,
  locationId: string,
  lines: DemoLine[],
): PricedLine[] {
  const menuIndex = buildMenuIndex(buildLocationMenu(catalog, locationId))
  return lines.map(({ qty = 1, request = null, isReward = false, ...line }) => {
    const entry = getRecordByName([...menuIndex.values()], line.item)
    const options = selectOptions(entry, line.options)
    const optionIds = options.map(({ id }) => id)
    const reward =
      catalog.rewards.find(
        ({ rewardClass }) => isReward && rewardClass === entry.rewardClass,
      ) ?? null
    const unitCents = calculateUnitCents(entry, optionIds, isReward)
    return { entry, options, qty, request, reward, unitCents }
  })
}
