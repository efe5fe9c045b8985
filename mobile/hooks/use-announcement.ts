import { NavigationContext } from '@react-navigation/native'
import { use, useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has VoiceOver and TalkBack read `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined) {
  // Undefined in a sheet, which renders outside every screen.
  const navigation = use(NavigationContext)

  useEffect(() => {
    // Covered screens stay mounted, and each would repeat "You're offline".
    const isCovered = navigation?.isFocused() === false
    if (message && !isCovered)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message, navigation])
}
