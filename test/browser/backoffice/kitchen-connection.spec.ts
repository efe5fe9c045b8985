import { LIVE_SILENCE_TIMEOUT_MS } from '@second-steep/domain/live'

import { expect, test } from '../support/fixtures'
import { getColumn, getTicket, setPrepTime } from '../support/kitchen-actions'

const LATTE = [{ name: 'Latte' }]
let member
let kitchen

test.beforeEach(async ({ cafe, openBackOffice }) => {
  member = await cafe.createMember()
  kitchen = await openBackOffice('barista')
  await kitchen.clock.install()
})

/** While `isDown`, the page's traffic is lost and its socket is not closed. */
async function interceptNetwork(page) {
  const network = { isDown: false }
  await page.route('**/*', (route) =>
    network.isDown ? route.abort() : route.continue(),
  )
  await page.routeWebSocket('**/staff/live', (socket) => {
    if (network.isDown) return socket.close()
    socket.connectToServer().onMessage((message) => {
      if (!network.isDown) socket.send(message)
    })
  })
  await page.reload()
  return network
}

test('after 60 s offline the board catches up with no reload', async ({
  cafe,
}) => {
  const network = await interceptNetwork(kitchen)
  const cancelledOrder = await cafe.placeOrder(member, LATTE)
  await setPrepTime(kitchen, cancelledOrder.number, 8)

  network.isDown = true
  const paidOrders = [
    await cafe.placeOrder(member, LATTE),
    await cafe.placeOrder(member, LATTE),
  ]
  await cafe.owner.post(`/staff/orders/${cancelledOrder.id}/cancel`, {
    reason: 'Sold out',
  })
  await kitchen.clock.runFor(LIVE_SILENCE_TIMEOUT_MS)
  await expect(kitchen.getByText("You're offline")).toBeVisible()
  await kitchen.clock.runFor(60_000 - LIVE_SILENCE_TIMEOUT_MS)
  await expect(kitchen.getByRole('article')).toHaveCount(1)

  network.isDown = false
  await expect(kitchen.getByText("You're offline")).toBeHidden()
  await expect(
    getColumn(kitchen, 'New').getByRole('heading', { level: 3 }),
  ).toHaveText(paidOrders.map(({ number }) => String(number)))
  await expect(getTicket(kitchen, cancelledOrder.number)).toContainText(
    'Cancelled',
  )
})

test('an action that cannot be sent says so and leaves the ticket', async ({
  cafe,
}) => {
  const { number } = await cafe.placeOrder(member, LATTE)
  const ticket = getTicket(getColumn(kitchen, 'New'), number)
  await expect(ticket).toBeVisible()
  await cafe.setFault('offline')
  await expect(kitchen.getByText("You're offline")).toBeVisible()

  await ticket.getByRole('button', { name: '8 minutes' }).click()
  await expect(kitchen.getByText("We can't reach the server")).toBeVisible()
  await expect(ticket.getByRole('button', { name: '8 minutes' })).toBeEnabled()
})

test('a board that cannot be refreshed says so while the socket is open', async ({
  cafe,
}) => {
  await expect(getColumn(kitchen, 'New')).toBeVisible()
  await kitchen.route('**/staff/board?*', (route) =>
    route.fulfill({ status: 502 }),
  )
  await cafe.placeOrder(member, LATTE)

  await expect(kitchen.getByText("You're offline")).toBeVisible()
})
