import { useWindowDimensions } from 'react-native'

import { COMPACT_WIDTH } from '@/constants/layout'

/** True on a narrow phone, and on a wider one with large system text. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < COMPACT_WIDTH
}
