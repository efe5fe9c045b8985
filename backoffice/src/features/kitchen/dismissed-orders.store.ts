import { create } from 'zustand'

/** The cancelled orders that someone at this device has acknowledged. */
export const useDismissedOrders = create<{ orderIds: string[] }>(() => ({
  orderIds: [],
}))

export function dismissOrder(orderId: string): void {
  useDismissedOrders.setState(({ orderIds }) => ({
    orderIds: [...orderIds, orderId],
  }))
}
