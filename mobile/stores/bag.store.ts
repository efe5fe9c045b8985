import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  addBagLine,
  type Bag,
  type BagLine,
  type BagLineDraft,
  insertBagLine,
  replaceBagLine,
  setLineQuantity,
} from '@second-steep/domain/bag'
import { restoreSavedBag } from '@second-steep/domain/saved-bag'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** An action that returns false changed nothing, because the bag is full. */
interface BagState extends Bag {
  /** The lines that the last change of location removed. Not persisted. */
  unavailableLines: BagLine[]
  updateBag(changes: Partial<Bag>): void
  setFulfilment(
    fulfilment: Omit<Bag, 'lines'>,
    unavailableLines: BagLine[],
  ): void
  dismissUnavailableLines(): void
  addLine(draft: BagLineDraft): boolean
  insertLine(line: BagLine, index: number): boolean
  replaceLine(lineId: string, draft: BagLineDraft): boolean
  setQuantity(lineId: string, qty: number): void
  removeLine(lineId: string): void
  removeRewardLines(): void
}

export const useBagStore = create<BagState>()(
  persist(
    (set, get) => {
      function applyLines(lines: BagLine[] | null): boolean {
        if (lines) set({ lines })
        return lines !== null
      }

      function removeLines(shouldRemove: (line: BagLine) => boolean) {
        set({ lines: get().lines.filter((line) => !shouldRemove(line)) })
      }

      return {
        locationId: null,
        mode: 'pickup',
        tableNumber: null,
        lines: [],
        unavailableLines: [],
        updateBag: (changes) => set({ ...changes, unavailableLines: [] }),
        setFulfilment: (fulfilment, unavailableLines) =>
          set({
            ...fulfilment,
            unavailableLines,
            lines: get().lines.filter(
              (line) => !unavailableLines.includes(line),
            ),
          }),
        dismissUnavailableLines: () => set({ unavailableLines: [] }),
        addLine: (draft) =>
          applyLines(addBagLine(get().lines, draft, randomUUID)),
        insertLine: (line, index) =>
          applyLines(insertBagLine(get().lines, line, index)),
        replaceLine: (lineId, draft) =>
          applyLines(replaceBagLine(get().lines, lineId, draft, randomUUID)),
        setQuantity: (lineId, qty) =>
          set({ lines: setLineQuantity(get().lines, lineId, qty) }),
        removeLine: (lineId) => removeLines(({ id }) => id === lineId),
        removeRewardLines: () => removeLines(({ isReward }) => isReward),
      }
    },
    {
      name: 'second-steep.bag',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: ({ locationId, mode, tableNumber, lines }): Bag => ({
        locationId,
        mode,
        tableNumber,
        lines,
      }),
      migrate: restoreSavedBag,
      merge: (saved, state) => ({ ...state, ...restoreSavedBag(saved) }),
    },
  ),
)
