import { registerRootComponent } from 'expo'

import { createApp } from '@/app/create-app'
import { expoPushChannel } from '@/device/expo-push-channel'
import { createHostedCardEntry } from '@/device/hosted-card-entry'
import { linkOpener } from '@/device/link-opener'
import { screenBrightness } from '@/device/screen-brightness'
import { createSecureTokenStore } from '@/device/secure-token-store'
import { createSentryCrashReporter } from '@/device/sentry-crash-reporter'
import { shareSheet } from '@/device/share-sheet'

const apiUrl = process.env.EXPO_PUBLIC_API_URL
const cardEntryUrl = process.env.EXPO_PUBLIC_CARD_ENTRY_URL
if (!apiUrl || !cardEntryUrl) {
  throw new Error(
    'Set EXPO_PUBLIC_API_URL and EXPO_PUBLIC_CARD_ENTRY_URL, then build the app again',
  )
}

registerRootComponent(
  createApp({
    apiUrl,
    tokenStore: createSecureTokenStore('session-token'),
    unrevokedTokenStore: createSecureTokenStore('unrevoked-token'),
    pushChannel: expoPushChannel,
    cardEntry: createHostedCardEntry(cardEntryUrl),
    screenBrightness,
    shareSheet,
    linkOpener,
    crashReporter: createSentryCrashReporter({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    }),
  }),
)
