import { expect, test } from '../support/fixtures'
import { getTicket, setPrepTime } from '../support/kitchen-actions'

const LATTE = [{ name: 'Latte' }]
const NOTES_PER_CHIME = 3
const NOTES_PER_WARNING = 2
const WARNING_INTERVAL_MS = 30_000

let member
let kitchen

test.beforeEach(async ({ cafe, openBackOffice }) => {
  member = await cafe.createMember()
  kitchen = await openBackOffice('barista')
  await kitchen.clock.install()
  await kitchen.evaluate(() => {
    globalThis.noteCount = 0
    OscillatorNode.prototype.start = () => globalThis.noteCount++
    OscillatorNode.prototype.stop = () => undefined
  })
  await kitchen.getByRole('heading', { name: 'Kitchen' }).click()
  await expect(kitchen.getByText('Mute chime')).toBeVisible()
})

function countNotes() {
  return kitchen.evaluate(() => globalThis.noteCount)
}

async function countNotesDuring(durationMs) {
  const initialCount = await countNotes()
  await kitchen.clock.runFor(durationMs)
  return (await countNotes()) - initialCount
}

test('the chime repeats until the order is accepted', async ({ cafe }) => {
  const { number } = await cafe.placeOrder(member, LATTE)
  await expect.poll(countNotes).toBeGreaterThan(0)
  expect(await countNotesDuring(10_000)).toBeGreaterThanOrEqual(
    2 * NOTES_PER_CHIME,
  )

  await setPrepTime(kitchen, number, 5)
  expect(await countNotesDuring(10_000)).toBe(0)
})

test('a muted device stays silent', async ({ cafe }) => {
  await kitchen.getByText('Mute chime').click()
  const { number } = await cafe.placeOrder(member, LATTE)
  await expect(getTicket(kitchen, number)).toBeVisible()
  await kitchen.clock.runFor(10_000)

  expect(await countNotes()).toBe(0)
})

test("the chime plays while another location's menu is open", async ({
  cafe,
}) => {
  await kitchen.getByRole('link', { name: 'Menu' }).click()
  await expect(kitchen.getByLabel('Search items')).toBeVisible()
  await kitchen.getByLabel('Location').selectOption({ label: 'Canal Yard' })
  await cafe.placeOrder(member, LATTE)

  await expect.poll(countNotes).toBeGreaterThan(0)
})

test('a cancellation on another device plays the warning', async ({ cafe }) => {
  const { id, number } = await cafe.placeOrder(member, LATTE)
  await setPrepTime(kitchen, number, 5)
  const initialCount = await countNotes()
  await cafe.owner.post(`/staff/orders/${id}/cancel`, { reason: 'Sold out' })

  await expect.poll(countNotes).toBe(initialCount + NOTES_PER_WARNING)
})

test('a lasting outage plays the warning', async ({ cafe }) => {
  await cafe.setFault('offline')
  await expect(kitchen.getByText("You're offline")).toBeVisible()

  expect(await countNotesDuring(WARNING_INTERVAL_MS)).toBeGreaterThan(0)
})

test('a session ended by the owner plays the warning', async ({ cafe }) => {
  const { body: accounts } = await cafe.owner.get('/staff/accounts')
  const { id } = accounts.find(({ role }) => role === 'barista')
  await cafe.owner.put(`/staff/accounts/${id}/password`, {
    password: 'a long enough password',
  })
  await cafe.placeOrder(member, LATTE)
  await expect(kitchen.getByText("You've been signed out")).toBeVisible()

  expect(await countNotesDuring(WARNING_INTERVAL_MS)).toBeGreaterThan(0)
})
