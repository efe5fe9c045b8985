import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { apiClient } from '@/api/client'

const OFFLINE_PROBE_INTERVAL_MS = 3000

/** The client's interceptors record the outcome in onlineManager. */
export function probeApi() {
  apiClient.head('/health').catch(() => undefined)
}

/**
 * Online means that the API answers. NetInfo events only trigger a probe,
 * because a connected network may still not reach the API.
 */
export function monitorConnectivity() {
  // NetInfo's own probe would duplicate ours, and defaults to a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  onlineManager.setEventListener(() => {
    const removeNetInfoListener = NetInfo.addEventListener(probeApi)
    const probeTimer = setInterval(() => {
      if (!onlineManager.isOnline() && focusManager.isFocused()) probeApi()
    }, OFFLINE_PROBE_INTERVAL_MS)
    return () => {
      removeNetInfoListener()
      clearInterval(probeTimer)
    }
  })
}

/** Makes React Query refetch when the app returns to the foreground. */
export function monitorAppFocus() {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    )
    return () => subscription.remove()
  })
}
