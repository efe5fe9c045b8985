import './support/whole-app-mocks'

import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native'
import axios from 'axios'
import { DeviceEventEmitter, Linking, ScrollView } from 'react-native'

import { useBagStore } from '@/stores/bag.store'
import { usePreferencesStore } from '@/stores/preferences.store'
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
  usePreferencesStore.setState(usePreferencesStore.getInitialState())
  await AsyncStorage.clear()
})

async function pressControl(role, name) {
  const [control] = await screen.findAllByRole(role, { name, disabled: false })
  fireEvent.press(control)
}

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

async function openLink(url) {
  const [, handleLink] = Linking.addEventListener.mock.lastCall
  await act(async () => handleLink({ url }))
}

describe('a guest', () => {
  beforeEach(() => renderApp(server))

  test('sees design tokens resolved to native styles', async () => {
    expect(
      await screen.findByRole('button', { name: 'Start order' }),
    ).toHaveStyle({ backgroundColor: '#111827', borderRadius: 9999 })
  })

  test('sees the open screen change to the dark palette', async () => {
    const heading = await screen.findByText('Second Steep')

    await act(async () => usePreferencesStore.getState().setAppearance('dark'))

    expect(heading).toHaveStyle({ color: '#FAFAFA' })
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

  test('opens an HTTPS invite link', async () => {
    await expectText('Start order')
    await openLink('https://cafe.example/invite/ABCD2345')
    await expectText('ABCD2345')
  })

  test("stays on the screen when Android delivers the card page's redirect", async () => {
    await pressControl('button', /^Bag/)
    await openLink('secondsteep://card-entry?state=1&token=2')
    await expectText('Your bag is empty')
  })
})

describe('the location sheet', () => {
  beforeEach(async () => {
    await renderApp(server)
    await pressControl('button', /^Change location or mode/)
    await screen.findByRole('radio', { name: /Canal Yard/ })
  })

  test('hides the screen under it from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Start order' })).toBeNull()
  })

  test('reveals that screen when it closes', async () => {
    await pressControl('button', 'Close')
    await expectText('Start order')
  })

  test('scrolls to its field when the keyboard opens', () => {
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    })
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled()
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

  test('gets a native label on the notifications switch', async () => {
    await pressControl('button', 'Profile')
    expect(await screen.findByLabelText('Order notifications')).toHaveProp(
      'accessibilityLabel',
      'Order notifications',
    )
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
