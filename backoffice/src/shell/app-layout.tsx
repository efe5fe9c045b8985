import { Outlet } from 'react-router'

import { useBoardQuery } from '../api/orders'
import { Notice } from '../components/notice'
import { useAudioActivation } from './audio'
import { useShell } from './shell-context'
import { SideNavigation } from './side-navigation'
import {
  useCancellationWarning,
  useDisconnectionWarning,
  useNewOrderChime,
} from './sounds'
import { useLiveConnection } from './use-live-connection'

export function AppLayout() {
  const connection = useLiveConnection()
  const { data: orders = [], isRefetchError } = useBoardQuery(
    useShell().location?.id,
  )
  const isOffline = connection.isOffline || isRefetchError
  const newOrderCount = orders.filter(({ status }) => status === 'paid').length

  // Baristas also work on other pages, so the sounds belong to the layout.
  useAudioActivation()
  useNewOrderChime(newOrderCount)
  useCancellationWarning(orders)
  useDisconnectionWarning(isOffline)

  return (
    <div className="fixed inset-0 flex">
      <SideNavigation newOrderCount={newOrderCount} />
      <main className="flex min-w-0 flex-1 flex-col">
        {isOffline && (
          <div className="px-4 pt-3 xl:px-6">
            <Notice tone="danger" title="You're offline">
              New orders can't reach this screen. It will catch up as soon as
              the connection is back.
            </Notice>
          </div>
        )}
        <div className="relative min-h-0 flex-1 overflow-y-auto">
          <Outlet />
        </div>
      </main>
    </div>
  )
}
