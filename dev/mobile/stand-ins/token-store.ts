import AsyncStorage from '@react-native-async-storage/async-storage'

import type { TokenStore } from '@/services/token-store'

const TOKEN_KEY = 'second-steep.dev.session-token'

export const tokenStore: TokenStore = {
  readToken: () => AsyncStorage.getItem(TOKEN_KEY),
  writeToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
}
