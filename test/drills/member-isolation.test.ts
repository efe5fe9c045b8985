import { unzipSync } from 'fflate'
import { expect, test } from 'vitest'

import { createPassSettings } from '../../dev/server/pass-certificates'
import { sendGift } from '../support/membership'
import {
  createCardPayment,
  createLine,
  createTestCafe,
  getSuccessBody,
  submitOrder,
} from '../support/test-cafe'
import { startTestServer } from '../support/test-server'

const MARKUP = '<img src=x onerror=alert(1)>'

const server = await startTestServer({ environment: createPassSettings() })
const cafe = await createTestCafe(await server.createStaff('owner'))
const member = await server.createMember({ name: MARKUP })
const sender = await server.createMember({ coinBalance: 50 })
const otherMember = await server.createMember()

const orderRequest = cafe.buildRequest(
  [createLine(cafe.items.latte, { request: MARKUP })],
  {
    payment: createCardPayment('approve', { save: true }),
  },
)
const order = getSuccessBody(
  await submitOrder(member, orderRequest, 'order-key'),
)
const gift = getSuccessBody(
  await sendGift(sender, { toPhone: member.phone, message: MARKUP }),
)
const [card] = getSuccessBody(await member.get('/me/cards'))

const memberRoutes = server
  .listRoutes()
  .filter(({ access }) => access === 'member')
const recordRoutes = memberRoutes.filter(({ path }) => path.includes('{'))
const listPaths = memberRoutes
  .filter(({ method, path }) => method === 'GET' && !path.includes('{'))
  .map(({ path }) => path)

/** Everything that `client` can read without naming a record, as one text. */
async function readOwnData(client) {
  const texts = []
  for (const path of listPaths) {
    const body = getSuccessBody(await client.get(path))
    texts.push(
      Buffer.isBuffer(body)
        ? Buffer.from(unzipSync(body)['pass.json'])
        : JSON.stringify(body),
    )
  }
  return texts.join()
}

test.each(recordRoutes)(
  "$method $path neither finds nor changes another member's records",
  async ({ method, path }) => {
    const dataBefore = await readOwnData(member)

    for (const identifier of [order.id, gift.id, card.id, 'order-key']) {
      const { status } = await otherMember.request(
        method,
        path.replace(/\{\w+\}/, identifier),
      )
      expect(status).toBeOneOf([400, 404])
    }

    expect(await readOwnData(member)).toBe(dataBefore)
  },
)

test("a member's lists and pass hold only their own records", async () => {
  const identifiers = [member.id, member.memberCode, order.id, gift.id, card.id]
  const listIdentifiers = (text) =>
    identifiers.filter((identifier) => text.includes(identifier))

  expect(listIdentifiers(await readOwnData(member))).toEqual(identifiers)
  expect(listIdentifiers(await readOwnData(otherMember))).toEqual([])
})

test('a response that holds markup is JSON that a browser may not sniff', async () => {
  const responses = await Promise.all(
    [...listPaths, `/invite/${member.referralCode}`].map((path) =>
      member.get(path),
    ),
  )

  const contentHeaders = responses
    .filter(({ body }) => JSON.stringify(body).includes('<img src=x'))
    .map(
      ({ headers }) =>
        `${headers['content-type']}; ${headers['x-content-type-options']}`,
    )

  expect(new Set(contentHeaders)).toEqual(
    new Set(['application/json; charset=utf-8; nosniff']),
  )
})
