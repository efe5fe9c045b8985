import { onlineManager } from '@tanstack/react-query'
import { isAxiosError } from 'axios'

import { revokeSession } from '@/api/auth'
import type { AppServices } from '@/services/app-services'
import { useSessionStore } from '@/stores/session.store'

/** After a failed request, the token stays stored for the next attempt. */
async function revokeStoredToken({
  unrevokedTokenStore,
  crashReporter,
}: AppServices) {
  try {
    const token = await unrevokedTokenStore.readToken()
    if (!token) return
    await revokeSession(token)
    await unrevokedTokenStore.deleteToken()
  } catch (error) {
    if (!isAxiosError(error)) crashReporter.reportError(error)
  }
}

/** Ends the local session at once, whether or not the API is reachable. */
export async function signOut(services: AppServices) {
  const { token, endSession } = useSessionStore.getState()
  if (!token) return
  endSession()
  await services.unrevokedTokenStore.writeToken(token)
  await revokeStoredToken(services)
}

/** Completes an offline sign-out: now, and whenever the API becomes reachable. */
export function retrySignOutWhenOnline(services: AppServices) {
  void revokeStoredToken(services)
  onlineManager.subscribe((isOnline) => {
    if (isOnline) void revokeStoredToken(services)
  })
}
