import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export const APPEARANCES = ['system', 'light', 'dark'] as const
type Appearance = (typeof APPEARANCES)[number]

interface PreferencesState {
  appearance: Appearance
  setAppearance(appearance: Appearance): void
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance) => set({ appearance }),
    }),
    {
      name: 'second-steep.preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
