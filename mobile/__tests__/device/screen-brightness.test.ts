import * as Brightness from 'expo-brightness'
import { Platform } from 'react-native'

import { screenBrightness } from '@/device/screen-brightness'

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}))

const USER_LEVEL = 0.3
let level

beforeEach(() => {
  level = USER_LEVEL
  Brightness.getBrightnessAsync.mockImplementation(async () => level)
  Brightness.setBrightnessAsync.mockImplementation(async (nextLevel) => {
    level = nextLevel
  })
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => {
    if (Platform.OS === 'android') level = USER_LEVEL
  })
})

afterEach(() => screenBrightness.restoreBrightness())

test('maximizes the brightness', async () => {
  await screenBrightness.maximizeBrightness()
  expect(level).toBe(1)
})

test('restores the original level after two maximize calls', async () => {
  await screenBrightness.maximizeBrightness()
  await screenBrightness.maximizeBrightness()
  await screenBrightness.restoreBrightness()
  expect(level).toBe(USER_LEVEL)
})

test('restores the original level while a maximize call is pending', async () => {
  await Promise.all([
    screenBrightness.maximizeBrightness(),
    screenBrightness.restoreBrightness(),
  ])
  expect(level).toBe(USER_LEVEL)
})

test('does not take the maximum for the original level while a restore call is pending', async () => {
  await screenBrightness.maximizeBrightness()
  await Promise.all([
    screenBrightness.restoreBrightness(),
    screenBrightness.maximizeBrightness(),
  ])
  await screenBrightness.restoreBrightness()
  expect(level).toBe(USER_LEVEL)
})
