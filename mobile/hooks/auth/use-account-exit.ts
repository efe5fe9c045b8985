import { useMutation } from '@tanstack/react-query'

import { deleteMember, revokeSession } from '@/api/auth'
import { useSessionStore } from '@/stores/session.store'

/** Ends the local session at once, whether or not the API is reachable. */
export function useSignOut() {
  const revocation = useMutation({ mutationFn: revokeSession })
  return function signOut() {
    const { token, endSession } = useSessionStore.getState()
    if (token) revocation.mutate(token)
    endSession()
  }
}

export function useAccountDeletion() {
  return useMutation({
    mutationFn: deleteMember,
    onSuccess: () => useSessionStore.getState().endSession(),
  })
}
