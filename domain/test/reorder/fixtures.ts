import { randomUUID } from 'node:crypto'

import { planReorder } from '../../src/reorder'

export function createOption(id, fields = {}) {
  return { id, name: id, priceDeltaCents: 0, available: true, ...fields }
}

export function createItem(id, fields = {}) {
  return {
    id,
    name: id,
    priceCents: 450,
    available: true,
    modifierGroupIds: [],
    ...fields,
  }
}

export function createOrderLine(itemId, fields = {}) {
  return {
    id: randomUUID(),
    itemId,
    name: itemId,
    qty: 1,
    optionIds: [],
    request: null,
    menuPriceCents: 450,
    unitCents: 450,
    isReward: false,
    rewardId: null,
    ...fields,
  }
}

export function createPlan(orderLines, menu, bagLines = []) {
  return planReorder({
    orderLines,
    bagLines,
    menu: { modifierGroups: [], otherLocationItemIds: [], ...menu },
    createId: randomUUID,
  })
}
