import type { PropsWithChildren } from 'react'

import { CatalogSync } from '@/providers/catalog-sync'
import { OrderSync } from '@/providers/order-sync'
import type { AppServices } from '@/services/app-services'

import { createAppShell } from './create-app-shell'
import { RootStack } from './root-stack'

/** Returns the root component. Its `children` are drawn above every screen. */
export function createApp(services: AppServices) {
  const AppShell = createAppShell(services)

  return function App({ children }: PropsWithChildren) {
    return (
      <AppShell>
        <RootStack />
        <CatalogSync />
        <OrderSync />
        {children}
      </AppShell>
    )
  }
}
