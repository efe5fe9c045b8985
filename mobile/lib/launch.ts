import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular'
import { BeVietnamPro_500Medium } from '@expo-google-fonts/be-vietnam-pro/500Medium'
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold'
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold'
import Ionicons from '@expo/vector-icons/Ionicons'
import type { QueryClient } from '@tanstack/react-query'
import { loadAsync as loadFonts } from 'expo-font'

import { apiClient } from '@/api/client'
import { initializeI18n } from '@/i18n/initialize-i18n'
import type { AppServices } from '@/services/app-services'
import { useBagStore } from '@/stores/bag.store'
import { useCheckoutStore } from '@/stores/checkout.store'
import { useGiftStore } from '@/stores/gift.store'
import { usePreferencesStore } from '@/stores/preferences.store'

import { monitorAppFocus, monitorConnectivity } from './connectivity'
import { persistQueryCache } from './query-cache'
import { restoreSession } from './session-lifecycle'
import { retrySignOutWhenOnline } from './sign-out'

/**
 * Prepares everything the first screen needs, and awaits no network request.
 * Never rejects: a step that fails is reported and leaves its defaults.
 */
export async function launchApp(
  services: AppServices,
  queryClient: QueryClient,
) {
  const { reportError } = services.crashReporter
  apiClient.defaults.baseURL = services.apiUrl.replace(/\/$/, '')
  initializeI18n()
  monitorConnectivity()
  monitorAppFocus()
  retrySignOutWhenOnline(services)

  await Promise.all([
    loadFonts({
      BeVietnamPro_400Regular,
      BeVietnamPro_500Medium,
      BeVietnamPro_600SemiBold,
      BeVietnamPro_700Bold,
      ...Ionicons.font,
    }).catch(reportError),
    persistQueryCache(queryClient).catch(reportError),
    useBagStore.persist.rehydrate(),
    useCheckoutStore.persist.rehydrate(),
    useGiftStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
  ])
  await restoreSession(services, queryClient).catch(reportError)

  // Restored data paints first, and is refetched when a screen observes it.
  await queryClient.invalidateQueries()
}
