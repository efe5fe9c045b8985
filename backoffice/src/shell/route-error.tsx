import { IoWarningOutline } from 'react-icons/io5'

import { Button } from '../components/button'
import { EmptyState } from '../components/empty-state'

export function RouteError() {
  return (
    <div role="alert" className="mx-auto max-w-xl px-4 py-16">
      <EmptyState
        icon={IoWarningOutline}
        title="This page didn't open"
        description="Check the connection, then reload. No orders are lost."
        action={
          <Button onClick={() => window.location.reload()}>Reload</Button>
        }
      />
    </div>
  )
}
