import { type QueryClient, QueryClientProvider } from '@tanstack/react-query'
import type { PropsWithChildren } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'

import { PhoneColumn } from '@/components/layout/phone-column'
import { ServicesContext } from '@/hooks/use-services'
import type { AppServices } from '@/services/app-services'

import { CrashBoundary } from './crash-boundary'
import { PaletteProvider } from './palette-provider'

interface Props extends PropsWithChildren {
  services: AppServices
  queryClient: QueryClient
}

export function RootProviders({ services, queryClient, children }: Props) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaletteProvider>
                <PhoneColumn>
                  <CrashBoundary>{children}</CrashBoundary>
                </PhoneColumn>
              </PaletteProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  )
}
