import { calculateSubtotalCents } from '@second-steep/domain/pricing'
import { planReorder } from '@second-steep/domain/reorder'
import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { getMenuQuery } from '@/api/catalog'

import { useUsuals } from './use-member-orders'

/** The member's usual order, with what its available lines cost today. */
export function useUsualOrder() {
  const order = useUsuals().data?.order
  const menu = useQuery(getMenuQuery(order?.locationId ?? null)).data
  if (!order || !menu) return null

  const plan = planReorder({
    orderLines: order.lines,
    bagLines: [],
    menu,
    createId: randomUUID,
  })
  return {
    order,
    unavailableCount: plan.skipped.length,
    subtotalCents: calculateSubtotalCents(plan.bagLines),
  }
}
