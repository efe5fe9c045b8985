import { MEMBER_LOGINS } from '../../dev/demo/logins'

const MINUTE_MS = 60_000

/** Places orders in every column of the kitchen board, one of them late. */
export async function createBusyKitchen(cafe) {
  const sam = await cafe.signIn(MEMBER_LOGINS.sam.phone)
  const noor = await cafe.signIn(MEMBER_LOGINS.noor.phone)
  const unnamedMember = await cafe.createMember()
  const longNamedMember = await cafe.createMember({
    name: 'Maximiliana Featherstonehaugh-Okonkwo',
  })
  const applyAction = (order, action, body?) =>
    cafe.owner.post(`/staff/orders/${order.id}/${action}`, body)

  const readyOrder = await cafe.placeOrder(
    sam,
    [{ name: 'Ube Matcha', options: ['Oat milk'] }, { name: 'Tiramisu' }],
    { tipCents: 198 },
  )
  await applyAction(readyOrder, 'prepare', { prepMinutes: 3 })
  await applyAction(readyOrder, 'ready')
  const lateOrder = await cafe.placeOrder(
    longNamedMember,
    [{ name: 'Halloumi Fries' }],
    { mode: 'dineIn', tableNumber: 12 },
  )
  await applyAction(lateOrder, 'prepare', { prepMinutes: 5 })

  cafe.standIns.clock.advanceTime(7 * MINUTE_MS)
  const preparingOrder = await cafe.placeOrder(
    unnamedMember,
    [{ name: 'Cold Brew', qty: 3 }],
    { mode: 'downstairs' },
  )
  await applyAction(preparingOrder, 'prepare', { prepMinutes: 8 })
  const newOrder = await cafe.placeOrder(noor, [
    {
      name: 'Strawberry Matcha',
      qty: 2,
      options: ['Oat milk'],
      request: 'Nut allergy, please use a clean jug',
    },
    { name: 'Latte', isReward: true },
  ])
  const cancelledOrder = await cafe.placeOrder(sam, [{ name: 'Mocha' }])
  await sam.post(`/orders/${cancelledOrder.id}/cancel`)
  return { sam, newOrder, readyOrder }
}
