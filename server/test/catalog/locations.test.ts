import { describe, expect, test } from 'vitest'

import {
  countOutcomes,
  runConcurrently,
} from '../../../test/support/membership'
import { LOCATION, startCatalogServer } from './catalog-fixture'

const server = await startCatalogServer()
const { guest, owner, barista, clock, alder, canal, createLocation } = server

function patchLocation(staff, { id }, update) {
  return staff.patch(`/staff/locations/${id}`, update)
}

async function findLocation({ id }) {
  return (await guest.get('/locations')).body.find(
    (location) => location.id === id,
  )
}

function findLocationAt(time, location = alder) {
  clock.setTime(new Date(time))
  return findLocation(location)
}

describe('the cached opening state', () => {
  test('changes at closing time', async () => {
    expect((await findLocationAt('2027-01-08T16:58-05:00')).isOpen).toBe(true)
    expect((await findLocationAt('2027-01-08T17:00-05:00')).isOpen).toBe(false)
  })

  test('follows a clock that is set back', async () => {
    await findLocationAt('2027-01-08T12:00-05:00')
    expect((await findLocationAt('2027-01-08T06:00-05:00')).isOpen).toBe(false)
  })

  test('moves to the next day at local midnight', async () => {
    await findLocationAt('2027-01-07T23:58-05:00')
    expect(await findLocationAt('2027-01-08T00:00-05:00')).toMatchObject({
      localDay: 5,
      nextChange: { daysAhead: 0 },
    })
  })

  test('follows a change of time zone at once', async () => {
    const location = await createLocation()
    await findLocationAt('2027-01-08T08:00-05:00', location)
    await patchLocation(owner, location, { timeZone: 'America/Los_Angeles' })
    expect((await findLocation(location)).isOpen).toBe(false)
  })
})

describe('adding a location', () => {
  test('lists it for guests', async () => {
    const location = await createLocation({ name: 'Mill Lane' })
    expect(await findLocation(location)).toMatchObject({
      ...LOCATION,
      name: 'Mill Lane',
      accepting: true,
    })
  })

  test('happens once when the request is repeated', async () => {
    const responses = await runConcurrently(3, () =>
      owner.post('/staff/locations', { ...LOCATION, name: 'Dock Road' }),
    )
    expect(countOutcomes(responses)).toEqual({ 201: 1, locationNameTaken: 2 })
  })

  test('stores its phone in E.164', async () => {
    expect((await createLocation({ phone: '(202) 555-0142' })).phone).toBe(
      '+12025550142',
    )
  })

  test("can copy another location's items", async () => {
    const alderItem = await server.createItem({ locationIds: [alder.id] })
    await server.createItem({ locationIds: [canal.id] })
    const location = await createLocation({ copyMenuFromId: alder.id })
    expect((await server.fetchMenu(location)).items).toMatchObject([
      { id: alderItem.id },
    ])
  })
})

describe('editing a location', () => {
  test('keeps a tax rate exact', async () => {
    const location = await createLocation()
    await patchLocation(owner, location, { taxRate: '0.08875' })
    expect(await findLocation(location)).toMatchObject({
      ...LOCATION,
      name: location.name,
      taxRate: '0.08875',
    })
  })

  test('logs a tax rate change', async () => {
    const location = await createLocation()
    await patchLocation(owner, location, { taxRate: '0.07' })
    expect(await server.listAuditSummaries(location)).toContain(
      `Changed the tax rate of ${location.name} from 8.25% to 7%`,
    )
  })

  test('a barista can pause ordering', async () => {
    const location = await createLocation()
    await patchLocation(barista, location, { accepting: false })
    expect((await findLocation(location)).accepting).toBe(false)
  })

  test('a barista cannot send a setting along with a pause', async () => {
    const location = await createLocation()
    expect(
      (
        await patchLocation(barista, location, {
          accepting: false,
          taxRate: '0',
        })
      ).status,
    ).toBe(403)
    expect(await findLocation(location)).toMatchObject({
      accepting: true,
      taxRate: '0.0825',
    })
  })

  test('a pause does not make an open form stale', async () => {
    const location = await createLocation()
    await patchLocation(barista, location, { accepting: false })
    const response = await patchLocation(owner, location, {
      name: 'Alder',
      version: location.version,
    })
    expect(response.body).toMatchObject({ name: 'Alder', accepting: false })
  })

  test('from a stale form is refused', async () => {
    const location = await createLocation()
    await patchLocation(owner, location, { hours: [] })
    const response = await patchLocation(owner, location, {
      ...LOCATION,
      version: location.version,
    })
    expect(response.body.code).toBe('staleVersion')
  })

  test.each([
    [{ timeZone: 'Mars/Olympus' }, 'time zone'],
    [{ timeZone: '-05:00' }, 'time zone'],
    [{ taxRate: '8.25' }, 'tax rate'],
    [{ modes: [] }, 'way to order'],
    [{ phone: 'call us' }, 'number'],
    [{ hours: [{ day: 1, open: '7am', close: '17:00' }] }, 'such as 07:30'],
    [{ hours: [{ day: 7, open: '07:00', close: '17:00' }] }, 'day'],
  ])('refuses %j', async (update, expectedText) => {
    expect(await patchLocation(owner, canal, update)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedText) },
    })
  })
})

test("a location cannot take another's name, in any case", async () => {
  const { body } = await patchLocation(owner, canal, { name: 'ALDER street' })
  expect(body.code).toBe('locationNameTaken')
})
