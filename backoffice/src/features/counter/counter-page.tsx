import { IoAlertCircleOutline, IoBarcodeOutline } from 'react-icons/io5'

import { getErrorMessage, getRefusal } from '../../api/client'
import { useMemberLookup } from '../../api/members'
import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty-state'
import { Page } from '../../components/page'
import { LocationPicker } from '../../shell/location-picker'
import { SoundButton } from '../../shell/sound-button'
import { MemberPanel, MemberPanelSkeleton } from './member-panel'
import { ScanForm } from './scan-form'

export function CounterPage() {
  const lookup = useMemberLookup()
  return (
    <Page
      title="Counter"
      actions={
        <>
          <SoundButton />
          <LocationPicker />
        </>
      }
    >
      <ScanForm onSubmit={lookup.mutate} />
      {lookup.isIdle && (
        <EmptyState
          icon={IoBarcodeOutline}
          title="Ready to scan"
          description="Scan a member's barcode to see their orders, or to add coins for a purchase at the till."
        />
      )}
      {lookup.isPending && <MemberPanelSkeleton />}
      {lookup.isError && (
        <LookupError
          error={lookup.error}
          onRetry={() => lookup.mutate(lookup.variables)}
        />
      )}
      {lookup.isSuccess && (
        <MemberPanel
          key={lookup.submittedAt}
          memberId={lookup.data.id}
          onDone={lookup.reset}
        />
      )}
    </Page>
  )
}

function LookupError({
  error,
  onRetry,
}: {
  error: Error
  onRetry: () => void
}) {
  const code = getRefusal(error)?.code
  const isNoMatch = code === 'notFound' || code === 'invalidMemberLookup'
  return (
    <div role="alert">
      <EmptyState
        icon={IoAlertCircleOutline}
        title={isNoMatch ? 'No member found' : "We couldn't look that up"}
        description={getErrorMessage(error)}
        action={!isNoMatch && <Button onClick={onRetry}>Try again</Button>}
      />
    </div>
  )
}
