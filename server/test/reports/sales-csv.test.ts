import { parse } from 'csv-parse/sync'
import { expect, test } from 'vitest'

import {
  createLine,
  createTestCafe,
  getSuccessBody,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

const CSV_PATH = '/staff/report.csv?from=2027-02-01&to=2027-02-02'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const cafe = await createTestCafe(owner)

server.clock.setTime(new Date('2027-02-01T23:50-05:00'))
const hamper = await cafe.createItem({ name: 'Hamper', priceCents: 60_005 })
const order = await cafe.placeOrder(
  await server.createMember(),
  [createLine(hamper, { qty: 2 })],
  { tipCents: 5 },
)
await cafe.markReady(order)
server.clock.setTime(new Date('2027-02-02T00:10-05:00'))
await owner.post(`/staff/orders/${order.id}/refund`, { reason: 'Wrong order' })
await server.runDueWork()

async function fetchRecords() {
  return parse((await owner.get(CSV_PATH)).body, { bom: true, columns: true })
}

async function renameLocation(name) {
  getSuccessBody(
    await owner.patch(`/staff/locations/${cafe.location.id}`, { name }),
  )
}

test('downloads under a name that gives the period', async () => {
  expect((await owner.get(CSV_PATH)).headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition':
      'attachment; filename="second-steep-sales-2027-02-01-to-2027-02-02.csv"',
  })
})

test('has the byte order mark and line endings that Excel expects', async () => {
  expect((await owner.get(CSV_PATH)).body).toMatch(
    /^\uFEFFDay,Location,.*,Net\r\n/,
  )
})

test('writes amounts as plain decimal numbers', async () => {
  expect(await fetchRecords()).toMatchObject([
    {
      Day: '2027-02-01',
      Orders: '1',
      Sales: '1200.10',
      Tips: '0.05',
      Net: '1200.15',
    },
    { Day: '2027-02-02', Orders: '0', Refunds: '1200.15', Net: '-1200.15' },
  ])
})

test('keeps a name with accents, commas and quotes in one cell', async () => {
  const name = 'Café "Nord", upstairs'
  await renameLocation(name)
  expect((await fetchRecords())[0].Location).toBe(name)
})

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '＝1+1'])(
  'writes the name %j as text, not a formula',
  async (name) => {
    await renameLocation(name)
    expect((await fetchRecords())[0].Location).toBe(`'${name}`)
  },
)
