import { once } from 'node:events'

import { expect, test } from 'vitest'
import { WebSocket } from 'ws'

import { startOrderFixture } from './order-fixture'

const { server, barista, cafe, freeLatte } = await startOrderFixture()

/** Events arrive in commit order, so a menu edit marks the end of the earlier ones. */
async function collectEarlierMessages({ messages }) {
  await cafe.createItem({ name: 'Marker', priceCents: 100 })
  await expect.poll(() => messages).toContainEqual({ type: 'catalog' })
  return messages.filter(
    ({ type }) => type !== 'catalog' && type !== 'heartbeat',
  )
}

test('a member hears of their own order and balance', async () => {
  const member = await server.createMember({ coinBalance: 100 })
  const connection = await member.connectLive()

  const order = await cafe.placeOrder(member, [freeLatte])

  expect(await collectEarlierMessages(connection)).toEqual([
    { type: 'resync' },
    { type: 'account' },
    { type: 'order', orderId: order.id },
  ])
})

test.each([
  ['another member', () => server.createMember()],
  ['a guest', () => server.guest],
])('%s hears nothing of that order', async (_name, createClient) => {
  const connection = await (await createClient()).connectLive()

  await cafe.markReady(await cafe.placeOrder(await server.createMember()))

  expect(await collectEarlierMessages(connection)).toEqual([{ type: 'resync' }])
})

test('staff hear of a paid order', async () => {
  const connection = await barista.connectLive('/staff/live')

  const order = await cafe.placeOrder(await server.createMember())

  expect(await collectEarlierMessages(connection)).toEqual([
    { type: 'resync' },
    { type: 'order', orderId: order.id },
  ])
})

test('a member cannot open the staff connection', async () => {
  const member = await server.createMember()

  await expect(member.connectLive('/staff/live')).rejects.toThrow('401')
})

test('a malformed handshake closes the socket', async () => {
  const socket = new WebSocket(`${server.url}/live`)
  await once(socket, 'open')

  socket.send('not json')

  const [closeCode] = await once(socket, 'close')
  expect(closeCode).toBe(1008)
})

test('clients are told to resync after the database listener reconnects', async () => {
  const { messages } = await server.guest.connectLive()

  await server.testDatabase.terminateConnections()

  await expect
    .poll(() => messages.filter(({ type }) => type === 'resync'))
    .toHaveLength(2)
})
