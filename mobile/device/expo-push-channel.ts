import * as Notifications from 'expo-notifications'
import { t } from 'i18next'
import { Platform } from 'react-native'

import type {
  PushChannel,
  PushMessage,
  PushPermission,
} from '@/services/push-channel'

/** The server's push sender names this channel in each Android message. */
const ANDROID_CHANNEL_ID = 'orders'

// Without a handler, a push that arrives in the foreground is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

// Reads canAskAgain, because Android 13 reports `denied` before the first prompt.
function toPushPermission({
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  const isProvisional =
    ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL
  if (granted || isProvisional) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

async function getPermission() {
  return toPushPermission(await Notifications.getPermissionsAsync())
}

async function requestPermission() {
  const permission = await getPermission()
  if (permission !== 'undetermined') return permission
  return toPushPermission(await Notifications.requestPermissionsAsync())
}

function parseMessage(
  notification: Notifications.Notification,
  isOpened: boolean,
): PushMessage | null {
  const { kind, orderId } = notification.request.content.data ?? {}
  if (kind !== 'ready' && kind !== 'cancelled') return null
  return typeof orderId === 'string' ? { kind, orderId, isOpened } : null
}

export const expoPushChannel: PushChannel = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  getPermission,

  async register() {
    // Android shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: t('push.channelName', { ns: 'tracking' }),
        importance: Notifications.AndroidImportance.HIGH,
      })
    }
    if ((await requestPermission()) !== 'granted') return null
    return (await Notifications.getDevicePushTokenAsync()).data
  },

  onMessage(handler) {
    function handleReceived(notification: Notifications.Notification) {
      const message = parseMessage(notification, false)
      if (message) handler(message)
    }

    function handleOpened({
      notification,
    }: Notifications.NotificationResponse) {
      // Otherwise the next subscriber would receive the same tap.
      Notifications.clearLastNotificationResponse()
      const message = parseMessage(notification, true)
      if (message) handler(message)
    }

    // The tap that launched the app precedes every listener.
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleOpened(launchResponse)

    const subscriptions = [
      Notifications.addNotificationReceivedListener(handleReceived),
      Notifications.addNotificationResponseReceivedListener(handleOpened),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync()
    await Notifications.unregisterForNotificationsAsync()
  },
}
