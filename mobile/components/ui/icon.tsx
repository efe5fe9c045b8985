import Ionicons from '@expo/vector-icons/Ionicons'
import type { ColorName } from '@second-steep/domain/theme'
import { memo } from 'react'

import { usePalette } from '@/hooks/use-palette'

export type IconName = keyof typeof Ionicons.glyphMap

interface Props {
  name: IconName
  size?: number
  tone?: ColorName
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'ink',
}: Props) {
  const palette = usePalette()
  return <Ionicons aria-hidden name={name} size={size} color={palette[tone]} />
})
