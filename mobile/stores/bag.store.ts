import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  addBagLine,
  type BagLine,
  type BagLineDraft,
} from '@second-steep/domain/bag'
import type { Mode } from '@second-steep/domain/fulfilment'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

export interface Bag {
  /** Null until the locations first load. */
  locationId: string | null
  mode: Mode
  tableNumber: number | null
  lines: BagLine[]
}

interface BagState extends Bag {
  updateBag(changes: Partial<Bag>): void
  /** Returns false, and changes nothing, when the bag has no room. */
  addLine(draft: BagLineDraft): boolean
  removeRewardLines(): void
}

export const useBagStore = create<BagState>()(
  persist(
    (set, get) => ({
      locationId: null,
      mode: 'pickup',
      tableNumber: null,
      lines: [],
      updateBag: (changes) => set(changes),
      addLine(draft) {
        const lines = addBagLine(get().lines, draft, randomUUID)
        if (lines) set({ lines })
        return lines !== null
      },
      removeRewardLines: () =>
        set({ lines: get().lines.filter((line) => !line.isReward) }),
    }),
    {
      name: 'second-steep.bag',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
)
