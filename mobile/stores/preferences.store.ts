import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export const APPEARANCES = ['system', 'light', 'dark'] as const
type Appearance = (typeof APPEARANCES)[number]

interface PreferencesState {
  appearance: Appearance
  /** The code of the last invite link opened, kept until a sign-in. */
  inviteCode: string | null
  setAppearance(appearance: Appearance): void
  setInviteCode(inviteCode: string | null): void
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      inviteCode: null,
      setAppearance: (appearance) => set({ appearance }),
      setInviteCode: (inviteCode) => set({ inviteCode }),
    }),
    {
      name: 'second-steep.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
