import type { QueryClient } from '@tanstack/react-query'

import { queryKeys } from '@/api/query-keys'
import type { AppServices } from '@/services/app-services'
import { useBagStore } from '@/stores/bag.store'
import { useCheckoutStore } from '@/stores/checkout.store'
import { useGiftStore } from '@/stores/gift.store'
import { useReorderStore } from '@/stores/reorder.store'
import { useSessionStore } from '@/stores/session.store'

function clearMemberData(queryClient: QueryClient) {
  queryClient.removeQueries({ queryKey: queryKeys.member })
  useBagStore.getState().removeRewardLines()
  useGiftStore.getState().setAttempt(null)
  useCheckoutStore.setState({ lastPaymentChoice: null })
  useReorderStore.setState({ outcome: null })
}

/**
 * Restores the stored session, then mirrors every sign-in and sign-out to the
 * token store. Call it after the query cache and the stores are restored.
 */
export async function restoreSession(
  { tokenStore, crashReporter }: AppServices,
  queryClient: QueryClient,
) {
  useSessionStore.subscribe(({ token }, previous) => {
    if (token === previous.token) return
    if (!token) clearMemberData(queryClient)
    const write = token
      ? tokenStore.writeToken(token)
      : tokenStore.deleteToken()
    write.catch(crashReporter.reportError)
  })

  const storedToken = await tokenStore
    .readToken()
    .catch(crashReporter.reportError)
  if (storedToken) useSessionStore.getState().startSession(storedToken)
  else clearMemberData(queryClient)
}
