import { Linking } from 'react-native'

import { linkOpener } from '@/device/link-opener'

test('hands the URL to the system', async () => {
  await linkOpener.openUrl('https://cafe.example/privacy')
  expect(Linking.openURL).toHaveBeenCalledWith('https://cafe.example/privacy')
})

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'))
  await expect(linkOpener.openUrl('tel:+12025550123')).rejects.toThrow(
    'No handler',
  )
})

test("opens the app's system settings", async () => {
  await linkOpener.openSystemSettings()
  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})
