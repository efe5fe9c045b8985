import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'

import { usePalette } from '@/hooks/use-palette'
import { useHasRecoveredFromCrash } from '@/providers/crash-boundary'

import { linkingOptions } from './linking'

const HOME_STATE = { routes: [{ name: 'Tabs' }] }

export function NavigationRoot({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const hasRecoveredFromCrash = useHasRecoveredFromCrash()
  const palette = usePalette()
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palette.page },
  }

  return (
    <NavigationContainer
      linking={linkingOptions}
      theme={theme}
      // After a crash, the launch link could reopen the screen that crashed.
      initialState={hasRecoveredFromCrash ? HOME_STATE : undefined}
      documentTitle={{ formatter: () => t('appName') }}
    >
      {/* Inside the container, so that sheet content can navigate. */}
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  )
}
