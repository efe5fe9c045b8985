import { create } from 'zustand'

const useOpenSheetCount = create<number>(() => 0)

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetCount.setState((count) => count + 1)
  return () => useOpenSheetCount.setState((count) => count - 1)
}

export function useHasOpenSheet(): boolean {
  return useOpenSheetCount((count) => count > 0)
}
