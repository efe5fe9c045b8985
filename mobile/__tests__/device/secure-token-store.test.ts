import AsyncStorage from '@react-native-async-storage/async-storage'

import { createSecureTokenStore } from '@/device/secure-token-store'

const mockKeychain = new Map()

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}))

const secureTokenStore = createSecureTokenStore('session-token')

beforeEach(() => secureTokenStore.writeToken('secret-token'))

test('reads the written token', async () => {
  expect(await secureTokenStore.readToken()).toBe('secret-token')
})

test('reads null after a deletion', async () => {
  await secureTokenStore.deleteToken()
  expect(await secureTokenStore.readToken()).toBeNull()
})

test('keeps stores with different names apart', async () => {
  expect(await createSecureTokenStore('other-token').readToken()).toBeNull()
})

test('keeps the token out of unencrypted storage', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify(entries)).not.toContain('secret-token')
})

test('deletes the token of a previous installation', async () => {
  await AsyncStorage.clear()
  expect(await secureTokenStore.readToken()).toBeNull()
  expect(mockKeychain.size).toBe(0)
})

test('uses a key that SecureStore accepts', () => {
  expect([...mockKeychain.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)])
})
