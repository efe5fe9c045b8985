import AsyncStorage from '@react-native-async-storage/async-storage'

import type { TokenStore } from '@/services/token-store'

export function createTokenStore(name: string): TokenStore {
  const key = `second-steep.dev.${name}`
  return {
    readToken: () => AsyncStorage.getItem(key),
    writeToken: (token) => AsyncStorage.setItem(key, token),
    deleteToken: () => AsyncStorage.removeItem(key),
  }
}
