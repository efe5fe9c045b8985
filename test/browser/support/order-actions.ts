import { getSuccessBody } from '../../support/test-cafe'

async function sendOrderAction(cafe, order, action, body?) {
  getSuccessBody(
    await cafe.owner.post(`/staff/orders/${order.id}/${action}`, body),
  )
}

export function prepareOrder(cafe, order, prepMinutes = 8) {
  return sendOrderAction(cafe, order, 'prepare', { prepMinutes })
}

/** Credits the order's coins, through the staff API. */
export async function advanceOrderToReady(cafe, order) {
  await prepareOrder(cafe, order)
  await sendOrderAction(cafe, order, 'ready')
}

/** Places an order and takes it through the kitchen. See `cafe.placeOrder`. */
export async function placeCompletedOrder(cafe, member, lines, options?) {
  const order = await cafe.placeOrder(member, lines, options)
  await advanceOrderToReady(cafe, order)
  await sendOrderAction(cafe, order, 'complete')
  return order
}
