import postcss from 'postcss'
import { Platform } from 'react-native'
import { render, setupAllComponents } from 'react-native-css-interop/test'
import tailwindcss from 'tailwindcss'

import { createApp } from '@/app/create-app'

import { createMemoryTokenStore } from './memory-token-store'

/** Compiles the stylesheet as Metro does for the platform under test. */
async function compileStylesheet() {
  process.env.NATIVEWIND_OS = Platform.OS
  const plugin = tailwindcss(jest.requireActual('../../tailwind.config'))
  const { css } = await postcss([plugin]).process(
    '@tailwind base; @tailwind utilities;',
    { from: undefined },
  )
  return css
}

/** Renders the whole app, with its native styles. `launchPush` is a tapped notification. */
export async function renderApp({ apiUrl, token = null, launchPush }) {
  function onMessage(handler) {
    if (launchPush) handler(launchPush)
    return jest.fn()
  }

  const services = {
    apiUrl,
    tokenStore: createMemoryTokenStore(token),
    unrevokedTokenStore: createMemoryTokenStore(),
    pushChannel: {
      platform: Platform.OS,
      getPermission: async () => 'denied',
      register: async () => null,
      onMessage,
      unregister: jest.fn(async () => {}),
    },
    cardEntry: { isWalletAvailable: async () => false },
    screenBrightness: {
      maximizeBrightness: jest.fn(async () => {}),
      restoreBrightness: jest.fn(async () => {}),
    },
    shareSheet: { shareText: jest.fn(async () => {}) },
    linkOpener: { openUrl: jest.fn(async () => {}) },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
  }
  const App = createApp(services)
  setupAllComponents()
  render(<App />, {
    css: await compileStylesheet(),
    cssOptions: { inlineRem: 16 },
  })
  return services
}
