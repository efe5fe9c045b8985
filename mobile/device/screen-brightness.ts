import * as Brightness from 'expo-brightness'
import { Platform } from 'react-native'

import type { ScreenBrightness } from '@/services/screen-brightness'

const MAX_BRIGHTNESS = 1

// Android overrides the brightness of this app's window only.
const androidBrightness: ScreenBrightness = {
  maximizeBrightness: () => Brightness.setBrightnessAsync(MAX_BRIGHTNESS),
  restoreBrightness: () => Brightness.restoreSystemBrightnessAsync(),
}

// A promise, so that a restore during the read still runs after the maximize.
let originalLevel: Promise<number> | null = null

// iOS changes the system's brightness, so the original level is written back.
const iosBrightness: ScreenBrightness = {
  async maximizeBrightness() {
    originalLevel ??= Brightness.getBrightnessAsync()
    await originalLevel
    await Brightness.setBrightnessAsync(MAX_BRIGHTNESS)
  },
  async restoreBrightness() {
    const level = originalLevel
    originalLevel = null
    if (level) await Brightness.setBrightnessAsync(await level)
  },
}

export const screenBrightness =
  Platform.OS === 'android' ? androidBrightness : iosBrightness
