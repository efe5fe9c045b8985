import { createBrowserRouter, Navigate } from 'react-router'

import { OwnerGate } from './shell/owner-gate'
import { RouteError } from './shell/route-error'
import { SessionGate } from './shell/session-gate'
import { Splash } from './shell/splash'

const staffRoutes = [
  {
    path: 'kitchen',
    lazy: {
      Component: async () =>
        (await import('./features/kitchen/kitchen-page')).KitchenPage,
    },
  },
  {
    path: 'orders',
    lazy: {
      Component: async () =>
        (await import('./features/orders/orders-page')).OrdersPage,
    },
  },
  {
    path: 'menu/*',
    lazy: {
      Component: async () =>
        (await import('./features/menu/menu-page')).MenuPage,
    },
  },
]

const ownerRoutes = [
  {
    path: 'locations/*',
    lazy: {
      Component: async () =>
        (await import('./features/locations/locations-page')).LocationsPage,
    },
  },
]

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
            ...staffRoutes,
            { Component: OwnerGate, children: ownerRoutes },
            { path: '*', element: <Navigate to="/kitchen" replace /> },
          ],
        },
      ],
    },
  ],
  { basename: '/backoffice' },
)
