import { expect } from '@playwright/test'
import { buildMenuIndex } from '@second-steep/domain/menu-index'
import { calculateOrderTotals, priceLine } from '@second-steep/domain/pricing'
import { calculateCoinsSpent } from '@second-steep/domain/rewards'

import { DEMO_TIME_ZONE } from '../../../dev/demo/locations'
import { startDevServer } from '../../../dev/server/start-dev-server'
import {
  addMilliseconds,
  getLocalDate,
  MINUTE_MS,
} from '../../../server/src/time'
import { createApiClient } from '../../support/api-client'
import { requestCode, verifyCode } from '../../support/membership'
import { createMember, createStaff } from '../../support/test-accounts'
import { createCardPayment, submitOrder } from '../../support/test-cafe'
import { createTestDatabase } from '../../support/test-database'

const MAX_TEST_DURATION_MS = 6 * MINUTE_MS

/** Order numbers and daily limits restart at midnight, so no test may span it. */
function skipImminentMidnight(clock) {
  const startTime = clock.now()
  const endTime = addMilliseconds(startTime, MAX_TEST_DURATION_MS)
  const isSameDay = getLocalDate(startTime, DEMO_TIME_ZONE).equals(
    getLocalDate(endTime, DEMO_TIME_ZONE),
  )
  if (!isSameDay) clock.setTime(endTime)
}

/** Resolves option names; a required group without one takes its default. */
function selectOptionIds(entry, optionNames) {
  return entry.groups.flatMap((group) => {
    const options = group.options.filter(({ name }) =>
      optionNames.includes(name),
    )
    const useDefault = group.required && options.length === 0
    return (useDefault ? [group.options[0]] : options).map(({ id }) => id)
  })
}

/** Starts the dev server on a private copy of the demo cafe. */
export async function startDemoCafe() {
  const database = await createTestDatabase(process.env.TEST_TEMPLATE_DATABASE)
  const server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    consolePort: 0,
    backOfficeDirectory: process.env.TEST_BACK_OFFICE_DIRECTORY,
    environment: { DATABASE_POOL_SIZE: '6', LOG_LEVEL: 'error' },
  })
  skipImminentMidnight(server.standIns.clock)
  const guest = createApiClient(server.apiUrl)
  const devConsole = createApiClient(server.consoleUrl)

  async function findLocation(locationName = 'Alder Street') {
    const { body: locations } = await guest.get('/locations')
    return locations.find(({ name }) => name === locationName)
  }

  async function fetchMenuIndex(locationName) {
    const location = await findLocation(locationName)
    return buildMenuIndex(
      (await guest.get(`/menu?locationId=${location.id}`)).body,
    )
  }

  const findEntry = (menuIndex, itemName) =>
    [...menuIndex.values()].find(({ name }) => name === itemName)

  /** Each line is `{ name, qty?, options?, request?, isReward? }`. */
  async function placeOrder(
    member,
    lines,
    { locationName, tipCents = 0, ...fields } = {},
  ) {
    const location = await findLocation(locationName)
    const menuIndex = await fetchMenuIndex(locationName)
    const { body: rewards } = await guest.get('/rewards')
    const selections = lines.map(
      ({ name, qty = 1, options = [], request, isReward }) => {
        const entry = findEntry(menuIndex, name)
        const reward = rewards.find(
          ({ rewardClass }) => isReward && rewardClass === entry.rewardClass,
        )
        const optionIds = selectOptionIds(entry, options)
        return {
          itemId: entry.id,
          qty,
          optionIds,
          request,
          rewardId: reward?.id,
        }
      },
    )
    const pricedLines = selections.map(
      (selection) => priceLine(selection, menuIndex, rewards).line,
    )
    const totals = calculateOrderTotals(pricedLines, location.taxRate, tipCents)

    const response = await submitOrder(member, {
      locationId: location.id,
      mode: 'pickup',
      lines: selections,
      tipCents,
      expectedTotalCents: totals.totalCents,
      expectedCoinsSpent: calculateCoinsSpent(selections, rewards),
      payment: createCardPayment(),
      ...fields,
    })
    expect(response).toMatchObject({ status: 201 })
    return response.body
  }

  /** Signs in through the API, and returns that member's client. */
  async function signIn(phone) {
    const code = await requestCode({ guest, sms: server.standIns.sms }, phone)
    const { body } = await verifyCode({ guest }, phone, code)
    const authorization = `Bearer ${body.token}`
    return {
      ...createApiClient(server.apiUrl, { authorization }),
      ...body.user,
      token: body.token,
    }
  }

  return {
    ...server,
    guest,
    devConsole,
    owner: await createStaff(server.context, server.apiUrl, 'owner'),
    signIn,
    createMember: (options?) =>
      createMember(server.context, server.apiUrl, options),
    findLocation,
    findItem: async (itemName, locationName?) =>
      findEntry(await fetchMenuIndex(locationName), itemName),
    placeOrder,
    setFault: (mode) => devConsole.put('/fault', { mode }),
    async close() {
      await server.close()
      await database.drop()
    },
  }
}
