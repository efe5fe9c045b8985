import { getButton } from './app-actions'

export function getHistoryCards(page) {
  return page.getByRole('group', { name: /^Order \d+$/ })
}

export function reorderNewestOrder(page) {
  return getButton(getHistoryCards(page).first(), 'Reorder').click()
}

/** Places an order and takes it through the kitchen. See `cafe.placeOrder`. */
export async function placeCompletedOrder(cafe, member, lines, options?) {
  const order = await cafe.placeOrder(member, lines, options)
  await cafe.owner.post(`/staff/orders/${order.id}/prepare`, { prepMinutes: 5 })
  await cafe.owner.post(`/staff/orders/${order.id}/ready`)
  await cafe.owner.post(`/staff/orders/${order.id}/complete`)
  return order
}

/** Marks an item or an option of `order`'s location as sold out. */
export function markSoldOut(cafe, order, resource, id) {
  return cafe.owner.put(
    `/staff/locations/${order.locationId}/${resource}/${id}`,
    { available: false },
  )
}
