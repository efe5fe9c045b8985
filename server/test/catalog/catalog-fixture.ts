import { randomUUID } from 'node:crypto'

import { getSuccessBody } from '../../../test/support/test-cafe'
import { startTestServer } from '../../../test/support/test-server'

export const LOCATION = {
  name: 'Alder Street',
  address: '18 Alder St',
  phone: '+12025550100',
  timeZone: 'America/New_York',
  modes: ['pickup'],
  hours: [{ day: 5, open: '07:00', close: '17:00' }],
  taxRate: '0.0825',
}

export const MILK_GROUP = {
  name: 'Milk',
  required: true,
  maxSelect: 1,
  options: [
    { name: 'Whole milk', priceDeltaCents: 0, allergens: ['milk'] },
    { name: 'Oat milk', priceDeltaCents: 70 },
  ],
}

export const getNames = (records) => records.map(({ name }) => name)

/** Starts a server with two locations, an owner, a barista and no menu. */
export async function startCatalogServer() {
  const server = await startTestServer()
  const owner = await server.createStaff('owner')
  const createRecord = async (path, record) =>
    getSuccessBody(await owner.post(`/staff/${path}`, record))
  const createLocation = (fields?) =>
    createRecord('locations', { ...LOCATION, name: randomUUID(), ...fields })
  const alder = await createLocation({ name: LOCATION.name })
  const canal = await createLocation({ name: 'Canal Yard' })

  /** By default each item has a category of its own. */
  const buildItem = (fields?) => ({
    locationIds: [alder.id, canal.id],
    category: randomUUID(),
    name: 'Latte',
    description: 'With steamed milk',
    priceCents: 450,
    rewardClass: 'drink',
    modifierGroupIds: [],
    ...fields,
  })
  const fetchMenu = async (location = alder) =>
    getSuccessBody(await server.guest.get(`/menu?locationId=${location.id}`))

  return {
    ...server,
    owner,
    barista: await server.createStaff('barista'),
    alder,
    canal,
    createLocation,
    buildItem,
    createItem: (fields?) => createRecord('items', buildItem(fields)),
    createGroup: (fields?) =>
      createRecord('modifier-groups', { ...MILK_GROUP, ...fields }),
    fetchMenu,
    findMenuItem: async ({ id }, location?) =>
      (await fetchMenu(location)).items.find((item) => item.id === id),
    async listAuditSummaries({ id }) {
      const entries = await server.database
        .selectFrom('auditEntries')
        .select('summary')
        .where('subjectId', '=', id)
        .where('staffId', '=', owner.id)
        .execute()
      return entries.map(({ summary }) => summary).sort()
    },
  }
}
