import { useWindowDimensions } from 'react-native'

const SHORT_WINDOW_HEIGHT = 640

/** True on a short phone, and on a taller one with large system text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < SHORT_WINDOW_HEIGHT
}
