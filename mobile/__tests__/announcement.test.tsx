import { NavigationContext } from '@react-navigation/native'
import { renderHook } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { useAnnouncement } from '@/hooks/use-announcement'

test.each([
  ['the focused screen', 1, { isFocused: () => true }],
  ['a covered screen', 0, { isFocused: () => false }],
  ['a sheet', 1, undefined],
])('%s makes %i announcements', (_name, expectedCount, navigation) => {
  renderHook(() => useAnnouncement("You're offline"), {
    wrapper: (props) => <NavigationContext value={navigation} {...props} />,
  })
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(
    expectedCount,
  )
})
