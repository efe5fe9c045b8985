import { type Palette, PALETTES } from '@second-steep/domain/theme'
import { createContext, use } from 'react'

export const PaletteContext = createContext(PALETTES.light)

/** Token values, for props that take a colour instead of a class name. */
export function usePalette(): Palette {
  return use(PaletteContext)
}
