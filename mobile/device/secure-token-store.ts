import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import type { TokenStore } from '@/services/token-store'

const TOKEN_KEY = 'second-steep.session-token'

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a token
// without this marker belongs to a previous installation.
const INSTALLATION_MARKER_KEY = 'second-steep.has-signed-in'

export const secureTokenStore: TokenStore = {
  async readToken() {
    if (await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) {
      return SecureStore.getItemAsync(TOKEN_KEY)
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY)
    return null
  },
  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token)
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true')
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
}
