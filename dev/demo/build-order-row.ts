import { randomUUID } from 'node:crypto'

import { calculateCoinsEarned, type Tier } from '@second-steep/domain/coins'
import { calculateTipCents } from '@second-steep/domain/money'
import {
  calculateOrderTotals,
  calculateSubtotalCents,
} from '@second-steep/domain/pricing'
import { calculateCoinsSpent } from '@second-steep/domain/rewards'
import { foldText } from '@second-steep/domain/text'
import type { Insertable } from 'kysely'

import type { CatalogRecords } from '../../server/src/catalog-cache/load-catalog'
import { toOrderLine } from '../../server/src/checkout/price-order'
import type { OrdersTable } from '../../server/src/database/tables/orders'
import { addMilliseconds, MINUTE_MS } from '../../server/src/time'
import type { DemoOrder } from './demo-order'
import { MEMBER_LOGINS } from './logins'
import { priceDemoLines } from './price-demo-lines'
import { getRecordByName } from './record-lookup'
import { SAM_CARD } from './sam-orders'
import type { SeededMember } from './seed-members'

const PREP_MINUTES = 5

export interface ScheduledOrder extends DemoOrder {
  member: SeededMember
  createdAt: Date
}

function getPaymentColumns({ member }: ScheduledOrder, totalCents: number) {
  if (totalCents === 0) return { paymentStatus: 'notRequired' } as const
  const charge = {
    paymentStatus: 'approved',
    paymentRef: `ch_${randomUUID()}`,
  } as const
  if (member.phone !== MEMBER_LOGINS.sam.phone) {
    return { ...charge, paymentMethod: 'wallet' } as const
  }
  const { brand: cardBrand, last4: cardLast4 } = SAM_CARD
  return {
    ...charge,
    paymentMethod: 'savedCard',
    cardBrand,
    cardLast4,
  } as const
}

function getStatusColumns({ createdAt, cancelReason }: ScheduledOrder) {
  const addMinutes = (minutes: number) =>
    addMilliseconds(createdAt, minutes * MINUTE_MS)
  if (cancelReason) {
    return {
      status: 'cancelled',
      cancelReason,
      cancelledAt: addMinutes(2),
    } as const
  }
  return {
    status: 'completed',
    prepMinutes: PREP_MINUTES,
    acceptedAt: addMinutes(1),
    readyAt: addMinutes(1 + PREP_MINUTES),
    markedReadyAt: addMinutes(1 + PREP_MINUTES),
    completedAt: addMinutes(4 + PREP_MINUTES),
  } as const
}

export function buildOrderRow(
  catalog: CatalogRecords,
  order: ScheduledOrder,
  tier: Tier,
): Omit<Insertable<OrdersTable>, 'number'> {
  const location = getRecordByName(
    catalog.locations,
    order.location ?? 'Alder Street',
  )
  const lines = priceDemoLines(catalog, location.id, order.lines).map(
    toOrderLine,
  )
  const subtotalCents = calculateSubtotalCents(lines)
  const tipCents = calculateTipCents(subtotalCents, order.tipPercentage ?? 0)
  const totals = calculateOrderTotals(lines, location.taxRate, tipCents)
  return {
    userId: order.member.id,
    idempotencyKey: randomUUID(),
    requestHash: '',
    locationId: location.id,
    locationName: location.name,
    locationAddress: location.address,
    taxRate: location.taxRate,
    mode: order.mode ?? 'pickup',
    tableNumber: order.tableNumber,
    lines: JSON.stringify(lines),
    searchText: lines.map(({ name }) => foldText(name)).join('\n'),
    coinsEarned: order.cancelReason
      ? 0
      : calculateCoinsEarned(subtotalCents, tier),
    coinsSpent: calculateCoinsSpent(lines, catalog.rewards),
    createdAt: order.createdAt,
    paidAt: order.createdAt,
    ...totals,
    ...getPaymentColumns(order, totals.totalCents),
    ...getStatusColumns(order),
  }
}
