import type { ComponentType } from 'react'
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router'

import { OwnerGate } from './shell/owner-gate'
import { RouteError } from './shell/route-error'
import { SessionGate } from './shell/session-gate'
import { Splash } from './shell/splash'
import { WakeLockLayout } from './shell/wake-lock-layout'

type PageLoaders = Record<string, () => Promise<ComponentType>>

const STAFF_PAGES: PageLoaders = {
  kitchen: async () =>
    (await import('./features/kitchen/kitchen-page')).KitchenPage,
  counter: async () =>
    (await import('./features/counter/counter-page')).CounterPage,
  orders: async () =>
    (await import('./features/orders/orders-page')).OrdersPage,
  'menu/*': async () => (await import('./features/menu/menu-page')).MenuPage,
}

const OWNER_PAGES: PageLoaders = {
  locations: async () =>
    (await import('./features/locations/locations-page')).LocationsPage,
  reports: async () =>
    (await import('./features/reports/reports-page')).ReportsPage,
  staff: async () => (await import('./features/staff/staff-page')).StaffPage,
}

function createLazyRoutes(pageLoaders: PageLoaders): RouteObject[] {
  return Object.entries(pageLoaders).map(([path, loadPage]) => ({
    path,
    lazy: { Component: loadPage },
  }))
}

const kitchenRedirect = <Navigate to="/kitchen" replace />

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      HydrateFallback: Splash,
      ErrorBoundary: RouteError,
      children: [
        {
          // Keeps the navigation and the chime running when a page throws.
          ErrorBoundary: RouteError,
          children: [
            { index: true, element: kitchenRedirect },
            {
              Component: WakeLockLayout,
              children: createLazyRoutes(STAFF_PAGES),
            },
            { Component: OwnerGate, children: createLazyRoutes(OWNER_PAGES) },
            { path: '*', element: kitchenRedirect },
          ],
        },
      ],
    },
  ],
  { basename: '/backoffice' },
)
