import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { AppState } from 'react-native'

import { useServices } from '@/hooks/use-services'

/** Maximizes brightness while the screen is focused and the app is active. */
export function useMaxBrightness() {
  const { screenBrightness, crashReporter } = useServices()

  useFocusEffect(
    useCallback(() => {
      function setMaximized(isMaximized: boolean) {
        const change = isMaximized
          ? screenBrightness.maximizeBrightness()
          : screenBrightness.restoreBrightness()
        change.catch(crashReporter.reportError)
      }

      setMaximized(true)
      const subscription = AppState.addEventListener('change', (state) =>
        setMaximized(state === 'active'),
      )
      return () => {
        subscription.remove()
        setMaximized(false)
      }
    }, [screenBrightness, crashReporter]),
  )
}
