import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { updateMember } from '@/api/member'
import { queryKeys } from '@/api/query-keys'
import { useIsOnline } from '@/hooks/use-is-online'
import { useServices } from '@/hooks/use-services'
import type { PushChannel } from '@/services/push-channel'
import { useSessionStore } from '@/stores/session.store'

import { usePushPermission } from './use-push-permission'

const MAX_RETRIES = 3

async function sendPushToken(pushChannel: PushChannel) {
  // A retry can start after a sign-out.
  if (!useSessionStore.getState().token) return
  const pushToken = await pushChannel.register()
  if (!pushToken) return
  await updateMember({ pushToken, pushPlatform: pushChannel.platform })
}

/** Ties this phone's push token to whoever is signed in. It never prompts. */
export function usePushRegistration() {
  const queryClient = useQueryClient()
  const { pushChannel } = useServices()
  const sessionToken = useSessionStore((state) => state.token)
  const isOnline = useIsOnline()
  const { permission } = usePushPermission()
  const { mutate: registerToken } = useMutation({
    mutationFn: () => sendPushToken(pushChannel),
    retry: MAX_RETRIES,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.user }),
  })
  // Can fail offline; the next member to register then takes the token over.
  const { mutate: unregisterToken } = useMutation({
    mutationFn: () => pushChannel.unregister(),
  })

  useEffect(() => {
    if (sessionToken && isOnline && permission === 'granted') registerToken()
  }, [sessionToken, isOnline, permission, registerToken])

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }, previous) => {
        if (previous.token && !token) unregisterToken()
      }),
    [unregisterToken],
  )
}
