import { useNavigation } from '@react-navigation/native'
import type { Order, OrderLine } from '@second-steep/domain/contracts/order'
import { useQueryClient } from '@tanstack/react-query'

import { addOrderToBag } from '@/lib/add-order-to-bag'
import { playTapHaptic } from '@/lib/feedback'
import { useReorderStore } from '@/stores/reorder.store'

/** Adds `order`, or only its `line`, to the bag, then opens the bag. */
export function useReorder(order: Order, line?: OrderLine) {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const targetId = line?.id ?? order.id
  const isBusy = useReorderStore((state) => state.pendingId === targetId)

  async function startReorder() {
    // A second tap arrives during the menu fetch or the screen transition.
    if (useReorderStore.getState().pendingId || !navigation.isFocused()) return
    playTapHaptic()
    useReorderStore.setState({ pendingId: targetId })
    const outcome = await addOrderToBag(
      queryClient,
      order,
      line ? [line] : order.lines,
    )
    useReorderStore.setState({ pendingId: null, outcome })
    if (navigation.isFocused()) navigation.navigate('Bag')
  }

  return { startReorder, isBusy }
}
