import { openSettings, openURL } from 'expo-linking'

import type { LinkOpener } from '@/services/link-opener'

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await openURL(url)
  },
  openSystemSettings: () => openSettings(),
}
