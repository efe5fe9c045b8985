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
import type { Mode } from '@second-steep/domain/fulfilment'
import { restoreSavedBag } from '@second-steep/domain/saved-bag'
import { randomUUID } from 'expo-crypto'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

/** An action that returns false changed nothing, because the bag is full. */
interface BagState extends Bag {
  /** The lines that the last change of location removed. Not persisted. */
  unavailableLines: BagLine[]
  /** The bag moved because its location is no longer listed. Not persisted. */
  isLocationReplaced: boolean
  updateBag(changes: Partial<Bag>): void
  setFulfilment(
    fulfilment: Omit<Bag, 'lines'>,
    unavailableLines: BagLine[],
  ): void
  /** Gives a location to a bag that has none, or whose own is no longer listed. */
  assignLocation(locationId: string, mode: Mode): void
  dismissUnavailableLines(): void
  dismissReplacedLocation(): void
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
        isLocationReplaced: false,
        updateBag: (changes) => set({ ...changes, unavailableLines: [] }),
        setFulfilment: (fulfilment, unavailableLines) =>
          set({
            ...fulfilment,
            unavailableLines,
            isLocationReplaced: false,
            lines: get().lines.filter(
              (line) => !unavailableLines.includes(line),
            ),
          }),
        assignLocation: (locationId, mode) =>
          set({
            locationId,
            mode,
            tableNumber: null,
            isLocationReplaced: get().locationId !== null,
          }),
        dismissUnavailableLines: () => set({ unavailableLines: [] }),
        dismissReplacedLocation: () => set({ isLocationReplaced: false }),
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
