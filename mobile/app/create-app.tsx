import '../global.css'

import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen'
import { type PropsWithChildren, useEffect, useState } from 'react'

import { launchApp } from '@/lib/launch'
import { createQueryClient } from '@/lib/query-cache'
import { CatalogSync } from '@/providers/catalog-sync'
import { OrderSync } from '@/providers/order-sync'
import { RootProviders } from '@/providers/root-providers'
import type { AppServices } from '@/services/app-services'

import { NavigationRoot } from './navigation-root'
import { RootStack } from './root-stack'

/** Returns the root component. Its `children` are drawn above every screen. */
export function createApp(services: AppServices) {
  void preventAutoHideAsync()
  const queryClient = createQueryClient()
  const launch = launchApp(services, queryClient)

  return function App({ children }: PropsWithChildren) {
    const [isLaunched, setIsLaunched] = useState(false)

    useEffect(() => {
      void launch.then(() => setIsLaunched(true))
    }, [])

    useEffect(() => {
      if (isLaunched) hideSplash()
    }, [isLaunched])

    if (!isLaunched) return null
    return (
      <RootProviders services={services} queryClient={queryClient}>
        <NavigationRoot>
          <RootStack />
          <CatalogSync />
          <OrderSync />
          {children}
        </NavigationRoot>
      </RootProviders>
    )
  }
}
