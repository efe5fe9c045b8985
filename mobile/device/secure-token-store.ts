import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import type { TokenStore } from '@/services/token-store'

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token
// without this marker belongs to a previous installation.
const INSTALLATION_MARKER_KEY = 'second-steep.has-signed-in'

/** `name` may contain only letters, digits, ".", "-" and "_". */
export function createSecureTokenStore(name: string): TokenStore {
  const key = `second-steep.${name}`
  return {
    async readToken() {
      if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
        return SecureStore.getItemAsync(key)
      }
      await SecureStore.deleteItemAsync(key)
      return null
    },
    async writeToken(token) {
      await SecureStore.setItemAsync(key, token, {
        // iOS can prewarm the app while the phone is locked.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      })
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true')
    },
    deleteToken: () => SecureStore.deleteItemAsync(key),
  }
}
