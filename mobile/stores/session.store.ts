import { create } from 'zustand'

interface SessionState {
  token: string | null
  startSession(token: string): void
  endSession(): void
}

/** In memory only; `restoreSession` mirrors the token to the TokenStore. */
export const useSessionStore = create<SessionState>((set) => ({
  token: null,
  startSession: (token) => set({ token }),
  endSession: () => set({ token: null }),
}))

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.token !== null)
}
