import { randomUUID } from 'node:crypto'

import { sql } from 'kysely'
import { beforeEach, describe, expect, test } from 'vitest'

import {
  createCardPayment,
  createTestCafe,
  getSuccessBody,
  submitOrder,
} from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'
import { setLocationArchived } from '../../src/catalog/location-archive'
import { getNames, LOCATION, startCatalogServer } from './catalog-fixture'

const server = await startCatalogServer()
const { guest, owner, alder } = server
const member = await server.createMember()
const emptyServer = await startTestServer()
let cafe, location

beforeEach(async () => {
  cafe = await createTestCafe(owner, { name: randomUUID() })
  location = cafe.location
})

const requestArchive = () => owner.delete(`/staff/locations/${location.id}`)
const archiveLocation = async () => getSuccessBody(await requestArchive())
const restoreLocation = () =>
  owner.post(`/staff/locations/${location.id}/restore`)

async function placeCompletedOrder() {
  const order = await cafe.placeOrder(member)
  await cafe.markReady(order)
  return getSuccessBody(await owner.post(`/staff/orders/${order.id}/complete`))
}

describe('an archived location', () => {
  test('is not listed for guests', async () => {
    await archiveLocation()
    expect(getNames((await guest.get('/locations')).body)).not.toContain(
      location.name,
    )
  })

  test('is listed for the owner', async () => {
    await archiveLocation()
    expect((await owner.get('/staff/locations')).body.at(-1)).toMatchObject({
      id: location.id,
      isArchived: true,
    })
  })

  test('takes no order', async () => {
    await archiveLocation()
    expect((await submitOrder(member, cafe.buildRequest())).status).toBe(404)
  })

  test('takes no till purchase', async () => {
    await archiveLocation()
    const response = await owner.post(`/staff/members/${member.id}/purchases`, {
      locationId: location.id,
      receiptNumber: '1',
      amountCents: 500,
    })
    expect(response.status).toBe(404)
  })

  test('adds nothing to otherLocationItemIds', async () => {
    await archiveLocation()
    expect((await server.fetchMenu(alder)).otherLocationItemIds).not.toContain(
      cafe.items.latte.id,
    )
  })

  test('keeps its name', async () => {
    await archiveLocation()
    const { body } = await owner.post('/staff/locations', {
      ...LOCATION,
      name: location.name,
    })
    expect(body.message).toContain('already an archived location')
  })

  test('leaves orders, coin activity and reports as they were', async () => {
    const order = await placeCompletedOrder()
    const placedAtMs = Date.parse(order.createdAt)
    const [from, to] = [-1, 1].map((dayOffset) =>
      new Date(placedAtMs + dayOffset * 86_400_000).toISOString().slice(0, 10),
    )
    const readHistory = async () =>
      [
        await member.get(`/orders/${order.id}`),
        await member.get('/me/ledger'),
        await owner.get(`/staff/orders/${order.id}`),
        await owner.get(`/staff/report?from=${from}&to=${to}`),
      ].map(getSuccessBody)
    const expectedHistory = await readHistory()

    await archiveLocation()
    expect(await readHistory()).toEqual(expectedHistory)
  })
})

describe('archiving', () => {
  test.each([
    ['is paid', 'approve'],
    ['awaits its payment', 'timeout'],
  ])('is refused while an order there %s', async (_state, outcome) => {
    await cafe.placeOrder(member, undefined, {
      payment: createCardPayment(outcome),
    })
    expect((await requestArchive()).body.code).toBe('locationHasOrders')
  })

  test('is refused for the last location', async () => {
    const soleOwner = await emptyServer.createStaff('owner')
    const {
      body: { id },
    } = await soleOwner.post('/staff/locations', LOCATION)
    expect((await soleOwner.delete(`/staff/locations/${id}`)).body.code).toBe(
      'lastLocation',
    )
  })

  test('refuses a checkout that was priced before it committed', async () => {
    async function countBlockedQueries() {
      const { rows } = await sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `.execute(server.database)
      return rows.length
    }

    // The day's first order would block on its order number, before the insert.
    await placeCompletedOrder()

    let checkout
    await server.database.transaction().execute(async (transaction) => {
      const editor = { transaction, recordAudit: async () => undefined }
      await setLocationArchived(editor, location.id, true)
      checkout = submitOrder(member, cafe.buildRequest())
      await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1)
    })
    expect((await checkout).body.code).toBe('locationClosed')
  })

  test('is logged once when it is repeated', async () => {
    await archiveLocation()
    await archiveLocation()
    expect(await server.listAuditSummaries(location)).toEqual([
      expect.stringContaining('Added'),
      `Archived ${location.name}`,
    ])
  })
})

describe('restoring', () => {
  test('brings back the menu, though an item was saved meanwhile', async () => {
    const { latte } = cafe.items
    await archiveLocation()
    await owner.patch(`/staff/items/${latte.id}`, { locationIds: [alder.id] })
    await restoreLocation()
    expect((await server.findMenuItem(latte, location)).locationIds).toEqual([
      alder.id,
      location.id,
    ])
  })

  test('makes an open item form stale', async () => {
    const itemPath = `/staff/items/${cafe.items.latte.id}`
    await archiveLocation()
    const { version, locationIds } = getSuccessBody(
      await owner.patch(itemPath, {}),
    )
    await restoreLocation()
    expect(
      (await owner.patch(itemPath, { version, locationIds })).body.code,
    ).toBe('staleVersion')
  })
})
