import * as Brightness from 'expo-brightness'
import { Platform } from 'react-native'

import type { ScreenBrightness } from '@/services/screen-brightness'

const MAX_BRIGHTNESS = 1

// Android overrides the brightness of this app's window only.
const androidBrightness: ScreenBrightness = {
  maximizeBrightness: () => Brightness.setBrightnessAsync(MAX_BRIGHTNESS),
  restoreBrightness: () => Brightness.restoreSystemBrightnessAsync(),
}

let originalLevel: number | null = null
let lastChange = Promise.resolve()

/** Serializes changes, so that the maximum is never read as `originalLevel`. */
function enqueueChange(applyChange: () => Promise<void>) {
  lastChange = lastChange.then(applyChange, applyChange)
  return lastChange
}

// iOS changes the system's brightness, so the original level is written back.
const iosBrightness: ScreenBrightness = {
  maximizeBrightness: () =>
    enqueueChange(async () => {
      originalLevel ??= await Brightness.getBrightnessAsync()
      await Brightness.setBrightnessAsync(MAX_BRIGHTNESS)
    }),
  restoreBrightness: () =>
    enqueueChange(async () => {
      if (originalLevel === null) return
      await Brightness.setBrightnessAsync(originalLevel)
      originalLevel = null
    }),
}

export const screenBrightness =
  Platform.OS === 'android' ? androidBrightness : iosBrightness
