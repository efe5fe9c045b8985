import { Outlet } from 'react-router'

import { useBoardQuery } from '../api/orders'
import { Notice } from '../components/notice'
import { useNewOrderChime } from './chime'
import { useShell } from './shell-context'
import { SideNavigation } from './side-navigation'
import { useLiveConnection } from './use-live-connection'

export function AppLayout() {
  const { isOffline } = useLiveConnection()
  // Baristas also work on other pages, so the chime belongs to the layout.
  const { data: orders = [] } = useBoardQuery(useShell().location?.id)
  const newOrderCount = orders.filter(({ status }) => status === 'paid').length
  useNewOrderChime(newOrderCount)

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
