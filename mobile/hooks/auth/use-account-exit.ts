import { useMutation } from '@tanstack/react-query'

import { deleteMember } from '@/api/member'
import { useServices } from '@/hooks/use-services'
import { signOut } from '@/lib/sign-out'
import { useSessionStore } from '@/stores/session.store'

export function useSignOut() {
  const services = useServices()
  return () => void signOut(services).catch(services.crashReporter.reportError)
}

export function useAccountDeletion() {
  return useMutation({
    mutationFn: deleteMember,
    onSuccess: () => useSessionStore.getState().endSession(),
  })
}
