import { getColorVariables, PALETTES } from '@second-steep/domain/theme'
import { StatusBar } from 'expo-status-bar'
import { colorScheme, vars } from 'nativewind'
import { type PropsWithChildren, useEffect } from 'react'
import { useColorScheme, View } from 'react-native'

import { PaletteContext } from '@/hooks/use-palette'
import { usePreferencesStore } from '@/stores/preferences.store'

const COLOR_VARIABLES = {
  light: vars(getColorVariables(PALETTES.light)),
  dark: vars(getColorVariables(PALETTES.dark)),
}

export function PaletteProvider({ children }: PropsWithChildren) {
  const appearance = usePreferencesStore((state) => state.appearance)
  const systemScheme = useColorScheme()
  const preferredScheme = appearance === 'system' ? systemScheme : appearance
  const scheme = preferredScheme === 'dark' ? 'dark' : 'light'

  // Keeps native views, such as the keyboard, in the chosen scheme.
  useEffect(() => colorScheme.set(appearance), [appearance])

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </PaletteContext>
  )
}
