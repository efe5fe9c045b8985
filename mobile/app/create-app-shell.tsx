import '../global.css'

import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen'
import { type PropsWithChildren, useEffect, useState } from 'react'

import { launchApp } from '@/lib/launch'
import { createQueryClient } from '@/lib/query-cache'
import { RootProviders } from '@/providers/root-providers'
import type { AppServices } from '@/services/app-services'

import { NavigationRoot } from './navigation-root'

/** Starts the launch. The component renders `children` in the providers after it. */
export function createAppShell(services: AppServices) {
  void preventAutoHideAsync()
  const queryClient = createQueryClient()
  const launch = launchApp(services, queryClient)

  return function AppShell({ children }: PropsWithChildren) {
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
        <NavigationRoot>{children}</NavigationRoot>
      </RootProviders>
    )
  }
}
