import type { CafeLocation } from '@second-steep/domain/contracts/location'
import type { Menu } from '@second-steep/domain/contracts/menu'
import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import { getAdoptedFulfilment, planReorder } from '@second-steep/domain/reorder'
import { onlineManager, type QueryClient } from '@tanstack/react-query'
import { randomUUID } from 'expo-crypto'

import { getMenuQuery } from '@/api/catalog'
import { toApiProblem } from '@/api/problem'
import { queryKeys } from '@/api/query-keys'
import { useBagStore } from '@/stores/bag.store'
import type { ReorderOutcome } from '@/stores/reorder.store'

/** Fetches a fresh menu, or returns the cached one if the API is unreachable. */
async function loadMenu(
  queryClient: QueryClient,
  locationId: string,
): Promise<Menu> {
  const query = getMenuQuery(locationId)
  const cachedMenu = queryClient.getQueryData(query.queryKey)
  if (cachedMenu && !onlineManager.isOnline()) return cachedMenu
  const freshMenu = queryClient.fetchQuery({
    ...query,
    staleTime: 0,
    retry: false,
  })
  return cachedMenu ? freshMenu.catch(() => cachedMenu) : freshMenu
}

/** Adds the available `orderLines` to the bag, and reports what happened. */
export async function addOrderToBag(
  queryClient: QueryClient,
  order: Order,
  orderLines: OrderLine[],
): Promise<ReorderOutcome> {
  const locations =
    queryClient.getQueryData<CafeLocation[]>(queryKeys.locations) ?? []
  const { locationId, mode, tableNumber, lines } = useBagStore.getState()
  const previousBag = { locationId, mode, tableNumber, lines }
  const fulfilment = getAdoptedFulfilment(order, previousBag, locations)
  const targetLocationId =
    fulfilment?.locationId ?? locationId ?? order.locationId

  let menu: Menu
  try {
    menu = await loadMenu(queryClient, targetLocationId)
  } catch (error) {
    return {
      kind: 'menuUnavailable',
      order,
      message: toApiProblem(error).message,
    }
  }

  // A plan made from the bag as it was before the fetch would drop later edits.
  const bag = useBagStore.getState()
  if (bag.lines !== lines || bag.locationId !== locationId) {
    return addOrderToBag(queryClient, order, orderLines)
  }

  const plan = planReorder({
    orderLines,
    bagLines: lines,
    menu,
    createId: randomUUID,
  })
  if (plan.added.length > 0)
    bag.updateBag({ ...fulfilment, lines: plan.bagLines })
  return {
    kind: 'planned',
    order,
    plan,
    locationName:
      locations.find(({ id }) => id === targetLocationId)?.name ??
      order.locationName,
    adoptedMode: fulfilment?.mode,
    previousBag,
  }
}
