import { Navigate, Outlet } from 'react-router'

import { useShell } from './shell-context'

export function OwnerGate() {
  return useShell().isOwner ? <Outlet /> : <Navigate to="/kitchen" replace />
}
