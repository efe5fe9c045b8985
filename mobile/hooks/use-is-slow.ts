import { useDelayedFlag } from './use-delayed-flag'

const SPINNER_DELAY_MS = 400

/** True once `isPending` has stayed true for SPINNER_DELAY_MS. */
export function useIsSlow(isPending: boolean): boolean {
  return useDelayedFlag(isPending, SPINNER_DELAY_MS)
}
