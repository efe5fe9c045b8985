import { IoStorefrontOutline } from 'react-icons/io5'
import { useNavigate } from 'react-router'

import { Button } from '../components/button'
import { EmptyState } from '../components/empty-state'
import { useShell } from './shell-context'

export function NoLocation() {
  const { isOwner } = useShell()
  const navigate = useNavigate()
  return (
    <EmptyState
      icon={IoStorefrontOutline}
      title="No location yet"
      description={
        isOwner
          ? 'Add your first location, then its menu, and orders can start.'
          : 'Ask the owner to add a location, and orders can start.'
      }
      action={
        isOwner && (
          <Button onClick={() => navigate('/locations')}>
            Set up a location
          </Button>
        )
      }
    />
  )
}
