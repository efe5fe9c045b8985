import '../support/whole-app-mocks'

import { fireEvent, screen } from '@testing-library/react-native'
import axios from 'axios'

import { MEMBER_LOGINS } from '../../../dev/demo/logins'
import { startDemoServer } from '../support/demo-server'
import { renderApp } from '../support/render-app'

const WAIT_OPTIONS = { timeout: 60_000 }
let server

beforeAll(async () => {
  server = await startDemoServer()
})
afterAll(() => server.close())

test('a push that launches the app opens its order above Home', async () => {
  const token = await server.createSessionToken(MEMBER_LOGINS.sam.phone)
  const headers = { authorization: `Bearer ${token}` }
  const [order] = (await axios.get(`${server.apiUrl}/orders`, { headers })).data
    .items

  await renderApp({
    ...server,
    token,
    launchPush: { kind: 'ready', orderId: order.id, isOpened: true },
  })

  expect(
    await screen.findByRole(
      'heading',
      { name: `Order ${order.number}` },
      WAIT_OPTIONS,
    ),
  ).toBeOnTheScreen()
  fireEvent.press(screen.getByRole('button', { name: 'Back' }))
  expect(
    await screen.findByRole('button', { name: 'Start order' }, WAIT_OPTIONS),
  ).toBeOnTheScreen()
})
