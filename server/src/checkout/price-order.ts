import { randomUUID } from 'node:crypto'

import { createLineDraft } from '@second-steep/domain/bag'
import type {
  OrderRequest,
  TotalChangedDetails,
} from '@second-steep/domain/contracts/checkout'
import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { OrderLine } from '@second-steep/domain/contracts/order'
import type { Reward } from '@second-steep/domain/contracts/reward'
import { isTakingOrders } from '@second-steep/domain/fulfilment'
import { MAX_REWARD_LINES } from '@second-steep/domain/limits'
import type { MenuIndex } from '@second-steep/domain/menu-index'
import {
  formatCents,
  isTipAllowed,
  MAX_CUSTOM_TIP_CENTS,
} from '@second-steep/domain/money'
import {
  calculateOrderTotals,
  type OrderTotals,
  type PricedLine,
  priceLine,
} from '@second-steep/domain/pricing'
import {
  calculateCoinsSpent,
  countRewardLines,
} from '@second-steep/domain/rewards'

import type { CatalogSnapshot } from '../catalog-cache/snapshot'
import { createNotFoundRefusal, Refusal } from '../http/refusal'
import { assertNoLineProblems } from './line-problems'

export interface PricedOrder {
  location: CafeLocation
  lines: OrderLine[]
  totals: OrderTotals
  coinsSpent: number
}

export function createLocationClosed(): Refusal {
  return new Refusal(
    'locationClosed',
    "This cafe isn't taking orders right now",
  )
}

function assertLocationServes(location: CafeLocation, request: OrderRequest) {
  if (!isTakingOrders(location)) throw createLocationClosed()
  if (!location.modes.includes(request.mode)) {
    throw new Refusal(
      'modeUnavailable',
      `${location.name} doesn't offer that way of getting your order. Choose another.`,
    )
  }
  if (request.mode === 'dineIn' && !request.tableNumber) {
    throw new Refusal('tableRequired', 'Enter your table number to dine in.')
  }
}

export function toOrderLine(line: PricedLine): OrderLine {
  return {
    id: randomUUID(),
    ...createLineDraft(line),
    menuPriceCents: line.entry.priceCents,
    rewardClass: line.reward?.rewardClass ?? null,
    costCoins: line.reward?.costCoins ?? 0,
  }
}

function priceLines(
  selections: OrderRequest['lines'],
  menuIndex: MenuIndex,
  rewards: Reward[],
): OrderLine[] {
  if (countRewardLines(selections) > MAX_REWARD_LINES) {
    throw new Refusal(
      'tooManyRewards',
      `You can use up to ${MAX_REWARD_LINES} rewards in one order.`,
    )
  }
  const pricings = selections.map((selection) =>
    priceLine(selection, menuIndex, rewards),
  )
  assertNoLineProblems(
    pricings,
    selections.map(({ itemId }) => menuIndex.get(itemId)?.name),
  )
  return pricings.flatMap((pricing) =>
    pricing.ok ? toOrderLine(pricing.line) : [],
  )
}

function assertExpectedAmounts(
  { lines, totals, coinsSpent }: PricedOrder,
  request: OrderRequest,
) {
  const hasSameTotal = totals.totalCents === request.expectedTotalCents
  if (hasSameTotal && coinsSpent === request.expectedCoinsSpent) return

  const change = hasSameTotal
    ? `Your rewards now cost ${coinsSpent} coins.`
    : `Your total is now ${formatCents(totals.totalCents)}.`
  throw new Refusal('totalChanged', `${change} Nothing has been charged.`, {
    ...totals,
    coinsSpent,
    lines: lines.map(({ name, unitCents }) => ({ name, unitCents })),
  } satisfies TotalChangedDetails)
}

/** Prices `request` from the server's own catalog, or throws its refusal. */
export function priceOrder(
  request: OrderRequest,
  catalog: CatalogSnapshot,
  now: Date,
): PricedOrder {
  const locationCatalog = catalog.locations.get(request.locationId)
  if (!locationCatalog) throw createNotFoundRefusal('cafe')
  const location = locationCatalog.getLocation(now)
  assertLocationServes(location, request)

  const lines = priceLines(
    request.lines,
    locationCatalog.menuIndex,
    catalog.rewards,
  )
  const totals = calculateOrderTotals(lines, location.taxRate, request.tipCents)
  const coinsSpent = calculateCoinsSpent(lines, catalog.rewards)
  const pricedOrder = { location, lines, totals, coinsSpent }

  // Checked first: a price change also invalidates a large percentage tip.
  assertExpectedAmounts(pricedOrder, request)
  if (!isTipAllowed(totals.subtotalCents, totals.tipCents)) {
    throw new Refusal(
      'tipTooLarge',
      `A custom tip can be up to ${formatCents(MAX_CUSTOM_TIP_CENTS)}.`,
    )
  }
  return pricedOrder
}
