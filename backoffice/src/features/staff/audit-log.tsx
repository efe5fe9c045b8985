import type { AuditEntry } from '@second-steep/domain/contracts/staff/audit-log'
import type { IconType } from 'react-icons'
import {
  IoGiftOutline,
  IoLeafOutline,
  IoListOutline,
  IoPersonOutline,
  IoPricetagOutline,
  IoReceiptOutline,
  IoStorefrontOutline,
} from 'react-icons/io5'

import { useAuditLogQuery } from '../../api/staff'
import { EmptyState } from '../../components/empty-state'
import { LoadMoreButton } from '../../components/load-more-button'
import { QueryView } from '../../components/query-view'
import { type Column, Table } from '../../components/table'
import { CafeTime } from '../../shell/cafe-time'

const SUBJECT_ICONS: Record<string, IconType> = {
  order: IoReceiptOutline,
  coins: IoLeafOutline,
  reward: IoGiftOutline,
  location: IoStorefrontOutline,
  staff: IoPersonOutline,
}

function EntrySummary({ entry }: { entry: AuditEntry }) {
  const [subject = ''] = entry.action.split('.')
  const Icon = SUBJECT_ICONS[subject] ?? IoPricetagOutline
  return (
    <div className="flex items-center gap-3 py-1">
      <span className="grid size-10 shrink-0 place-items-center rounded-input bg-accent-tint text-accent-ink">
        <Icon aria-hidden size={20} />
      </span>
      <div className="min-w-0 break-words">
        <p className="font-medium">{entry.summary}</p>
        {entry.memberName && (
          <p className="text-muted">Member: {entry.memberName}</p>
        )}
      </div>
    </div>
  )
}

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'What changed',
    className: 'w-2/3 max-w-0',
    renderCell: (entry) => <EntrySummary entry={entry} />,
  },
  { header: 'Who', renderCell: (entry) => entry.staffName },
  {
    header: 'When',
    className: 'text-muted',
    renderCell: (entry) => <CafeTime timestamp={entry.createdAt} />,
  },
]

export function AuditLog({ staffId }: { staffId: string | undefined }) {
  const query = useAuditLogQuery(staffId)
  return (
    <>
      <QueryView
        query={query}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <EmptyState
            icon={IoListOutline}
            title="Nothing logged yet"
            description="Every change to money, coins, prices or staff is kept here, with who made it."
          />
        }
      >
        {({ pages }) => (
          <Table
            label="Activity log"
            columns={COLUMNS}
            rows={pages.flatMap(({ items }) => items)}
            getRowKey={({ id }) => id}
          />
        )}
      </QueryView>
      <LoadMoreButton query={query} />
    </>
  )
}
