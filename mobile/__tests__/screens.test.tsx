import './support/whole-app-mocks'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { configure, fireEvent, screen } from '@testing-library/react-native'
import axios from 'axios'

import { useBagStore } from '@/stores/bag.store'
import { useSessionStore } from '@/stores/session.store'

import { MEMBER_LOGINS } from '../../dev/demo/logins'
import { startDemoServer } from './support/demo-server'
import { renderApp } from './support/render-app'

configure({ asyncUtilTimeout: 10_000 })
let server
let token

beforeAll(async () => {
  server = await startDemoServer()
  token = await server.createSessionToken(MEMBER_LOGINS.sam.phone)
})
afterAll(() => server.close())

beforeEach(async () => {
  useSessionStore.getState().endSession()
  useBagStore.setState(useBagStore.getInitialState())
  await AsyncStorage.clear()
})

async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name })
  fireEvent.press(control)
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

describe('a guest', () => {
  beforeEach(() => renderApp(server))

  test('sees design tokens resolved to native styles', async () => {
    expect(
      await screen.findByRole('button', { name: 'Start order' }),
    ).toHaveStyle({ backgroundColor: '#111827', borderRadius: 9999 })
  })

  test('searches the menu', async () => {
    await pressControl('tab', 'Menu')
    fireEvent.changeText(
      await screen.findByLabelText('Search the menu'),
      'brulee',
    )
    await expectText('1 result')
  })

  test('adds a customised item to the bag', async () => {
    await pressControl('tab', 'Menu')
    await pressControl('button', /^Strawberry Matcha, /)
    await pressControl('radio', /Oat milk/)
    await pressControl('button', 'Add to bag · $7.20')
    await pressControl('button', 'Bag, 1 item')
    expect(await screen.findByLabelText('Subtotal: $7.20')).toBeOnTheScreen()
  })

  test('signs in with a texted code', async () => {
    const { phone } = MEMBER_LOGINS.noor
    await pressControl('button', 'Sign in')
    fireEvent.changeText(await screen.findByLabelText('Phone number'), phone)
    await pressControl('button', 'Send code')
    const codeField = await screen.findByLabelText('6-digit code')
    fireEvent.changeText(codeField, await server.readSignInCode(phone))
    await expectText(/, Noor$/)
  })

  test('opens the location sheet', async () => {
    await pressControl('button', /^Change location or mode/)
    expect(
      await screen.findByRole('radio', { name: /Canal Yard/ }),
    ).toBeOnTheScreen()
  })
})

describe('a member', () => {
  let services

  beforeEach(async () => {
    services = await renderApp({ ...server, token })
  })

  test('chooses a free drink', async () => {
    await pressControl('button', /Ready to redeem/)
    await pressControl('button', /^Latte/)
    await expectText('Latte is in your bag')
  })

  test('reads the coin activity', async () => {
    await pressControl('tab', 'Rewards')
    await pressControl('button', 'See all coin activity')
    await expectText(/^Gift to /)
  })

  test('opens a receipt from History', async () => {
    await pressControl('tab', 'History')
    await pressControl('link', /Fudge Brownie/)
    expect(await screen.findByLabelText('Total: $13.42')).toBeOnTheScreen()
  })

  test('reorders the usual, pays and reaches tracking', async () => {
    await pressControl('button', 'Reorder')
    await pressControl('button', 'Checkout')
    await screen.findByRole('radio', { name: /Visa/, checked: true })
    await pressControl('button', /^Pay \$/)
    await expectText('The cafe has your order')
  })

  test('shows the card at full brightness', async () => {
    await pressControl('button', 'Membership card')
    await screen.findByRole('button', { name: 'Add to Wallet' })
    expect(services.screenBrightness.maximizeBrightness).toHaveBeenCalled()
  })

  test('sees the saved card in Profile', async () => {
    await pressControl('button', 'Profile')
    await expectText('Visa •••• 4821')
  })
})

test('a push that launches the app opens its order above Home', async () => {
  const headers = { authorization: `Bearer ${token}` }
  const { data: history } = await axios.get(`${server.apiUrl}/orders`, {
    headers,
  })
  const [order] = history.items
  const launchPush = { kind: 'ready', orderId: order.id, isOpened: true }
  await renderApp({ ...server, token, launchPush })

  await screen.findByRole('heading', { name: `Order ${order.number}` })
  await pressControl('button', 'Back')
  await expectText('Start order')
})
