import type { CafeLocation } from '@second-steep/domain/contracts/location'

import { useSetAccepting } from '../../api/locations'
import { useBoardQuery } from '../../api/orders'
import { Button } from '../../components/button'
import { Notice } from '../../components/notice'
import { Page } from '../../components/page'
import { QueryView } from '../../components/query-view'
import { LocationPicker } from '../../shell/location-picker'
import { NoLocation } from '../../shell/no-location'
import { useShell } from '../../shell/shell-context'
import { SoundButton } from '../../shell/sound-button'
import { AcceptingSwitch } from '../locations/accepting-switch'
import { Board, BoardSkeleton } from './board'
import { LocationPrompt } from './location-prompt'

export function KitchenPage() {
  const { location } = useShell()
  if (location) return <LocationKitchen location={location} />
  return (
    <Page title="Kitchen">
      <NoLocation />
    </Page>
  )
}

function LocationKitchen({ location }: { location: CafeLocation }) {
  const boardQuery = useBoardQuery(location.id)
  const setAccepting = useSetAccepting(location.id)

  return (
    <Page
      title="Kitchen"
      isFullHeight
      actions={
        <>
          <SoundButton />
          <div className="flex rounded-full bg-card pl-4 pr-2">
            <AcceptingSwitch key={location.id} location={location} />
          </div>
          <LocationPicker />
        </>
      }
    >
      <LocationPrompt />
      {!location.accepting && (
        <Notice
          title="Ordering is paused"
          action={
            <Button
              isLoading={setAccepting.isPending}
              onClick={() => setAccepting.mutate(true)}
            >
              Resume ordering
            </Button>
          }
        >
          Customers can't order from {location.name} until you resume.
        </Notice>
      )}
      {location.accepting && !location.isOpen && (
        <Notice>
          {location.name} is closed. Orders start again when it opens.
        </Notice>
      )}
      <QueryView query={boardQuery} skeleton={<BoardSkeleton />}>
        {(orders) => <Board orders={orders} />}
      </QueryView>
    </Page>
  )
}
