import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  addRecentSearch,
  restoreRecentSearches,
} from '@second-steep/domain/recent-searches'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

interface RecentSearchesState {
  /** Newest first. */
  queries: string[]
  addQuery(text: string): void
  clearQueries(): void
}

export const useRecentSearchesStore = create<RecentSearchesState>()(
  persist(
    (set, get) => ({
      queries: [],
      addQuery: (text) =>
        set({ queries: addRecentSearch(get().queries, text) }),
      clearQueries: () => set({ queries: [] }),
    }),
    {
      name: 'second-steep.recent-searches',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (saved, state) => ({
        ...state,
        queries: restoreRecentSearches(saved),
      }),
    },
  ),
)
