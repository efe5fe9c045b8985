import { use } from 'react'

import { usePalette } from '@/hooks/use-palette'

import { MAX_FONT_SCALE } from './app-text'
import { type BaseInputProps, TextInputContext } from './text-input-context'

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingVertical: 12,
  fontFamily: 'BeVietnamPro_400Regular',
  fontSize: 16,
  // The enclosing field draws the focus indicator.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const

const MULTILINE_STYLE = { minHeight: 88, textAlignVertical: 'top' } as const

export function BaseInput(props: BaseInputProps) {
  const { Input } = use(TextInputContext)
  const palette = usePalette()
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.muted}
      cursorColor={palette['accent-ink']}
      {...props}
      style={{
        ...INPUT_STYLE,
        ...(props.multiline && MULTILINE_STYLE),
        color: palette.ink,
      }}
    />
  )
}
