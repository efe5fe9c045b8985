import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { apiClient, resolveApiUrl } from '@/api/client'

const HEALTH_PATH = '/health'
const OFFLINE_PROBE_INTERVAL_MS = 3000

/** The client's interceptors record the outcome in onlineManager. */
export function probeApi() {
  apiClient.head(HEALTH_PATH).catch(() => undefined)
}

/**
 * Online means that the API answers. NetInfo events only trigger a probe,
 * because a connected network may still not reach the API.
 */
export function monitorConnectivity() {
  NetInfo.configure({ reachabilityUrl: resolveApiUrl(HEALTH_PATH) })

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
