import { useNavigation } from '@react-navigation/native'
import type { Order } from '@second-steep/domain/contracts/order'
import { isActiveStatus } from '@second-steep/domain/order-status'

/** Returns a function that opens an active order's tracking, else its receipt. */
export function useOpenOrder() {
  const navigation = useNavigation()
  return (order: Pick<Order, 'id' | 'status'>) =>
    navigation.navigate(isActiveStatus(order.status) ? 'Tracking' : 'Receipt', {
      orderId: order.id,
    })
}
