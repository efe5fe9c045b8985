import { useMemberQuery } from '../../api/members'
import { QueryView } from '../../components/query-view'
import { Skeleton } from '../../components/skeleton'
import { useShell } from '../../shell/shell-context'
import { CoinActivity } from './coin-activity'
import { MemberCard } from './member-card'
import { OpenOrders } from './open-orders'
import { TillPurchaseForm } from './till-purchase-form'

const GRID_CLASSES = 'grid grid-cols-1 gap-4 lg:grid-cols-2'

export function MemberPanel({
  memberId,
  onDone,
}: {
  memberId: string
  onDone: () => void
}) {
  const { location } = useShell()
  return (
    <QueryView
      query={useMemberQuery(memberId)}
      skeleton={<MemberPanelSkeleton />}
    >
      {(member) => (
        <div className={GRID_CLASSES}>
          <MemberCard member={member} onDone={onDone} />
          <OpenOrders member={member} />
          {location && (
            <TillPurchaseForm member={member} locationId={location.id} />
          )}
          <CoinActivity member={member} />
        </div>
      )}
    </QueryView>
  )
}

export function MemberPanelSkeleton() {
  return (
    <div className={GRID_CLASSES}>
      <Skeleton className="h-48" />
      <Skeleton className="h-48" />
      <Skeleton className="h-64" />
      <Skeleton className="h-64" />
    </div>
  )
}
