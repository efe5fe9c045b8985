import { onlineManager, timeoutManager } from '@tanstack/react-query'
import { WebSocket } from 'ws'

// The preset has no network layer, so these use Node's.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'))
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url)
    // Unlike React Native's, this socket throws an error that has no listener.
    this.on('error', () => undefined)
  }
}

// React Query's garbage collection timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval,
  clearTimeout,
  clearInterval,
})

// Stops the connectivity probe, which otherwise runs for the app's lifetime.
afterAll(() => onlineManager.setEventListener(() => undefined))

// Libraries read this to detect React Native, and the preset does not set it.
globalThis.navigator = { product: 'ReactNative' }

// The preset has no app config to read the scheme from.
jest.mock('expo-linking', () => ({
  createURL: (path) => `secondsteep:/${path}`,
}))

// FlashList draws no row until it measures a size, and the preset has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 })
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 128 }),
  }
})

// The test renderer has no native view handles, and a sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}))

// Metro bundles these sources; worklets do not compile from the CommonJS builds.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
)
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
)

// Responses of the real server arrive outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})
