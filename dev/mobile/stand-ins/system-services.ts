import { setStringAsync } from 'expo-clipboard'
import { Linking } from 'react-native'

import type { CrashReporter } from '@/services/crash-reporter'
import type { LinkOpener } from '@/services/link-opener'
import type { ScreenBrightness } from '@/services/screen-brightness'
import type { ShareSheet } from '@/services/share-sheet'

import { showSystemBanner } from '../system-banner'

export const screenBrightness: ScreenBrightness = {
  maximizeBrightness: async () => console.info('Screen brightness: maximum'),
  restoreBrightness: async () => console.info('Screen brightness: restored'),
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    showSystemBanner({
      icon: 'share-outline',
      title: 'Shared to the clipboard',
      body: text,
    })
    await setStringAsync(text)
  },
}

export const linkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: async () =>
    showSystemBanner({
      icon: 'settings',
      title: 'Settings',
      body: "A phone opens Second Steep's settings here.",
    }),
}

export const crashReporter: CrashReporter = {
  setUserId: (userId) => console.info(`Crash report user id: ${userId}`),
  reportError: (error) => console.error(error),
}
