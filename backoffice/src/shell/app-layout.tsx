import { Outlet } from 'react-router'

import { Notice } from '../components/notice'
import { SideNavigation } from './side-navigation'
import { useLiveConnection } from './use-live-connection'

export function AppLayout() {
  const { isOffline } = useLiveConnection()
  return (
    <div className="fixed inset-0 flex">
      <SideNavigation />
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
