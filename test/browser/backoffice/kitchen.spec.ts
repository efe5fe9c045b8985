import { expect, test } from '../support/fixtures'
import {
  cancelOrder,
  getColumn,
  getTicket,
  handOver,
  markReady,
  setPrepTime,
} from '../support/kitchen-actions'
import { prepareOrder } from '../support/order-actions'

const MINUTE_MS = 60_000
let member
let kitchen

test.beforeEach(async ({ cafe, openBackOffice }) => {
  member = await cafe.createMember({ name: 'Priya', coinBalance: 100 })
  kitchen = await openBackOffice('barista')
  await expect(getColumn(kitchen, 'New')).toBeVisible()
})

async function tapAtPointer() {
  await kitchen.mouse.down()
  await kitchen.mouse.up()
}

async function fetchOrder({ id }) {
  return (await member.get(`/orders/${id}`)).body
}

test('a new ticket shows everything needed to make the order', async ({
  cafe,
}) => {
  const lines = [
    { name: 'Ube Matcha', options: ['Oat milk'], request: 'no nuts 🥜' },
    { name: 'Latte', isReward: true },
  ]
  const { number } = await cafe.placeOrder(member, lines, {
    mode: 'dineIn',
    tableNumber: 7,
  })

  const ticket = getTicket(getColumn(kitchen, 'New'), number)
  await expect(ticket).toContainText('Priya')
  await expect(ticket).toContainText('Dine in · Table 7')
  await expect(ticket.getByRole('listitem')).toHaveText([
    /Ube Matcha.*Oat milk.*no nuts 🥜/,
    /Latte.*Reward/,
  ])
})

test('markup in a name or request stays text', async ({ cafe }) => {
  const name = '<img src=x onerror=alert(1)>'
  const request = '<b>extra hot</b> &amp; <script>alert(1)</script>'
  await member.patch('/me', { name })
  const { number } = await cafe.placeOrder(member, [{ name: 'Latte', request }])

  await expect(getTicket(kitchen, number)).toContainText(name)
  await expect(getTicket(kitchen, number)).toContainText(request)
})

test('ordering can be paused and resumed', async ({ cafe }) => {
  await kitchen.getByRole('switch', { name: 'Taking orders' }).click()
  await expect(kitchen.getByText('Ordering is paused')).toBeVisible()
  expect((await cafe.findLocation()).accepting).toBe(false)

  await kitchen.getByRole('button', { name: 'Resume ordering' }).click()
  await expect(kitchen.getByText('Ordering is paused')).toBeHidden()
  expect((await cafe.findLocation()).accepting).toBe(true)
})

test('the selected location survives a reload', async () => {
  const picker = kitchen.getByRole('combobox', { name: 'Location' })
  const [locationId] = await picker.selectOption({ label: 'Canal Yard' })
  await kitchen.reload()
  await expect(picker).toHaveValue(locationId)
})

test('a portrait tablet shows all three columns', async () => {
  await kitchen.setViewportSize({ width: 768, height: 1024 })

  for (const title of ['New', 'Preparing', 'Ready']) {
    await expect(getColumn(kitchen, title)).toBeInViewport({ ratio: 1 })
  }
})

test.describe('with one new order', () => {
  let order
  let ticket

  test.beforeEach(async ({ cafe }) => {
    order = await cafe.placeOrder(member, [{ name: 'Latte' }])
    ticket = getTicket(kitchen, order.number)
    await expect(ticket).toBeVisible()
  })

  test('three taps complete it', async () => {
    await setPrepTime(kitchen, order.number, 8)
    await markReady(kitchen, order.number)
    await handOver(kitchen, order.number)
    expect(await fetchOrder(order)).toMatchObject({
      status: 'completed',
      prepMinutes: 8,
    })
  })

  test('a double tap does not mark the next order ready', async ({ cafe }) => {
    await kitchen.clock.install()
    await setPrepTime(kitchen, order.number, 5)
    const nextOrder = await cafe.placeOrder(member, [{ name: 'Latte' }])
    await setPrepTime(kitchen, nextOrder.number, 5)
    await ticket.getByRole('button', { name: 'Mark ready' }).hover()

    await kitchen.clock.pauseAt(Date.now() + 10_000)
    await tapAtPointer()
    await expect(async () => {
      await kitchen.clock.runFor(1)
      expect(
        await getTicket(getColumn(kitchen, 'Ready'), order.number).count(),
      ).toBe(1)
    }).toPass()
    await tapAtPointer()
    await kitchen.clock.resume()

    await handOver(kitchen, order.number)
    expect((await fetchOrder(nextOrder)).status).toBe('preparing')
  })

  test('a prep time can be typed', async () => {
    await ticket.getByRole('button', { name: 'Another time' }).click()
    await kitchen.getByLabel('Minutes from now').fill(' 25 ')
    await kitchen.keyboard.press('Enter')
    await expect(ticket).toContainText('25 min left')
  })

  test('time can be added', async () => {
    await setPrepTime(kitchen, order.number, 5)
    await ticket.getByRole('button', { name: '+2 min' }).click()
    await expect(ticket).toContainText('7 min left')
  })

  test("it is marked late by the server's clock", async ({ cafe }) => {
    await setPrepTime(kitchen, order.number, 3)
    cafe.standIns.clock.advanceTime(4 * MINUTE_MS)
    await kitchen.reload()
    await expect(ticket.getByText('Late', { exact: true })).toBeVisible()
  })

  test('cancelling sends the reason to the member', async () => {
    await cancelOrder(kitchen, order.number, 'The grinder broke')
    await expect(ticket).toBeHidden()
    expect(await fetchOrder(order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'The grinder broke',
    })
  })

  test("the member's cancellation shows until it is dismissed", async () => {
    await member.post(`/orders/${order.id}/cancel`)
    await expect(ticket).toContainText(/Latte.*Don't make this order/)
    await ticket.getByRole('button', { name: 'Dismiss' }).click()
    await expect(ticket).toBeHidden()
  })

  test('the second device to accept it is told so', async ({ cafe }) => {
    await ticket.getByRole('button', { name: 'Another time' }).click()
    await kitchen.getByLabel('Minutes from now').fill('25')
    await prepareOrder(cafe, order, 3)
    await kitchen.getByRole('button', { name: 'Set time' }).click()

    await expect(kitchen.getByRole('dialog').getByRole('alert')).toContainText(
      'is being prepared',
    )
    expect((await fetchOrder(order)).prepMinutes).toBe(3)
  })
})
