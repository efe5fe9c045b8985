import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'

import type {
  PushChannel,
  PushMessage,
  PushPermission,
} from '@/services/push-channel'

import { subscribeToConsoleEvents } from '../console-events'
import { showSystemBanner } from '../system-banner'

const PERMISSION_KEY = 'second-steep.dev.push-permission'
const TOKEN_KEY = 'second-steep.dev.push-token'
const BANNER_DURATION_MS = 15_000

const handlers = new Set<(message: PushMessage) => void>()

function emitMessage(message: PushMessage) {
  for (const handler of handlers) handler(message)
}

async function getPermission(): Promise<PushPermission> {
  const permission = await AsyncStorage.getItem(PERMISSION_KEY)
  return permission === 'granted' || permission === 'denied'
    ? permission
    : 'undetermined'
}

subscribeToConsoleEvents(async (event) => {
  if (event.type !== 'push') return
  if (event.token !== (await AsyncStorage.getItem(TOKEN_KEY))) return

  const { kind, orderId, title, body } = event
  emitMessage({ kind, orderId, isOpened: false })
  showSystemBanner({
    icon: 'notifications',
    title,
    body,
    durationMs: BANNER_DURATION_MS,
    onPress: () => emitMessage({ kind, orderId, isOpened: true }),
  })
})

/** Emits what the dev server sends to this device's token. */
export const pushChannel: PushChannel = {
  platform: 'web',
  getPermission,
  async register() {
    if ((await getPermission()) === 'denied') return null
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID()
    await AsyncStorage.setItem(TOKEN_KEY, token)
    await AsyncStorage.setItem(PERMISSION_KEY, 'granted')
    return token
  },
  onMessage(handler) {
    handlers.add(handler)
    return () => void handlers.delete(handler)
  },
  // The token stays valid, as it does on a phone that unregisters offline.
  unregister: async () => console.info('Push channel: unregistered'),
}
