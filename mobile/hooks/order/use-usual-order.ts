import { calculateSubtotalCents } from '@second-steep/domain/pricing'
import { planReorder } from '@second-steep/domain/reorder'
import { useQuery } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { getMenuQuery } from '@/api/catalog'
import { useLocations } from '@/hooks/catalog/use-locations'
import { useBagStore } from '@/stores/bag.store'

import { useUsuals } from './use-member-orders'

/** The member's usual order, with what its available lines cost today. */
export function useUsualOrder() {
  const order = useUsuals().data?.order
  const locations = useLocations().data
  const bagLocationId = useBagStore((state) => state.locationId)
  // An archived location has no menu, so its orders are reordered at the bag's.
  const orderLocation = locations?.find(({ id }) => id === order?.locationId)
  const menu = useQuery(getMenuQuery(orderLocation?.id ?? bagLocationId)).data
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
