import { randomUUID } from 'node:crypto'

import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createTestCafe } from '../support/test-cafe'
import { startTestServer } from '../support/test-server'
import { listRequestArbitraries } from './support/bad-requests'
import {
  countValues,
  DRILL_SEED,
  DRILL_SIZE,
  reportFigures,
} from './support/drill-size'
import { expectInvariantsToHold } from './support/invariants'

const server = await startTestServer()
const owner = await server.createStaff('owner')
const barista = await server.createStaff('barista')
const member = await server.createMember({ coinBalance: 1000 })
const cafe = await createTestCafe(owner)
const order = await cafe.placeOrder(member)

const CLIENTS = { public: server.guest, member, barista: owner, owner }
const RECORD_IDS = {
  orders: order.id,
  items: cafe.items.latte.id,
  locations: cafe.location.id,
  members: member.id,
  accounts: barista.id,
  rewards: cafe.rewards.drink.id,
}

/** Real values, so that a defect which passes validation reaches the database. */
function getExamples({ path }) {
  return {
    id: RECORD_IDS[/(\w+)\/\{id\}/.exec(path)?.[1]],
    locationId: cafe.location.id,
    locationIds: cafe.location.id,
    itemId: cafe.items.mocha.id,
    optionId: cafe.options.oatMilk.id,
    optionIds: cafe.options.oatMilk.id,
    rewardId: cafe.rewards.drink.id,
    expectedTotalCents: 71,
    expectedCoinsSpent: 100,
    phone: '+12025550123',
    toPhone: '+12025550123',
    code: '012345',
    email: 'ada@example.com',
    password: 'a long enough password',
    timeZone: 'America/New_York',
    taxRate: '0',
    open: '00:00',
    close: '00:00',
    from: '2027-01-01',
    to: '2027-01-31',
  }
}

function sendRequest({ route, url, body, headers }) {
  return CLIENTS[route.access].request(
    route.method,
    url,
    body && Buffer.from(body),
    {
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
      ...headers,
    },
  )
}

/** Cycles through every defect of every route, at least once. */
function generateRequests(routes) {
  const arbitraries = routes.flatMap((route) =>
    listRequestArbitraries(route, getExamples(route)),
  )
  const requestCount = Math.max(arbitraries.length, DRILL_SIZE.badRequestCount)
  return Array.from({ length: requestCount }, (_, index) => {
    const arbitrary = fc.noBias(arbitraries[index % arbitraries.length])
    return fc.sample(arbitrary, { seed: DRILL_SEED + index, numRuns: 1 })[0]
  })
}

test('bad requests to every route get a 4xx', async () => {
  const routes = server.listRoutes()
  const requests = generateRequests(routes)

  const statuses = []
  const failures = []
  for (const request of requests) {
    const { status } = await sendRequest(request)
    statuses.push(status)
    if (status < 400 || status >= 500) {
      failures.push(
        `${status} ${request.route.method} ${request.url.slice(0, 100)} ${request.body?.slice(0, 200)}`,
      )
    }
  }

  expect(failures).toEqual([])
  await expectInvariantsToHold(server)
  reportFigures('Bad requests', {
    routes: routes.length,
    responses: countValues(statuses),
  })
})
