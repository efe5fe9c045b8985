import { useEffect, useEffectEvent } from 'react'
import { BackHandler, Platform } from 'react-native'

/** While enabled, Android's back button and a browser's Escape dismiss. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void) {
  const handleDismiss = useEffectEvent(onDismiss)

  useEffect(() => {
    if (!isEnabled) return

    if (Platform.OS === 'web') {
      const handleKeyUp = (event: KeyboardEvent) => {
        if (event.key === 'Escape') handleDismiss()
      }
      document.addEventListener('keyup', handleKeyUp)
      return () => document.removeEventListener('keyup', handleKeyUp)
    }

    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleDismiss()
        return true
      },
    )
    return () => subscription.remove()
  }, [isEnabled])
}
