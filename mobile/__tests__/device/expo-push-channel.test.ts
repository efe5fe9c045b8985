import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { expoPushChannel } from '@/device/expo-push-channel'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}))

const GRANTED = { granted: true, canAskAgain: true }
const NOT_ASKED = { granted: false, canAskAgain: true }
const DENIED = { granted: false, canAskAgain: false }
const PAYLOAD = { kind: 'ready', orderId: 'order-1' }

const createNotification = (data) => ({ request: { content: { data } } })

function subscribeHandler() {
  const handler = jest.fn()
  const unsubscribe = expoPushChannel.onMessage(handler)
  const [emitReceived] =
    Notifications.addNotificationReceivedListener.mock.lastCall
  const [emitResponse] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall
  return { handler, unsubscribe, emitReceived, emitResponse }
}

test.each([
  [GRANTED, 'granted'],
  [{ ...NOT_ASKED, ios: { status: 3 } }, 'granted'],
  [{ ...NOT_ASKED, status: 'denied' }, 'undetermined'],
  [DENIED, 'denied'],
])(
  'reads the system permission %j as %s',
  async (status, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(status)
    expect(await expoPushChannel.getPermission()).toBe(expectedPermission)
  },
)

test.each([
  [GRANTED, 'device-token'],
  [DENIED, null],
])(
  'register with the answer %j resolves to %s',
  async (answer, expectedToken) => {
    Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED)
    Notifications.requestPermissionsAsync.mockResolvedValue(answer)
    expect(await expoPushChannel.register()).toBe(expectedToken)
  },
)

test('register does not prompt after a denial', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(DENIED)
  await expoPushChannel.register()
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled()
})

test('the Android channel exists before the prompt', async () => {
  let channelIds
  Notifications.getPermissionsAsync.mockResolvedValue(NOT_ASKED)
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id]) => id,
    )
    return GRANTED
  })
  await expoPushChannel.register()
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['orders'] : [])
})

test('emits a notification received in the foreground', () => {
  const { handler, emitReceived } = subscribeHandler()
  emitReceived(createNotification(PAYLOAD))
  expect(handler.mock.calls).toEqual([[{ ...PAYLOAD, isOpened: false }]])
})

test('emits a tapped notification as opened', () => {
  const { handler, emitResponse } = subscribeHandler()
  emitResponse({ notification: createNotification(PAYLOAD) })
  expect(handler.mock.calls).toEqual([[{ ...PAYLOAD, isOpened: true }]])
})

test('consumes the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification(PAYLOAD),
  })
  const { handler } = subscribeHandler()
  expect(handler.mock.calls).toEqual([[{ ...PAYLOAD, isOpened: true }]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled()
})

test.each([null, { kind: 'ready' }, { ...PAYLOAD, kind: 'offer' }])(
  'ignores the payload %j',
  (data) => {
    const { handler, emitReceived } = subscribeHandler()
    emitReceived(createNotification(data))
    expect(handler).not.toHaveBeenCalled()
  },
)

test('unsubscribing removes both listeners', () => {
  subscribeHandler().unsubscribe()
  for (const addListener of [
    Notifications.addNotificationReceivedListener,
    Notifications.addNotificationResponseReceivedListener,
  ]) {
    expect(addListener.mock.results[0].value.remove).toHaveBeenCalled()
  }
})

test('unregister revokes the token and clears delivered notifications', async () => {
  await expoPushChannel.unregister()
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled()
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled()
})
