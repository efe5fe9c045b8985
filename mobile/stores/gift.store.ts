import AsyncStorage from '@react-native-async-storage/async-storage'
import type { GiftRequest } from '@second-steep/domain/contracts/gift'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export interface GiftAttempt {
  idempotencyKey: string
  request: GiftRequest
}

interface GiftState {
  /** The submitted gift whose outcome is not yet known. */
  attempt: GiftAttempt | null
  setAttempt(attempt: GiftAttempt | null): void
}

export const useGiftStore = create<GiftState>()(
  persist(
    (set) => ({ attempt: null, setAttempt: (attempt) => set({ attempt }) }),
    {
      name: 'second-steep.gift',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
